// The state of the fake phone. It is kept on the global object, as it must outlive the app's modules.
import { EventEmitter } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface KeychainItem {
  value: string;
  accessibility: string;
  /** The enrolment of faces and fingers that guards it, if any does. */
  enrolment: number | null;
}

export interface Notice {
  title: string;
  body: string;
  at: number | null;
}

/** What a test may set and read. Each test starts with these values. */
export const defaults = () => ({
  rooted: false,
  languages: ['en-GB'],
  managedConfig: {} as Record<string, unknown>,
  /** What the user does at a prompt for a face or finger. */
  biometrics: 'accepts' as 'accepts' | 'declines' | 'notEnrolled',
  enrolment: 1,
  /** The phone's own lock screen is up. */
  screenLocked: false,
  /** Typed into the hosted sign-in page. With none, the user closes the window. */
  credentials: null as { email: string; password: string } | null,
  /** Chosen the next time the picker opens. A number is the size of a file of zeros. */
  filesToPick: [] as { name: string; content: Uint8Array | string | number }[],
  /** What the user answers when asked, or has since chosen in the system's settings. */
  cameraAllowed: true,
  microphoneAllowed: true,
  /** The content of each photo and video that the camera takes. */
  scene: 'A crane at dawn' as Uint8Array | string,
  notificationsAllowed: true,
  /** Goes down as the app writes. */
  freeBytes: 64 * 2 ** 30,
  /** Some file systems need room even to move a file. */
  bytesToRename: 0,
  network: 'WIFI' as 'WIFI' | 'CELLULAR' | 'NONE',
  appState: 'active' as 'active' | 'inactive' | 'background',
  clockOffsetMs: 0,
  elapsedOffsetMs: 0,
  /** Runs before each change to the file system, where a test may kill the app. */
  beforeDiskChange: () => {},

  keychain: new Map<string, KeychainItem>(),
  asyncStorage: new Map<string, string>(),
  excludedFromBackup: [] as string[],
  registeredTasks: new Set<string>(),
  notices: new Map<string, Notice>(),
  haptics: [] as string[],
  permissionsAsked: [] as string[],
  biometricPrompts: [] as string[],
  requests: [] as { method: string; url: string; headers: Record<string, string> }[],
  screenCaptureBlocked: false,
  appSwitcherBlurred: false,
});

function manufacture() {
  return {
    ...defaults(),
    /** The app's sandbox, laid out as on iOS. */
    root: mkdtempSync(path.join(tmpdir(), 'satchel-phone-')),
    /** From the system to the running app. */
    events: new EventEmitter().setMaxListeners(0),
    /** Counts the app's launches. */
    run: 0,
  };
}

const holder = globalThis as { fakePhone?: ReturnType<typeof manufacture> };
export const hardware = (holder.fakePhone ??= manufacture());

export const sandbox = {
  documents: path.join(hardware.root, 'Documents'),
  cache: path.join(hardware.root, 'Library', 'Caches'),
  temporary: path.join(hardware.root, 'tmp'),
};

const run = hardware.run;

/** False in modules that were loaded before the last kill. */
export const alive = () => run === hardware.run;

/** An asynchronous native call, which a killed app neither makes nor sees the end of. */
export function nativeCall<Args extends unknown[], Result>(
  call: (...args: Args) => Result | Promise<Result>,
) {
  const never = () => new Promise<never>(() => {});
  return async (...args: Args): Promise<Result> => {
    await Promise.resolve();
    if (!alive()) return never();
    try {
      return await call(...args);
    } finally {
      if (!alive()) await never();
    }
  };
}

export function subscribe<Value>(event: string, listener: (value: Value) => void) {
  if (alive()) hardware.events.on(event, listener);
  return { remove: () => void hardware.events.off(event, listener) };
}
