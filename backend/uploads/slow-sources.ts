import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Db, UploadRow } from '../db/schema';
import type { Caller } from '../http/api';
import { perNode } from '../per-node';
import { busy } from '../repositories/mirror/turns';
import { within } from '../within';
import type { Destination } from './destination';
import { settleUpload } from './lifecycle';

/** A device sends one upload at a time, so its others must not wait long behind this one. */
const holdMs = { device: 5000, script: 50_000 };

const settlingOf = perNode(() => new LRUCache<string, Promise<string | null>>({ max: 10_000 }));

const sourceIn = (table: 'files' | 'folders') =>
  prepared((db, id: string) => db.selectFrom(table).select('sourceName').where('id', '=', id));
const [sourceOfFile, sourceOfFolder] = [sourceIn('files'), sourceIn('folders')];

export async function goesToSource(db: Db, destination: Destination): Promise<boolean> {
  const [row] = await ('fileId' in destination
    ? sourceOfFile(db, destination.fileId)
    : sourceOfFolder(db, destination.folderId));
  return typeof row?.sourceName === 'string';
}

/**
 * As `settleUpload`. Passing the bytes on to a source can outlast a request: that one is answered
 * with `repository_busy`, and the next gets the outcome.
 */
export async function settleInTime(context: Context, caller: Caller, upload: UploadRow) {
  const isDue = upload.fileId === null && upload.receivedBytes === upload.sizeBytes;
  if (!isDue || !(await goesToSource(context.db, JSON.parse(upload.destination))))
    return settleUpload(context, caller, upload);
  const settling = settlingOf(context);
  const outcome = settling.get(upload.id) ?? settleUpload(context, caller, upload);
  settling.set(upload.id, outcome);
  const waitMs = holdMs[caller.device.platform === 'script' ? 'script' : 'device'];
  if (!(await within(waitMs, Promise.allSettled([outcome])))) throw busy();
  settling.delete(upload.id);
  return outcome;
}
