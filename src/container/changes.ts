import type { Action } from '../../contract/actions';
import { hasCode } from '../../contract/errors';
import { ignoreFailure } from './tasks';

export type Change = ReturnType<typeof createChange>;

/** Awaits a request that changes the item, and then the index. A refusal hides the action. */
export function createChange(
  sync: () => Promise<void>,
  onRefused: (id: string, action: Action) => void,
) {
  return async function change<Result>(id: string, action: Action, request: Promise<Result>) {
    const result = await request.catch(async (error: unknown) => {
      if (hasCode(error, 'forbidden', 'not_found')) await sync().catch(ignoreFailure);
      if (hasCode(error, 'forbidden')) onRefused(id, action);
      throw error;
    });
    // The change stands even if this fails, and the next sync shows it.
    await sync().catch(ignoreFailure);
    return result;
  };
}
