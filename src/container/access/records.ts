// The small records that stand outside the sealed shelf, because a locked app needs them.
import { Mutex } from 'async-mutex';
import type { Organisation, Policy } from '../../../contract/model';
import { decodeRecord, encodeRecord } from '../formats';
import type { KeyValueStore, PasscodeCost, Platform } from '../ports';
import type { SignOutCause } from '../types';

export interface Installation {
  deviceUid: string;
  server: string | null;
  organisation: Organisation | null;
  signOutCause: SignOutCause | null;
}

/** The container key, sealed once for each way of releasing it. All in base64. */
export interface Keyring {
  recovery: string;
  passcode?: { salt: string; cost: PasscodeCost; wrapped: string };
  biometric?: string;
  /** A phone with no passcode: the secure store alone guards the key. */
  bareKey?: string;
  /** The refresh proof, under the container key. */
  sealedProof: string;
  /** A browser with no passcode: it refreshes at each start to get the recovery secret. */
  bareProof?: string;
  failures: number;
  failureLimit: number;
  autoLockSeconds: number;
}

export interface Session {
  server: string;
  deviceToken: string;
  /** Both null in a browser. */
  sessionToken: string | null;
  refreshToken: string | null;
  ended: boolean;
  blocked: { reason: string | null } | null;
  reportedAt: number | null;
  /** What the last report said that bears on enrolment. */
  reportedAs?: string;
  /** Heard while locked, and passed to the index at the next unlock. */
  heardPolicy?: Policy;
}

export interface PendingSignIn {
  verifier: string;
  state: string;
  forgotPasscode: boolean;
}

/** A sign-out that the backend has yet to hear of. */
export interface Farewell {
  server: string;
  deviceToken: string;
}

export interface ClockMark {
  /** The furthest that the wall clock is known to have come. */
  wall: number;
  /** Server time less wall time, when last online. */
  offset: number;
}

export interface StoredRecord<Value> {
  value: Value | null;
  load(): Promise<void>;
  /** `value` changes at once, and the promise says when that is on disk. */
  set(value: Value | null): Promise<void>;
  /** Does nothing to a record that is gone, so a late call cannot bring it back. */
  update(change: Partial<Value>): Promise<void>;
}

function storedRecord<Value>(store: KeyValueStore, key: string): StoredRecord<Value> {
  const writing = new Mutex();
  const record: StoredRecord<Value> = {
    value: null,
    async load() {
      const text = await writing.runExclusive(() => store.get(key));
      record.value = text === null ? null : decodeRecord<Value>(text);
    },
    set(value) {
      record.value = value;
      return writing.runExclusive(() =>
        value === null ? store.remove(key) : store.set(key, encodeRecord(value)),
      );
    },
    async update(change) {
      if (record.value) await record.set({ ...record.value, ...change });
    },
  };
  return record;
}

export function createRecords({ secrets, preferences }: Pick<Platform, 'secrets' | 'preferences'>) {
  return {
    installation: storedRecord<Installation>(preferences, 'installation'),
    keyring: storedRecord<Keyring>(secrets, 'keyring'),
    session: storedRecord<Session>(secrets, 'session'),
    pendingSignIn: storedRecord<PendingSignIn>(secrets, 'pending-sign-in'),
    farewells: storedRecord<Farewell[]>(secrets, 'farewells'),
    clock: storedRecord<ClockMark>(secrets, 'clock'),
  };
}

export type Records = ReturnType<typeof createRecords>;
