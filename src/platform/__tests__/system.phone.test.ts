import { phone } from '../../../testing/phone';

const ios = process.env.EXPO_OS === 'ios';
const settled = () => new Promise(setImmediate);
const build = (extra) => jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));

beforeEach(() => {
  phone.kill();
  build({});
});

test('presence and connection are reported once for each change', () => {
  const { surroundings } = require('..').platform;
  const heard = [];
  surroundings.onPresence((inFront) => heard.push(inFront));
  const stop = surroundings.onConnection((connection) => heard.push(connection));
  phone.events.emit('change', 'inactive');
  phone.toForeground();
  phone.toBackground();
  phone.toForeground();
  for (const network of ['CELLULAR', 'CELLULAR', 'NONE', 'WIFI']) phone.connect(network);
  stop();
  phone.connect('NONE');
  expect(heard).toEqual([false, true, 'metered', 'none', 'unmetered']);
});

test('a background launch waits for the container to listen, and then for its work', async () => {
  require('..').platform.surroundings.onWake(async () => {});
  await settled();
  phone.kill();

  const { surroundings } = require('..').platform;
  const steps = [];
  const results = phone.runBackgroundTasks().finally(() => steps.push('finished'));
  await settled();
  surroundings.onWake(() => settled().then(() => steps.push('worked')));
  expect(await results).toEqual([1]);
  expect(steps).toEqual(['worked', 'finished']);
});

test('any notification wakes the container, except its own notices', async () => {
  const woken = jest.fn(async () => {});
  require('..').platform.surroundings.onWake(woken);
  await require('../notices').raiseNotice('blocked', { title: 'Blocked', body: '' });
  expect(woken).not.toHaveBeenCalled();
  phone.receiveNotification();
  expect(woken).toHaveBeenCalledTimes(1);
});

test('a notice replaces the last of its kind, and can be withdrawn', async () => {
  const { askToNotify, raiseNotice, withdrawNotice } = require('../notices');
  await askToNotify();
  const at = Date.now() + 60_000;
  phone.toBackground();
  await raiseNotice('stale', { title: 'Soon', body: '' }, at - 1);
  await raiseNotice('stale', { title: 'Later', body: '' }, at);
  await raiseNotice('blocked', { title: 'Blocked', body: '' });
  expect([...phone.notices.values()]).toMatchObject([{ title: 'Later', at }, { at: null }]);
  await Promise.all([withdrawNotice('stale'), withdrawNotice('blocked')]);
  expect(phone.notices.size).toBe(0);
});

test('the server address comes from device management, else from the build', async () => {
  build({ serverAddress: 'https://built.example' });
  const { presetServer } = require('..').platform;
  phone.managedConfig = { serverAddress: ' ' };
  expect(await presetServer()).toBe('https://built.example');
  phone.managedConfig = { serverAddress: 'https://managed.example' };
  expect(await presetServer()).toBe('https://managed.example');
});

test('the identity holds what device management passes on, and root detection', async () => {
  phone.managedConfig = { serial: 'S1', imei: 490154203237518, ssid: 'x'.repeat(300), simId: {} };
  phone.managedConfig.enrolmentToken = ' pasted with spaces\n';
  phone.rooted = true;
  expect(await require('..').platform.identity()).toMatchObject({
    enrolmentToken: 'pasted with spaces',
    serial: 'S1',
    imei: '490154203237518',
    ssid: 'x'.repeat(255),
    simId: null,
    rooted: true,
  });
});

test('requests ask that nothing be cached', async () => {
  phone.setAirplaneMode(true);
  await expect(require('..').platform.fetch('http://127.0.0.1/')).rejects.toThrow('offline');
  expect(phone.requests[0].headers).toEqual({ 'cache-control': 'no-store' });
});

test('the app switcher is covered, and coming back does not unblock a guarded viewer', async () => {
  const capture = require('expo-screen-capture');
  const blockedAfter = (step) => (step(), settled().then(() => phone.screenCaptureBlocked));
  expect(await blockedAfter(require('../app-switcher').hideInAppSwitcher)).toBe(false);
  expect([await blockedAfter(phone.toBackground), phone.appSwitcherBlurred]).toEqual([!ios, ios]);
  expect(await blockedAfter(() => phone.toForeground({ toDialog: true }))).toBe(!ios);
  await blockedAfter(phone.toBackground);
  expect(await blockedAfter(phone.toForeground)).toBe(false);

  await capture.preventScreenCaptureAsync('viewer');
  await blockedAfter(phone.toBackground);
  expect(await blockedAfter(phone.toForeground)).toBe(true);
});

describe('crash reports', () => {
  const secret = 'Merger plan.pdf';
  let sent;

  beforeEach(() => {
    sent = [];
    const record = (error) => sent.push(`${error.message}|${error.stack}|${error.cause}`);
    jest.doMock('@react-native-firebase/crashlytics', () => ({
      getCrashlytics: () => ErrorUtils.setGlobalHandler(record),
      recordError: (_instance, error) => record(error),
      log: (_instance, text) => sent.push(text),
    }));
  });

  test('hold the kind of error and its frames, and no text that it carried', () => {
    build({ crashReports: true });
    const { reportCrash, leaveBreadcrumb } = require('../crash-reports');
    const { SatchelError } = require('../../../contract/errors');
    reportCrash(new SatchelError('not_found', secret, { cause: secret }));
    ErrorUtils.getGlobalHandler()(new TypeError(`Cannot open\n    at ${secret}`), true);
    reportCrash(secret);
    leaveBreadcrumb('Folder');
    leaveBreadcrumb(secret);
    expect(sent.map((report) => report.split('|')[0])).toEqual([
      'not_found',
      'TypeError',
      'Thrown string',
      'Folder',
    ]);
    expect(sent[1]).toContain('system.phone.test.ts');
    expect(sent.join()).not.toContain('Merger');
  });

  test('are off in a build without the config files', () => {
    require('../crash-reports').reportCrash(new Error());
    expect(sent).toEqual([]);
  });
});

test("React Native's abort signal gains a reason and throwIfAborted", () => {
  const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
  const standard = { AbortController: global.AbortController, AbortSignal: global.AbortSignal };
  Object.assign(global, { AbortController, AbortSignal });
  try {
    require('../globals');
    const controller = new AbortController();
    controller.signal.throwIfAborted();
    controller.abort(new Error('first'));
    controller.abort(new Error('second'));
    expect(() => controller.signal.throwIfAborted()).toThrow('first');
  } finally {
    Object.assign(global, standard);
  }
});
