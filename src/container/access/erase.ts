import { areas, type Area, type Platform } from '../ports';
import { ignoreFailure } from '../tasks';
import type { Farewell, Records } from './records';

type Storage = Pick<Platform, 'shelf' | 'biometrics' | 'sweepPlaintext'>;

/** Every step runs even if an earlier one failed, and then the first failure is thrown. */
async function attemptAll(steps: (() => Promise<unknown>)[]) {
  const failures: unknown[] = [];
  for (const step of steps) await step().catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

const clearing = ({ shelf }: Storage, chosen: readonly Area[]) =>
  chosen.map((area) => () => shelf.clear(area));

/** What `allowOffline` turned off deletes. It needs no key. */
export const eraseCopies = (storage: Storage) =>
  attemptAll(clearing(storage, ['choices', 'offline', 'cache']));

/** What a block deletes. It needs no key, and leaves unsent uploads sealed. */
export function eraseContent(storage: Storage) {
  return attemptAll([
    ...clearing(storage, ['choices', 'index', 'offline', 'cache', 'scratch']),
    () => storage.sweepPlaintext({ pickers: false }),
  ]);
}

/**
 * The key goes first, and from then on nothing can be read. A kill after that leaves a session
 * with no keyring, which the next start takes for an unfinished wipe.
 */
export function eraseContainer(
  storage: Storage,
  { keyring, session }: Pick<Records, 'keyring' | 'session'>,
  writesDrained: Promise<unknown>,
  addFarewell: (farewell: Farewell) => Promise<void>,
) {
  const ended = session.value;
  return attemptAll([
    () => keyring.set(null),
    () => storage.biometrics.forget().catch(ignoreFailure),
    () => writesDrained,
    ...clearing(storage, areas),
    () => storage.sweepPlaintext({ pickers: true }),
    async () => ended && addFarewell(ended),
    () => session.set(null),
  ]);
}
