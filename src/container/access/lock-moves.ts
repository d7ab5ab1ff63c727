import { SatchelError, hasCode } from '../../../contract/errors';
import type { Gate } from './gate';
import type { Released } from './keys';

/** The passcode and biometrics. */
export function lockMoves(gate: Gate) {
  const { records, keys, state } = gate;

  function released(): Released {
    if (!state.released) throw new SatchelError('container_closed', 'The container is locked.');
    return state.released;
  }

  async function checkPasscode(typed: string): Promise<Released> {
    const result = await keys.byPasscode(typed).catch(async (error: unknown) => {
      if (!hasCode(error, 'storage_full')) throw error;
      // The attempt must be counted first, and the cache is all that may give way.
      await gate.platform.shelf.clear('cache');
      return keys.byPasscode(typed);
    });
    if (result) return result;
    if (keys.attemptsLeft() === 0) await gate.wipe('tooManyAttempts');
    throw new SatchelError('passcode_wrong', 'The passcode is wrong.');
  }

  const unlockBy = (release: () => Promise<Released>) =>
    gate.inTurn(async () => {
      if (gate.status().access.state !== 'locked') return;
      const holder = await release();
      // A block or a wipe may have come while the user was at the prompt.
      if (gate.status().access.state !== 'locked' || !records.keyring.value) return;
      state.released = holder;
      await gate.open();
    });

  return {
    unlock: (passcode: string) => unlockBy(() => checkPasscode(passcode)),
    unlockWithBiometrics: (prompt: string) => unlockBy(() => keys.byBiometric(prompt)),

    async lock() {
      if (!records.keyring.value?.passcode) return;
      const swept = gate.shut();
      gate.publish();
      await Promise.all([swept, gate.clock.keep()]);
    },

    setPasscode: (passcode: string, current = '') =>
      gate.inTurn(async () => {
        keys.assertStrong(passcode);
        const holder = released();
        if (records.keyring.value?.passcode && !state.passcodeWanted) await checkPasscode(current);
        await keys.setPasscode(holder, passcode);
        state.passcodeWanted = false;
        await gate.open();
      }),

    removePasscode: (current: string) =>
      gate.inTurn(async () => {
        const holder = released();
        if (state.workspace?.policy().passcodeRequired !== false) {
          throw new SatchelError('forbidden', 'Policy requires a passcode.');
        }
        await checkPasscode(current);
        await keys.removePasscode(holder);
        await state.workspace?.review();
      }),

    setBiometrics: (enabled: boolean, prompt: string) =>
      gate.inTurn(() => (enabled ? keys.addBiometric(released(), prompt) : keys.forgetBiometric())),

    setAutoLock: (autoLockSeconds: number) =>
      gate.inTurn(() => records.keyring.update({ autoLockSeconds })),
  };
}
