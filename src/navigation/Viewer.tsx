import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createContext, lazy, Suspense, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import type { FileView } from '../../contract/model';
import type { Routes } from '../screens/routes';
import { Loading } from '../ui/EmptyList';
import { palettes } from '../ui/palettes';
import { PaletteContext, useWide } from '../ui/theme';
import { CrashGuard } from './CrashGuard';

const FileScreen = lazy(async () => ({
  default: (await import('../screens/viewing/FileScreen')).FileScreen,
}));

export const SiblingsContext = createContext<FileView[]>([]);

export function Viewer({ route, navigation }: NativeStackScreenProps<Routes, 'File'>) {
  const { t } = useTranslation();
  const wide = useWide();
  const siblings = useContext(SiblingsContext);
  const close = () => navigation.goBack();
  return (
    <PaletteContext value={palettes.viewer}>
      <View
        role="region"
        // A changed `role` prop would change the element's tag, and so drop all that is open in it.
        ref={(view) =>
          (view as Partial<Element> | null)?.setAttribute?.('role', wide ? 'region' : 'main')
        }
        aria-label={t('navigation.viewer')}
        style={{ flex: 1, backgroundColor: palettes.viewer.page }}
      >
        {!wide && <StatusBar barStyle="light-content" />}
        <CrashGuard onLeave={close}>
          <Suspense fallback={<Loading />}>
            <FileScreen
              fileId={route.params.id}
              siblings={siblings}
              onShowFile={(id) => navigation.setParams({ id })}
              onClose={close}
            />
          </Suspense>
        </CrashGuard>
      </View>
    </PaletteContext>
  );
}
