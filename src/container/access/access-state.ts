import type { ErrorCode } from '../../../contract/errors';
import type { Access, SignOutCause } from '../types';

/** Everything that decides what the app may show. */
export interface AccessFacts {
  started: boolean;
  tenant: boolean;
  organisationChosen: boolean;
  serverPreset: boolean;
  session: 'none' | 'live' | 'ended';
  signOutCause: SignOutCause | null;
  blocked: { reason: string | null } | null;
  failure: ErrorCode | null;
  passcodeSet: boolean;
  passcodeWanted: boolean;
  awaitingVerdict: boolean;
  attemptsLeft: number;
  workspaceOpen: boolean;
}

/** Earlier lines outrank later ones, so `open` needs every other fact to allow it. */
export function accessOf(facts: AccessFacts): Access {
  if (!facts.started) return { state: 'starting' };
  if (!facts.tenant) return { state: 'elsewhere' };
  if (facts.blocked) return { state: 'blocked', reason: facts.blocked.reason };
  if (facts.failure) return { state: 'unavailable', code: facts.failure };
  if (!facts.organisationChosen) return { state: 'setup', asksForServer: !facts.serverPreset };
  if (facts.session === 'none') return { state: 'signedOut', cause: facts.signOutCause };
  if (facts.session === 'ended') return { state: 'signedOut', cause: 'expired' };
  if (facts.awaitingVerdict) return { state: 'starting' };
  if (facts.passcodeWanted) return { state: 'needsPasscode' };
  if (facts.workspaceOpen) return { state: 'open' };
  return facts.passcodeSet
    ? { state: 'locked', attemptsLeft: facts.attemptsLeft }
    : { state: 'starting' };
}
