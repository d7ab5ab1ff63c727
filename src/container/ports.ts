// What the container needs from a platform. `src/platform/` has a phone and a browser side of each.
import type { Bytes } from '../../contract/bytes';
import type { DeviceReport, PlatformName } from '../../contract/devices';

export type { Bytes };
export type Unsubscribe = () => void;

/** Bytes with random access. Each read has its own buffer, and is cut short at the end. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
  /** Given if the bytes come in pieces: a read that stops here waits for only one. */
  pieceEnd?(offset: number): number;
}

export const areas = [
  'index',
  'choices',
  'offline',
  'cache',
  'scratch',
  'uploads',
  'settings',
] as const;
export type Area = (typeof areas)[number];

export interface ShelfRecord {
  /** Lower-case letters, digits and `-`. */
  name: string;
  segment: number;
  bytes: Bytes;
}

/** Storage for sealed bytes, private and outside backups. */
export interface Shelf {
  get(area: Area, name: string, segment: number): Promise<Bytes | null>;
  /** Each record is replaced whole or not at all. A full disk throws `storage_full`. */
  put(area: Area, records: ShelfRecord[]): Promise<void>;
  /** Each name goes with all its segments or not at all. An absent name is no error. */
  remove(area: Area, names: string[]): Promise<void>;
  /** Those that have a record. */
  names(area: Area): Promise<string[]>;
  clear(area: Area): Promise<void>;
  /** Asks the system never to evict the shelf, and says whether it agreed. */
  persist(): Promise<boolean>;
}

/** AES-256-GCM with a 12-byte nonce, no associated data, and the 16-byte tag at the end. */
export interface Cipher {
  encrypt(nonce: Bytes, plain: Bytes): Promise<Bytes>;
  /** Rejects if the tag does not match. */
  decrypt(nonce: Bytes, sealed: Bytes): Promise<Bytes>;
}

export interface Digest {
  update(bytes: Bytes): void | Promise<void>;
  /** Ends the digest. */
  hex(): Promise<string>;
}

export interface PasscodeCost {
  memoryKiB: number;
  passes: number;
}

export interface Cryptography {
  random(length: number): Bytes;
  /** A cipher under the 32 bytes that HKDF-SHA256 derives from these. */
  deriveCipher(key: Bytes, salt: Bytes, info: Bytes): Promise<Cipher>;
  /** SHA-256 in hex. */
  sha256(bytes: Bytes): Promise<string>;
  startSha256(): Promise<Digest>;
  /** 32 bytes of Argon2id with one lane. */
  stretchPasscode(passcode: Bytes, salt: Bytes, cost: PasscodeCost): Promise<Bytes>;
}

/** Small values, stored durably before the promise resolves. Keys are lower-case letters and `-`. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** One secret that the system releases only to an enrolled face or finger. */
export interface Biometrics {
  available(): Promise<boolean>;
  /** Throws `biometrics_failed` if the user declines. */
  keep(secret: string, prompt: string): Promise<void>;
  /** Null once a new enrolment has voided it. Throws `biometrics_failed` if the user declines. */
  release(prompt: string): Promise<string | null>;
  forget(): Promise<void>;
}

export interface SignInWindow {
  redirectUri: string;
  /** Gives the address it was redirected to, or null if closed. A browser leaves the page. */
  open(url: string): Promise<string | null>;
  /** The redirect that this page was loaded by, once; null on phones. */
  takeRedirect(): string | null;
}

export type Connection = 'none' | 'metered' | 'unmetered';

export interface Surroundings {
  connection(): Promise<Connection>;
  onConnection(listener: (connection: Connection) => void): Unsubscribe;
  /** True when the app comes to the front, false when it leaves. */
  onPresence(listener: (inFront: boolean) => void): Unsubscribe;
  /** A notification arrived, or the system grants background time until the promise settles. */
  onWake(listener: () => Promise<void>): Unsubscribe;
  /** The wall clock, which the user can set. */
  now(): number;
  /** Milliseconds from any fixed point in this run; never set back, but may pause in sleep. */
  elapsed(): number;
}

/** Lets one tab at a time use the container. On phones the claim always succeeds. */
export interface Tenancy {
  /** With `insist`, the holder is asked to leave: its `leave` runs to its end first. */
  claim(options: { insist: boolean; leave: () => Promise<void> }): Promise<boolean>;
}

/** A file from a picker or a drop. */
export interface ChosenFile extends ByteSource {
  name: string;
  /** Deletes the copy that the picker made, if it made one. */
  discard(): Promise<void>;
}

export interface Platform {
  name: Exclude<PlatformName, 'script'>;
  shelf: Shelf;
  crypto: Cryptography;
  /** The secure key store on phones. In a browser it is ordinary storage. */
  secrets: KeyValueStore;
  /** Not secret, and on phones gone after a reinstall, unlike the iOS keychain. */
  preferences: KeyValueStore;
  biometrics: Biometrics;
  signInWindow: SignInWindow;
  surroundings: Surroundings;
  tenancy: Tenancy;
  /** Must stream reply bodies. */
  fetch: typeof fetch;
  /** The page's origin, or a phone's address from managed config or the build; else null. */
  presetServer(): Promise<string | null>;
  identity(): Promise<Omit<DeviceReport, 'platform' | 'deviceUid'>>;
  /** Empties the hand-over folder; with `pickers`, also what pickers left in the cache. */
  sweepPlaintext(options: { pickers: boolean }): Promise<void>;
}
