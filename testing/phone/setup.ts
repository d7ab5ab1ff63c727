// Each fake follows its library's Swift and Kotlin. Where the path is inside a package, only the
// native side is faked and the library's own JavaScript runs.
import { setMaxListeners } from 'node:events';
import fs from 'node:fs';
import { runInThisContext } from 'node:vm';
import 'react-native-gesture-handler/jestSetup';
import { phone } from './index';

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  require('./modules/file-system'),
);
jest.mock('../../node_modules/expo/src/winter/fetch/ExpoFetchModule', () =>
  require('./modules/fetch'),
);
jest.mock('../../node_modules/expo-screen-capture/build/ExpoScreenCapture', () =>
  require('./modules/screen-capture'),
);
jest.mock('react-native/Libraries/AppState/AppState', () => require('./modules/system').appState);
jest.mock('react-native/Libraries/Settings/Settings', () => require('./modules/system').settings);
jest.mock('@mattermost/react-native-emm', () => require('./modules/system').management);
jest.mock('@react-native-async-storage/async-storage', () => require('./modules/async-storage'));
jest.mock('expo-audio', () => require('./modules/players').expoAudio);
jest.mock('expo-background-task', () => require('./modules/background-tasks'));
jest.mock('expo-camera', () => require('./modules/camera'));
jest.mock('expo-clipboard', () => require('./modules/exits').clipboard);
jest.mock('expo-device', () => require('./modules/system').device);
jest.mock('expo-document-picker', () => require('./modules/document-picker'));
jest.mock('expo-haptics', () => require('./modules/system').haptics);
jest.mock('expo-image', () => require('./modules/image'));
jest.mock('expo-image-picker', () => require('./modules/image-picker'));
jest.mock('expo-local-authentication', () => require('./modules/key-store'));
jest.mock('expo-localization', () => require('./modules/system').localization);
jest.mock('expo-network', () => require('./modules/system').network);
jest.mock('expo-notifications', () => require('./modules/notifications'));
jest.mock('expo-print', () => require('./modules/exits').printing);
jest.mock('expo-sharing', () => require('./modules/exits').sharing);
jest.mock('expo-secure-store', () => require('./modules/key-store'));
jest.mock('expo-task-manager', () => require('./modules/background-tasks'));
jest.mock('expo-video', () => require('./modules/players').expoVideo);
jest.mock('expo-web-browser', () => require('./modules/web-browser'));
jest.mock('react-native-blob-util', () => require('./modules/system').blobUtil);
jest.mock(
  'react-native-pdf/fabric/RNPDFPdfNativeComponent',
  () => require('./modules/pdf').nativePdf,
);
jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('react-native-quick-crypto', () => require('./modules/quick-crypto'));
jest.mock('react-native-tcp-socket', () => {
  require('./modules/tcp-socket');
  return jest.requireActual('react-native-tcp-socket');
});
jest.mock('react-native-zip-archive', () => require('./modules/zip-archive'));

// Expo has put its own `fetch` here. Tests need Node's, which airplane mode does not cut.
globalThis.fetch = runInThisContext('fetch') as typeof fetch;
// Stops Expo from putting it back each time the app is launched again.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Every call under way listens to the container's one lifetime signal.
setMaxListeners(100);

const wallClock = Date.now;
Date.now = () => wallClock() + phone.clockOffsetMs;
performance.now = () => process.uptime() * 1000 + phone.elapsedOffsetMs;

// A killed app cannot finish stopping, and its timers would keep Jest from exiting.
const timers = new Set<NodeJS.Timeout>();
for (const name of ['setTimeout', 'setInterval'] as const) {
  const start = new Proxy(globalThis[name], {
    apply(original, self, args) {
      const timer = Reflect.apply(original, self, args);
      timers.add(timer);
      return timer;
    },
  });
  Object.assign(globalThis, { [name]: start });
}

phone.reset();
beforeEach(() => phone.reset());
afterAll(() => {
  timers.forEach((timer) => timer.unref());
  phone.events.emit('cut');
  fs.rmSync(phone.root, { recursive: true, force: true });
});
