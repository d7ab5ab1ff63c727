// The controls of the fake phone. `setup.ts` installs its modules and gives each test a new one.
import fs from 'node:fs';
import path from 'node:path';
import { defaults, hardware, sandbox } from './hardware';

function eraseApp() {
  fs.rmSync(hardware.root, { recursive: true, force: true });
  for (const folder of Object.values(sandbox)) fs.mkdirSync(folder, { recursive: true });
  hardware.asyncStorage.clear();
  hardware.registeredTasks.clear();
  hardware.notices.clear();
}

const files = (folder = hardware.root): string[] =>
  fs.existsSync(folder)
    ? fs.readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
        const file = path.join(folder, entry.name);
        return entry.isDirectory() ? files(file) : [file];
      })
    : [];

function setAppState(...states: (typeof hardware.appState)[]) {
  for (const state of states) hardware.events.emit('change', (hardware.appState = state));
}

const isIos = () => process.env.EXPO_OS === 'ios';

const controls = {
  /** A new phone with the app just installed. The loaded modules stay. */
  reset() {
    hardware.events.emit('cut');
    Object.assign(hardware, defaults());
    eraseApp();
  },

  /**
   * Ends the app where it stands: its connections drop and its native calls have no more effect.
   * To launch it again, `require` its modules afresh.
   */
  kill() {
    hardware.run++;
    hardware.events.emit('cut');
    hardware.events.removeAllListeners();
    hardware.screenCaptureBlocked = hardware.appSwitcherBlurred = false;
    jest.resetModules();
  },

  /** iOS keeps the keychain of an app that was deleted. */
  reinstall() {
    controls.kill();
    eraseApp();
    if (!isIos()) hardware.keychain.clear();
  },

  connect(network: typeof hardware.network) {
    hardware.network = network;
    if (network === 'NONE') hardware.events.emit('cut');
    hardware.events.emit('network');
  },

  setAirplaneMode: (on: boolean) => controls.connect(on ? 'NONE' : 'WIFI'),

  toBackground() {
    if (isIos()) return setAppState('inactive', 'background');
    hardware.events.emit('blur');
    setAppState('background');
  },

  /** On Android a dialog is a window of its own, which keeps the focus. */
  toForeground({ toDialog = false } = {}) {
    hardware.events.emit('resume');
    setAppState('active');
    if (!isIos() && !toDialog) hardware.events.emit('focus');
  },

  /** Time really passes, on the phone alone. Timers do not fire early. */
  passTime(ms: number) {
    hardware.clockOffsetMs += ms;
    hardware.elapsedOffsetMs += ms;
  },

  /** The user sets the wall clock forward or back. */
  shiftClock(ms: number) {
    hardware.clockOffsetMs += ms;
  },

  /** Runs each registered background task to its end, and gives their results. */
  runBackgroundTasks: (): Promise<unknown[]> =>
    Promise.all(
      [...hardware.registeredTasks].map((name) => {
        const [task] = hardware.events.listeners(`task ${name}`);
        if (!task) throw new Error(`The task ${name} is registered but not defined.`);
        return task();
      }),
    ),

  receiveNotification: (identifier = 'remote') =>
    void hardware.events.emit('notification', { request: { identifier } }),

  showCodeToCamera: (data: string) => void hardware.events.emit('code', { type: 'qr', data }),

  handedOverFiles: () => files(path.join(sandbox.cache, 'hand-over')),

  files,

  /** Each file, file name, keychain item, preference and notice that holds the marker. */
  findInStorage(marker: string): string[] {
    const forms = [Buffer.from(marker), Buffer.from(marker, 'utf16le')];
    const holds = (content: string | Buffer) =>
      forms.some((form) => Buffer.from(content).includes(form));
    const entries = [...hardware.keychain, ...hardware.asyncStorage, ...hardware.notices];
    return [
      ...files().filter((file) => holds(file) || holds(fs.readFileSync(file))),
      ...entries.filter((entry) => holds(JSON.stringify(entry))).map(([key]) => key),
    ];
  },
};

/** The controls above, and the settings and records of `defaults` in `hardware.ts`. */
export const phone = Object.assign(hardware, controls);
