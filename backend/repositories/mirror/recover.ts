import { withSuffix } from '../../../contract/names';
import type { Db } from '../../db/schema';
import { asideMark, markOfAside, nameAtSource, sourceNameOf } from '../sources/names';
import type { Entry } from '../sources/source';
import type { Located } from './locate';

/**
 * A write that was cut between two renames has left an item aside. It gets its name back, or one
 * like it if that is taken, and is never removed. Call in the folder's turn.
 */
export async function recoverAsides(db: Db, { folder, source, path }: Located, entries: Entry[]) {
  const mirrored = await db
    .selectFrom('files')
    .select('sourceName')
    .where('folderId', '=', folder.id)
    .unionAll(db.selectFrom('folders').select('sourceName').where('parentId', '=', folder.id))
    .execute();
  const originals = new Map(
    mirrored.map(({ sourceName }) => [asideMark(sourceName!), sourceName!]),
  );
  const taken = new Set(entries.map(({ sourceName }) => sourceName));

  for (const { sourceName: aside, isFolder } of entries) {
    const mark = markOfAside(aside);
    if (!mark) continue;
    const original = originals.get(mark) ?? 'file';
    const shortened = [...nameAtSource(original)].slice(-50).join('');
    const other = withSuffix(
      shortened,
      `recovered ${aside.slice(-8)}`,
      isFolder ? 'folder' : 'file',
    );
    const name = originals.has(mark) && !taken.has(original) ? original : sourceNameOf(other);
    await source.move([...path, aside], [...path, name], isFolder);
    taken.add(name);
  }
}
