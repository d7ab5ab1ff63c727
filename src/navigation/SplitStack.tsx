// A native stack whose File route is not a page of the stack. The Viewer lies beside the page under
// it on wide screens and over it on narrow ones, and is still one step for Back.
import {
  createNavigatorFactory,
  StackRouter,
  useIsFocused,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  NativeStackView,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
} from '@react-navigation/native-stack';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { FileView } from '../../contract/model';
import { InFrontContext, PlaceContext, type Place, type Routes } from '../screens/routes';
import { Resting } from '../state/Resting';
import { browserOnly } from '../ui/browser-only';
import { palettes } from '../ui/palettes';
import { useReducedMotion, useWide } from '../ui/theme';
import { idOf } from './addresses';
import { SiblingsContext } from './Viewer';

const FrontContext = createContext<(Place & { key?: string }) | null>(null);

function Scene({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const front = useContext(FrontContext);
  const place = front?.key === routeKey ? front : behind;
  return (
    <PlaceContext value={place}>
      <InFrontContext value={place.shown || Boolean(place.viewedId)}>
        <View
          role="main"
          aria-hidden={!place.shown}
          style={[styles.fill, !place.shown && styles.covered]}
        >
          <Resting resting={!place.shown}>{children}</Resting>
        </View>
      </InFrontContext>
    </PlaceContext>
  );
}

const behind: Place = { shown: false, offerSiblings() {} };

const screenLayout: NativeStackNavigatorProps['screenLayout'] = ({ route, children }) =>
  route.name === 'File' ? children : <Scene routeKey={route.key}>{children}</Scene>;

function SplitStack({ children }: NativeStackNavigatorProps) {
  const wide = useWide();
  const tabInFront = useIsFocused();
  const [siblings, offerSiblings] = useState<FileView[]>([]);
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, {
    children,
    screenLayout,
    screenOptions: {
      headerShown: false,
      animation: useReducedMotion() ? 'none' : 'default',
      // A covered list must keep its size: with `display: none` it would render every row.
      presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
    },
  });

  const pages = state.routes.filter(({ name }) => name !== 'File');
  const top = state.routes[state.index];
  const file = top?.name === 'File' ? top : undefined;
  const key = pages.at(-1)?.key;
  const viewedId = idOf(file);
  const shown = tabInFront && (wide || !file);
  const front = useMemo(() => ({ key, shown, viewedId, offerSiblings }), [key, shown, viewedId]);

  return render(
    <View style={styles.split}>
      <View style={file && wide ? styles.column : styles.fill}>
        <FrontContext value={front}>
          <NativeStackView
            state={{ ...state, routes: pages, index: pages.length - 1 }}
            {...{ navigation, descriptors, describe }}
          />
        </FrontContext>
      </View>
      {file && tabInFront && (
        <View style={wide ? styles.fill : StyleSheet.absoluteFill}>
          <SiblingsContext value={siblings}>{descriptors[file.key]?.render()}</SiblingsContext>
        </View>
      )}
    </View>,
  );
}

export const Stack: TypedNavigator<NativeStackTypeBag<Routes>> =
  createNavigatorFactory(SplitStack)();

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  column: {
    width: '36%',
    minWidth: 340,
    maxWidth: 480,
    borderEndWidth: 1,
    borderColor: palettes.viewer.outline,
  },
  // The first also spares the browser any styling and layout of what is inside.
  covered: browserOnly(
    globalThis.CSS?.supports('content-visibility', 'hidden')
      ? { contentVisibility: 'hidden' }
      : { visibility: 'hidden' },
  ),
});
