import { fromBase64, fromUtf8, toBase64, utf8 } from '../../../contract/bytes';
import { SatchelError, hasCode } from '../../../contract/errors';
import { defaultPolicy } from '../../../contract/protocol';
import { passcodeRule } from '../passcode-rule';
import type { Bytes, PasscodeCost, Platform } from '../ports';
import { createSealing } from '../sealing/segments';
import { ignoreFailure } from '../tasks';
import type { Keyring, StoredRecord } from './records';

const passcodeCost: PasscodeCost = { memoryKiB: 64 * 1024, passes: 3 };
const defaultAutoLockSeconds = 60;

/** What a lock releases. */
export interface Released {
  key: Bytes;
  refreshProof: string;
}

/** Wraps and releases the container key. No file is ever sealed under anything else. */
export function createKeys(
  platform: Pick<Platform, 'name' | 'crypto' | 'biometrics'>,
  record: StoredRecord<Keyring>,
) {
  const { crypto, biometrics } = platform;

  const wrap = async (under: Bytes, label: string, secret: Bytes) =>
    toBase64(await createSealing(crypto, under).sealWhole(`keyring/${label}`, secret));
  const unwrap = (under: Bytes, label: string, wrapped: string) =>
    createSealing(crypto, under)
      .openWhole(`keyring/${label}`, fromBase64(wrapped))
      .catch((error: unknown) => {
        if (hasCode(error, 'copy_damaged')) return null;
        throw error;
      });

  function keyring(): Keyring {
    if (!record.value) throw new SatchelError('container_closed', 'The container was wiped.');
    return record.value;
  }

  async function release(key: Bytes | null): Promise<Released | null> {
    const proof = key && (await unwrap(key, 'proof', keyring().sealedProof));
    return key && proof && { key, refreshProof: fromUtf8(proof) };
  }

  // Keyboards differ in the form of an accent or a digit, and the passcode must not.
  const plainPasscode = (typed: string) =>
    typed
      .normalize('NFKC')
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
  const stretch = (typed: string, salt: string, cost: PasscodeCost) =>
    crypto.stretchPasscode(utf8(plainPasscode(typed)), fromBase64(salt), cost);

  /** Unlike a plain update, it leaves memory as it was when the write fails. */
  async function change(fields: Partial<Keyring>) {
    const before = keyring();
    try {
      await record.update(fields);
    } catch (error) {
      if (record.value) record.value = before;
      throw error;
    }
  }

  async function forgetBiometric() {
    await change({ biometric: undefined });
    await biometrics.forget();
  }

  const bare = ({ key, refreshProof }: Released): Partial<Keyring> =>
    platform.name === 'web' ? { bareProof: refreshProof } : { bareKey: toBase64(key) };
  const unwrapByRecovery = async (secret: string) =>
    record.value && unwrap(fromBase64(secret), 'recovery', record.value.recovery);

  return {
    /** The key of the container on this device, if `recoverySecret` is the one that it was made with. */
    recover: unwrapByRecovery,
    byRecovery: async (secret: string) => release(await unwrapByRecovery(secret)),

    /** Binds a key to a new session. Any passcode stays. */
    async bind({ key, refreshProof }: Released, recoverySecret: string) {
      await record.set({
        failureLimit: defaultPolicy.wipeAfterFailedUnlocks,
        autoLockSeconds: defaultAutoLockSeconds,
        ...record.value,
        recovery: await wrap(fromBase64(recoverySecret), 'recovery', key),
        sealedProof: await wrap(key, 'proof', utf8(refreshProof)),
        bareProof: undefined,
        failures: 0,
      });
    },

    byBareKey: () => release(keyring().bareKey ? fromBase64(keyring().bareKey!) : null),

    /** Only once policy is known to allow it, as storage may remember what it once held. */
    async allowWithoutPasscode(released: Released) {
      const { passcode, bareKey, bareProof } = keyring();
      if (!passcode && !bareKey && !bareProof) await change(bare(released));
    },

    /** The failure is stored before the check, so a kill during the check gains no attempt. */
    async byPasscode(typed: string): Promise<Released | null> {
      const { passcode, failures } = keyring();
      if (!passcode) return null;
      await change({ failures: failures + 1 });
      const key = await unwrap(
        await stretch(typed, passcode.salt, passcode.cost),
        'passcode',
        passcode.wrapped,
      );
      if (key) await record.update({ failures: 0 }).catch(ignoreFailure);
      return release(key);
    },

    assertStrong(typed: string) {
      const { minLength, digitsOnly } = passcodeRule(platform.name);
      const passcode = plainPasscode(typed);
      if ([...passcode].length < minLength || (digitsOnly && /\D/.test(passcode))) {
        throw new SatchelError(
          'passcode_too_weak',
          `A passcode has at least ${minLength} ${digitsOnly ? 'digits' : 'characters'}.`,
        );
      }
    },

    async setPasscode({ key }: Released, typed: string) {
      const salt = toBase64(crypto.random(16));
      const wrapped = await wrap(await stretch(typed, salt, passcodeCost), 'passcode', key);
      await change({
        passcode: { salt, cost: passcodeCost, wrapped },
        bareKey: undefined,
        bareProof: undefined,
        failures: 0,
      });
    },

    async removePasscode(released: Released) {
      await forgetBiometric();
      await change({ passcode: undefined, ...bare(released) });
    },

    async byBiometric(prompt: string): Promise<Released> {
      const { biometric } = keyring();
      const secret = biometric && (await biometrics.release(prompt));
      const released =
        biometric &&
        secret &&
        (await release(await unwrap(fromBase64(secret), 'biometric', biometric)));
      if (!released) {
        await forgetBiometric();
        throw new SatchelError('biometrics_failed', 'The enrolled biometrics have changed.');
      }
      await record.update({ failures: 0 }).catch(ignoreFailure);
      return released;
    },

    async addBiometric({ key }: Released, prompt: string) {
      if (!keyring().passcode)
        throw new SatchelError('passcode_needed', 'Biometrics need a passcode beside them.');
      const secret = crypto.random(32);
      await biometrics.keep(toBase64(secret), prompt);
      await change({ biometric: await wrap(secret, 'biometric', key) });
    },
    forgetBiometric,

    attemptsLeft: () =>
      record.value ? Math.max(0, record.value.failureLimit - record.value.failures) : 0,
  };
}
