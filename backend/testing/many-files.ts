import { randomUUID } from 'node:crypto';
import type { User } from '../../contract/model';
import type { Context } from '../context';
import type { FileRow } from '../db/schema';
import { write } from '../db/transactions';
import { labelColumns } from '../files/records';
import { touchFolder } from '../folders/create';

export interface BareFile {
  folderId: string;
  name: string;
  sizeBytes?: number;
  updatedAt?: number;
}

const rowsPerStatement = 1000;

/**
 * Fills folders far faster than uploads could. The files list, sync and are found like any other,
 * but have no content, and their names must be distinct within a folder.
 */
export function addBareFiles(
  context: Context,
  { id: userId, orgId }: Pick<User, 'id' | 'orgId'>,
  files: BareFile[],
): Promise<string[]> {
  return write(context, orgId, async (change) => {
    const { db, now } = change;
    const first = await change.log({ kind: 'access' });
    const last = first + files.length;
    const rows = files.map(
      ({ folderId, name, sizeBytes = 0, updatedAt = now }, index): FileRow => ({
        ...labelColumns(name, []),
        id: randomUUID(),
        orgId,
        folderId,
        sizeBytes,
        updatedAt,
        revision: first + index,
        mimeType: 'application/pdf',
        currentVersionId: randomUUID(),
        version: 1,
        createdBy: userId,
        updatedBy: userId,
        deletedAt: null,
        sourceName: null,
        sourceStamp: null,
      }),
    );
    for (let at = 0; at < rows.length; at += rowsPerStatement) {
      await db
        .insertInto('files')
        .values(rows.slice(at, at + rowsPerStatement))
        .execute();
    }
    const counts = new Map<string, number>();
    for (const { folderId } of files) counts.set(folderId, (counts.get(folderId) ?? 0) + 1);
    for (const [folderId, count] of counts) await touchFolder(change, folderId, count, last);
    // The log has no entries for these files, so it must not be replayed across them.
    const extent = { logPosition: last, logFloor: last };
    await db.updateTable('organisations').set(extent).where('id', '=', orgId).execute();
    return rows.map(({ id }) => id);
  });
}
