import { LRUCache } from 'lru-cache';
import { limits } from '../../../contract/protocol';
import type { Context } from '../../context';
import type { FileRow } from '../../db/schema';
import { days } from '../../durations';
import { perNode } from '../../per-node';
import { within } from '../../within';
import { inBackground } from '../node-state';
import { nothingThere, refused } from '../sources/failures';
import { markOfAside, readLeftover } from '../sources/names';
import type { Entry } from '../sources/source';
import { applyDifferences } from './apply';
import { differencesIn } from './differences';
import { locate, locateFile, type Located } from './locate';
import { recoverAsides } from './recover';
import { inTurn } from './turns';

const leftoversKeptFor = { deleted: days(limits.deletedDays + 1), upload: days(1) };

const stateOf = perNode(() => ({
  readings: new Map<string, { done: Promise<void>; next?: Promise<void> }>(),
  outlasted: new LRUCache<string, Promise<void>>({ max: 1000, ttl: 20_000 }),
  confirmedVersions: new LRUCache<string, true>({ max: 10_000, ttl: 5000 }),
}));

/** Removes our own old leftovers, and gives the entries that belong in the mirror. */
function sift(context: Context, { source, path }: Located, entries: Entry[]): Entry[] {
  return entries.filter(({ sourceName, isFolder }) => {
    const leftover = readLeftover(sourceName);
    if (leftover && context.now() - leftover.since > leftoversKeptFor[leftover.kind]) {
      void inBackground(context, source.remove([...path, sourceName], isFolder));
    }
    return !leftover && !(isFolder && path.length >= limits.folderDepth);
  });
}

const hasAside = (entries: Entry[]) => entries.some(({ sourceName }) => markOfAside(sourceName));

/** Reads afresh, since a write may have come between the first listing and this turn. */
async function readInTurn(context: Context, folderId: string) {
  const place = await locate(context, folderId);
  let listed = await place.source.list(place.path);
  if (listed && hasAside(listed)) {
    await recoverAsides(context.db, place, listed);
    listed = await place.source.list(place.path);
  }
  const found =
    listed && (await differencesIn(context.db, place.folder, sift(context, place, listed)));
  if (found) await applyDifferences(context, place, found);
  return listed;
}

async function read(context: Context, folderId: string, mayHaveMoved = true): Promise<void> {
  // Most readings find nothing new, and so need no turn and write nothing.
  const place = await locate(context, folderId);
  let listed = await place.source.list(place.path);
  const found =
    listed && (await differencesIn(context.db, place.folder, sift(context, place, listed)));
  if (listed && found) {
    const isSettled = !hasAside(listed);
    await inTurn(context, folderId, async (turn) => {
      if (isSettled && turn === place.folder.sourceTurn + 1)
        await applyDifferences(context, place, found);
      else listed = await readInTurn(context, folderId);
    });
  }
  if (listed) return;

  // Only its parent's listing may say that a folder is gone.
  const { parentId } = place.folder;
  if (parentId === null) throw nothingThere();
  if (!mayHaveMoved) throw refused('it lists the folder but does not open it');
  await refreshFolder(context, parentId);
  return read(context, folderId, false);
}

/**
 * Makes a folder's mirror match its source. If the source does not give a whole listing, this
 * throws and the mirror stays as it was.
 */
export function refreshFolder(context: Context, folderId: string): Promise<void> {
  const { readings } = stateOf(context);
  const running = readings.get(folderId);
  if (running) {
    // It began before this call, so it may have missed what the caller has just changed.
    const again = () => refreshFolder(context, folderId);
    return (running.next ??= inBackground(context, running.done.then(again, again)));
  }
  const done = read(context, folderId).finally(() => readings.delete(folderId));
  readings.set(folderId, { done });
  return inBackground(context, done);
}

/**
 * As `refreshFolder`, but gives false after `waitMs`. The reading goes on, and its result is kept
 * for the caller's next try, so that a folder is confirmed however slow it is.
 */
export async function refreshWithin(context: Context, folderId: string, waitMs: number) {
  const { outlasted } = stateOf(context);
  const reading = outlasted.get(folderId) ?? refreshFolder(context, folderId);
  const ended = await within(waitMs, Promise.allSettled([reading]));
  if (!ended) {
    outlasted.set(folderId, reading);
    return false;
  }
  outlasted.delete(folderId);
  await reading;
  return true;
}

/**
 * Whether the source has the file as the row describes it. If not, the mirror is brought up to
 * date. `recently` accepts an answer from the last few seconds.
 */
export async function isCurrent(context: Context, file: FileRow, recently = false) {
  if (file.sourceName === null) return true;
  const { confirmedVersions } = stateOf(context);
  if (recently && confirmedVersions.has(file.currentVersionId)) return true;
  const { source, path } = await locateFile(context, file);
  if ((await source.stat(path))?.stamp === file.sourceStamp) {
    confirmedVersions.set(file.currentVersionId, true);
    return true;
  }
  confirmedVersions.delete(file.currentVersionId);
  await refreshFolder(context, file.folderId);
  return false;
}
