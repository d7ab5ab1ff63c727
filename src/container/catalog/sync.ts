import { Mutex } from 'async-mutex';
import { hasCode } from '../../../contract/errors';
import type { Policy } from '../../../contract/model';
import { limits } from '../../../contract/protocol';
import type { Changes } from '../../../contract/sync';
import type { FileCalls } from '../../api/file-calls';
import { coalesced, ignoreFailure, retried } from '../tasks';
import type { Item } from '../types';
import type { Catalog } from './catalog';
import { createGathering, type Gathering } from './gather';
import type { Lookup } from './lookup';
import type { Outbox } from './outbox';

const visitedFoldersKept = 500;
const openedFilesKept = 2000;

export interface SyncOutcome {
  folderIds: string[];
  overview: boolean;
  /** False if the backend only confirmed what was held. */
  changed: boolean;
}

interface Needs {
  catalog: Catalog;
  lookup: Lookup;
  outbox: Pick<Outbox, 'send'>;
  calls: Pick<FileCalls, 'changes' | 'sync' | 'overview'>;
  lifetime: AbortSignal;
  now(): number;
  pinned(kind: Item['kind']): string[];
  onPolicy(policy: Policy): Promise<void>;
  onApplied(outcome: SyncOutcome): Promise<void>;
}

export type Sync = ReturnType<typeof createSync>;

