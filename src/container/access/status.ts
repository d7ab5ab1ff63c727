import type { ErrorCode } from '../../../contract/errors';
import type { Status } from '../types';
import type { OpenWorkspace } from '../workspace';
import { accessOf } from './access-state';
import type { Released } from './keys';
import type { Records } from './records';
import type { SessionLink } from './session-link';

/** What this run of the app knows beyond the stored records. */
export const newRunState = () => ({
  started: false,
  tenant: true,
  online: true,
  presetServer: null as string | null,
  biometricsAvailable: false,
  signInError: null as ErrorCode | null,
  failure: null as ErrorCode | null,
  passcodeWanted: false,
  /** Between a sign-in and its first compliance check. */
  awaitingVerdict: false,
  released: null as Released | null,
  link: null as SessionLink | null,
  workspace: null as OpenWorkspace | null,
});

export function statusOf(
  state: ReturnType<typeof newRunState>,
  records: Records,
  attemptsLeft: number,
): Status {
  const installation = records.installation.value;
  const session = records.session.value;
  const keyring = records.keyring.value;
  const passcodeSet = keyring?.passcode !== undefined;
  return {
    access: accessOf({
      ...state,
      organisationChosen: Boolean(installation?.organisation),
      serverPreset: state.presetServer !== null,
      session: !session || !keyring ? 'none' : session.ended ? 'ended' : 'live',
      signOutCause: installation?.signOutCause ?? null,
      blocked: (keyring && session?.blocked) ?? null,
      passcodeSet,
      attemptsLeft,
      workspaceOpen: state.workspace !== null,
    }),
    server: installation?.server ?? state.presetServer,
    organisation: installation?.organisation ?? null,
    online: state.online,
    signInError: state.signInError,
    passcodeSet,
    biometrics: !state.biometricsAvailable ? 'unavailable' : keyring?.biometric ? 'on' : 'off',
    autoLockSeconds: keyring?.autoLockSeconds ?? 0,
  };
}
