import { useCallback, useState, type ComponentProps } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SatchelError } from '../../../contract/errors';
import type { OpenEdit } from '../../container/editing/types';
import { useLoaded } from '../../state/loading';
import { browserOnly } from '../../ui/browser-only';
import { FailurePage } from '../../viewers/frame/FailurePage';
import { Waiting } from '../../viewers/parts/Waiting';
import { PageSurface } from './PageSurface';

interface Props extends Omit<ComponentProps<typeof PageSurface>, 'picture' | 'width' | 'height'> {
  session: OpenEdit;
  /** The page's width divided by its height. */
  shape: number;
  zoom: number;
}

/** Fetches a page's picture and fits it to the width there is. */
export function PageStage({ session, shape, zoom, ...surface }: Props) {
  const { page, tool } = surface;
  const [room, setRoom] = useState(useWindowDimensions().width);
  const { value, error, current, reload } = useLoaded(
    useCallback((signal: AbortSignal) => session.page(page, signal), [session, page]),
  );
  const width = Math.min(room, 900) * zoom;
  // A phone's scroller would take the stroke for a swipe. A browser's wheel is never in the way.
  const scrolling = {
    scrollEnabled: tool === null || Platform.OS === 'web',
    keyboardShouldPersistTaps: 'always',
    contentContainerStyle: styles.centred,
    ...browserOnly({ tabIndex: 0 }),
  } as const;

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {!current && <Waiting />}
      {current && error && <FailurePage error={new SatchelError(error)} onRetry={reload} />}
      {current && value && (
        <ScrollView {...scrolling}>
          <ScrollView horizontal {...scrolling} style={styles.strip}>
            <PageSurface {...surface} picture={value} width={width} height={width / shape} />
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  strip: { flexGrow: 0 },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
