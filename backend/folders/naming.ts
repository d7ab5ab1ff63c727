import { cleanName, duplicateKey, withSuffix } from '../../contract/names';
import { sortKey } from '../../contract/text-keys';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';

// Folding can swell a name eighteenfold, past what an index entry or a page cursor holds.
const longestSortKey = 700;

/** The name as stored. JSON can carry half of a surrogate pair, which the database cannot. */
export const storedName = (typed: string) => cleanName(typed.toWellFormed());

export function nameColumns(name: string) {
  const key = sortKey(name).slice(0, longestSortKey).toWellFormed();
  return { name, nameKey: duplicateKey(name), sortKey: key };
}

interface Claim {
  kind: 'file' | 'folder';
  id: string;
  name: string;
}

const holdersOf = prepared((db, folderId: string, nameKey: string) => {
  const among = (table: 'files' | 'folders') =>
    db
      .selectFrom(table)
      .select('id')
      .where(table === 'files' ? 'folderId' : 'parentId', '=', folderId)
      .where('nameKey', '=', nameKey)
      .where('deletedAt', 'is', null);
  return among('files').unionAll(among('folders'));
});

/** The claimed name, or the first of `name (2)`, `name (3)` that nothing else in the folder has. */
export async function freeName(db: Db, folderId: string, claim: Claim): Promise<string> {
  for (let count = 1; ; count += 1) {
    const name = count === 1 ? claim.name : withSuffix(claim.name, count, claim.kind);
    const taken = await holdersOf(db, folderId, duplicateKey(name));
    if (taken.every(({ id }) => id === claim.id)) return name;
  }
}