/** Keeps the index current. It alone changes what the index already holds. */
export function createSync({
  catalog,
  lookup,
  outbox,
  calls,
  lifetime,
  now,
  pinned,
  onPolicy,
  onApplied,
}: Needs) {
  const turns = new Mutex();
  /** Choices that the backend no longer shows. They wake if it does again, as after an undo. */
  const dormant = new Set<string>();

  const offlineTree = () => lookup.tree(pinned('folder'));
  const missingFrom = (ids: Iterable<string>) =>
    [...ids].filter((id) => !catalog.folders.get(id)?.complete && !dormant.has(id));
  const missingFiles = () =>
    pinned('file').filter((id) => !catalog.files.has(id) && !dormant.has(id));

  function concerned(
    changes: Changes,
    listed: string[],
    held: ReadonlyMap<string, { unchecked: boolean }>,
    chosen: string[],
  ) {
    const named = new Set(listed);
    const ids = new Set([...held.keys(), ...chosen.filter((id) => dormant.has(id))]);
    return [...ids].filter((id) => changes.everything || named.has(id) || held.get(id)?.unchecked);
  }

  /** A tree that was whole stays whole: its new folders arrive in the same step as the rest. */
  async function keepTreesWhole(gathering: Gathering) {
    const wholeRoots = pinned('folder').filter((id) => missingFrom(lookup.tree([id])).length === 0);
    const subfoldersOf = (id: string) =>
      gathering.folders.has(id)
        ? gathering.folders.get(id)?.folders
        : catalog.folders.get(id)?.subfolders;
    for (;;) {
      const tree = lookup.tree(wholeRoots, subfoldersOf);
      const unheld = [...tree].filter(
        (id) =>
          !gathering.folders.has(id) && !catalog.folders.get(id)?.complete && !dormant.has(id),
      );
      const cutShort = [...gathering.folders].flatMap(([id, delta]) =>
        delta?.more && (tree.has(id) || catalog.folders.get(id)?.complete) ? [id] : [],
      );
      if (unheld.length + cutShort.length === 0) return;
      await gathering.ask([...cutShort, ...unheld]);
    }
  }

  function apply(gathering: Gathering): string[] {
    for (const [id, answer] of [...gathering.folders, ...gathering.files]) {
      if (answer) dormant.delete(id);
      else dormant.add(id);
    }
    // Whatever is listed is not gone, even if it once was.
    for (const delta of gathering.folders.values()) {
      for (const { id } of delta?.folders ?? [])
        if (gathering.folders.get(id) !== null) dormant.delete(id);
    }
    return gathering.apply();
  }

  function forgetOldVisits() {
    const oldest = (
      held: ReadonlyMap<string, { heldAt: number }>,
      needed: () => Set<string>,
      most: number,
    ) => {
      if (held.size <= most) return [];
      const spared = needed();
      return [...held]
        .filter(([id]) => !spared.has(id))
        .sort(([, a], [, b]) => b.heldAt - a.heldAt)
        .slice(most)
        .map(([id]) => id);
    };
    oldest(catalog.folders, offlineTree, visitedFoldersKept).forEach(catalog.dropFolder);
    oldest(catalog.files, () => new Set(pinned('file')), openedFilesKept).forEach((id) =>
      catalog.setFile(id, undefined),
    );
  }

  async function publish(outcome: SyncOutcome) {
    // With a full disk the index still changes in memory, so a revocation takes effect.
    await catalog.save().catch(ignoreFailure);
    await onApplied(outcome);
  }

  async function catchUp() {
    const sent = await outbox.send();
    const changes = await calls.changes(catalog.head().cursor);
    const confirmedAt = now();
    await onPolicy(changes.policy);

    // A file that is held by itself carries the name of its folder.
    const touched = new Set(changes.folderIds);
    const fileIds = [...catalog.files]
      .flatMap(([id, { view }]) => (touched.has(view.folderId) ? [id] : []))
      .concat(changes.fileIds);
    const gathering = createGathering(catalog, calls);
    const overviewChanged = changes.overview || changes.everything || sent.any;
    const [overview] = await Promise.all([
      overviewChanged ? calls.overview() : null,
      gathering.ask(
        concerned(changes, changes.folderIds, catalog.folders, pinned('folder')),
        concerned(changes, fileIds, catalog.files, pinned('file')),
      ),
    ]);
    if (gathering.folders.size > 0) await keepTreesWhole(gathering);
    await gathering.prepare();

    const folderIds = apply(gathering);
    if (overview) catalog.setOverview(overview);
    sent.forget();
    forgetOldVisits();
    const head = catalog.head();
    catalog.setHead({
      ...head,
      cursor: changes.cursor,
      confirmedAt,
      confirmedBefore: head.confirmedAt,
    });
    await publish({
      folderIds,
      overview: overviewChanged,
      changed: overviewChanged || folderIds.length + gathering.files.size > 0,
    });
  }

  /** One request's worth of what is chosen or half fetched, stored as it comes. */
  async function fillSome(): Promise<boolean> {
    const folderIds = missingFrom(new Set([...catalog.folders.keys(), ...offlineTree()])).slice(
      0,
      limits.idsPerRequest,
    );
    const fileIds = missingFiles().slice(0, limits.idsPerRequest);
    if (folderIds.length + fileIds.length === 0) return false;
    const gathering = createGathering(catalog, calls);
    await gathering.ask(folderIds, fileIds);
    await gathering.prepare();
    await publish({ folderIds: apply(gathering), overview: false, changed: true });
    return true;
  }

  const isServersFault = (error: unknown) => hasCode(error, 'internal', 'server_busy');
  /** The server's own failure is followed by no push and no change of network. */
  const tryAgain = retried(() => current().then(fill), isServersFault, lifetime);
  const inTurn = <Result>(step: () => Promise<Result>) =>
    turns.runExclusive(step).catch((error: unknown) => {
      if (isServersFault(error)) tryAgain();
      throw error;
    });

  const current: () => Promise<void> = coalesced(() => inTurn(catchUp));
  const fill: () => Promise<void> = coalesced(async () => {
    while (await inTurn(fillSome));
  });

  return {
    /** Brings what is held up to date. */
    current,
    /** Fetches what is missing, and gives way to `current` between requests. */
    fill,
    /** Whether the index has everything that the user chose, so that absence means gone. */
    whole: () => missingFrom(offlineTree()).length + missingFiles().length === 0,
    incompleteIn: (id: string) => missingFrom(lookup.tree([id])).length > 0,
    wake: (id: string) => [id, ...lookup.tree([id])].forEach((each) => dormant.delete(each)),
  };
}
