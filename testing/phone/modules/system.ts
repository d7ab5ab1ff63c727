// Modules that only read or set a little of the phone's state.
import { hardware, nativeCall, subscribe } from '../hardware';

const asDefault = <Module>(module: Module) => ({ __esModule: true, default: module });

export const appState = asDefault({
  get currentState() {
    return hardware.appState;
  },
  addEventListener: subscribe,
});

export const settings = asDefault({
  get: (key: string) => (key === 'com.apple.configuration.managed' ? hardware.managedConfig : null),
});

let blurScreen = false;
const writeSecureFlag = () => void (hardware.screenCaptureBlocked = blurScreen);
if (process.env.EXPO_OS === 'android') subscribe('resume', writeSecureFlag);

export const management = asDefault({
  getManagedConfig: () => hardware.managedConfig,
  enableBlurScreen(enabled: boolean) {
    blurScreen = enabled;
    writeSecureFlag();
  },
});

export const blobUtil = asDefault({
  // react-native-pdf clears a cache file of its own, which it never wrote for a local path.
  fs: { dirs: { CacheDir: 'cache' }, unlink: async () => {} },
  ios: {
    excludeFromBackupKey: nativeCall((path: string) => hardware.excludedFromBackup.push(path)),
  },
});

export const device = {
  modelName: 'Test phone',
  osVersion: '17.0',
  isRootedExperimentalAsync: nativeCall(() => hardware.rooted),
};

export const haptics = {
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  selectionAsync: nativeCall(() => void hardware.haptics.push('selection')),
  notificationAsync: nativeCall((type: string) => void hardware.haptics.push(type)),
};

export const localization = {
  getLocales: () => hardware.languages.map((languageTag) => ({ languageTag })),
};

const networkState = () => ({ type: hardware.network, isConnected: hardware.network !== 'NONE' });

export const network = {
  NetworkStateType: { CELLULAR: 'CELLULAR', BLUETOOTH: 'BLUETOOTH', WIMAX: 'WIMAX' },
  getNetworkStateAsync: nativeCall(networkState),
  addNetworkStateListener: (listener: (state: object) => void) =>
    subscribe('network', () => listener(networkState())),
};
