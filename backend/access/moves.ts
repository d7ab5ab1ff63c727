import { atLeast, mayMove } from '../../contract/actions';
import type { Permission } from '../../contract/model';
import type { Db } from '../db/schema';
import { grantsAlong } from './audience';
import { forbidden } from './refusals';

async function holdersAt(db: Db, path: string) {
  const holders = new Map<string, Permission>();
  for (const { principalId, permission } of await grantsAlong(db, [path])) {
    if (!atLeast(holders.get(principalId) ?? null, permission))
      holders.set(principalId, permission);
  }
  return holders;
}

interface End {
  /** What the mover holds on the folder that the item leaves or enters. */
  grant: Permission | null;
  /** The path whose grants reach the item there. */
  path: string;
}

export async function requireMove(db: Db, from: End, to: End): Promise<void> {
  const [before, after] = [await holdersAt(db, from.path), await holdersAt(db, to.path)];
  const changesWhoHasAccess =
    before.size !== after.size || [...before].some(([id, held]) => after.get(id) !== held);
  if (mayMove(from.grant, to.grant, changesWhoHasAccess)) return;
  throw forbidden(
    'A move needs edit permission on both folders, and ownership of the source if it changes who has access.',
  );
}
