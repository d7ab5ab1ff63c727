import { allowedActions, type Action, type Holding } from '../../contract/actions';
import { SatchelError } from '../../contract/errors';
import type { Policy } from '../../contract/model';

interface Needs {
  policy(): Policy;
  now(): number;
  /** False in a browser with no passcode, where nothing would guard the key. */
  keyIsGuarded(): boolean;
}

export type Rights = ReturnType<typeof createRights>;

/** What the user may do on this device, now. */
export function createRights({ policy, now, keyIsGuarded }: Needs) {
  const refused = new Map<string, Action[]>();
  // The clock matters only to shares, and this runs for every file of a tree.
  const allowed = (holding: Holding) =>
    allowedActions(holding, policy(), holding.shares?.length ? now() : 0);

  return {
    mayView: (holding: Holding) => allowed(holding).view,
    mayKeep: (holding: Holding) => keyIsGuarded() && allowed(holding).offline,
    assertMayKeepAny() {
      if (!policy().allowOffline)
        throw new SatchelError('forbidden', 'Policy forbids offline copies.');
      if (!keyIsGuarded())
        throw new SatchelError('passcode_needed', 'Offline use in a browser needs a passcode.');
    },
    actions(target: Holding & { id: string }) {
      const actions = allowed(target);
      for (const action of refused.get(target.id) ?? []) actions[action] = false;
      return actions;
    },
    refuse: (id: string, action: Action) =>
      void refused.set(id, [...(refused.get(id) ?? []), action]),
    forgetRefusals: () => refused.clear(),
  };
}
