import { Mutex } from 'async-mutex';
import { SatchelError } from '../../../contract/errors';
import type { FileView } from '../../../contract/model';
import type { ContentCalls } from '../../api/content-calls';
import type { Catalog } from '../catalog/catalog';
import type { Lookup } from '../catalog/lookup';
import type { Sync } from '../catalog/sync';
import type { Platform } from '../ports';
import type { SealedStore } from '../sealing/store';
import { batched, ignoreFailure, lazily } from '../tasks';
import type { Item, OfflineFiles } from '../types';
import { createBadges } from './badges';
import type { Choices } from './choices';
import { openCopies, type Copies } from './copies';
import { createDownloader } from './downloader';
import { fetchCopies } from './fetch-copies';
import type { Freshness } from './freshness';
import { createMeter } from './meter';
import { differences, dueForAnotherTry, wantedFiles } from './reconcile';

const announceEveryMs = 200;

interface Needs {
  platform: Pick<Platform, 'crypto' | 'surroundings' | 'shelf'>;
  store: SealedStore;
  catalog: Catalog;
  lookup: Lookup;
  choices: Choices;
  sync: Sync;
  freshness: Freshness;
  calls: ContentCalls;
  lifetime: AbortSignal;
  now(): number;
  mayKeep(file: FileView): boolean;
  /** Throws why nothing may be kept on this device, if that is so. */
  assertMayKeepAny(): void;
  makeRoom(): Promise<boolean>;
  onChange(): void;
  onKept(): void;
}

/** Keeps a copy of each chosen file, and of no other. */
export function createOffline(needs: Needs) {
  const { platform, catalog, lookup, choices, sync, freshness, lifetime } = needs;
  const turns = new Mutex();
  let held: { copies: Copies['copies']; wanted: Map<string, FileView> } | null = null;

  /** A folder is not done while it has files that `held` has yet to take into account. */
  let reconciledShards = new Set<string>();
  const shardsUnder = (folderIds: string[]) =>
    [...lookup.tree(folderIds)].flatMap((id) => catalog.folders.get(id)?.shards ?? []);

  const announce = batched(needs.onChange, announceEveryMs, lifetime);
  function changed() {
    badges.forget();
    announce();
    noteFilledSoon();
  }

  const noteFilledSoon = batched(noteFilled, announceEveryMs, lifetime);
  function noteFilled() {
    const unfilled = choices.pinned('folder').filter((id) => !choices.wasFilled(id));
    if (unfilled.length === 0 || downloader.progress().filesLeft > 0) return;
    // One file that cannot be had must not leave its folder for any later Cancel to give up.
    const filled = unfilled.filter((id) =>
      ['available', 'failed'].includes(badges.stateOf({ kind: 'folder', id }).state),
    );
    if (filled.length > 0) choices.markFilled(filled).catch(ignoreFailure);
  }

  // Read when first needed, so that the first screen does not wait for it.
  const copies = lazily(async () => {
    const opened = await openCopies(needs.store);
    await opened.removeOrphans().catch(ignoreFailure);
    return opened;
  });

  const meter = createMeter(() => platform.surroundings.elapsed(), changed);
  const stillWanted = (file: FileView) =>
    held?.wanted.get(file.id)?.currentVersionId === file.currentVersionId;
  const downloader = createDownloader({
    surroundings: platform.surroundings,
    meter,
    lifetime,
    preferences: choices.preferences,
    makeRoom: needs.makeRoom,
    onChange: changed,
    onBehindIndex: batched(
      () => void sync.current().catch(ignoreFailure),
      announceEveryMs,
      lifetime,
    ),
    fetch: async (files, onOutcome, signal) =>
      fetchCopies(
        {
          copies: await copies(),
          crypto: platform.crypto,
          calls: needs.calls,
          meter,
          now: needs.now,
          stillWanted,
          goesAlone: ({ id }) => downloader.waiting.get(id)?.alone ?? false,
          onOutcome,
        },
        files,
        signal,
      ),
  });
  const badges = createBadges({
    lookup,
    freshness,
    downloader,
    meter,
    isPinned: choices.has,
    pinnedFolders: () => choices.pinned('folder'),
    incompleteIn: (id) =>
      sync.incompleteIn(id) ||
      [...lookup.tree([id])].some((each) => catalog.folders.get(each)?.folder.unread) ||
      shardsUnder([id]).some((name) => !reconciledShards.has(name)),
    held: () => held,
  });

  function chooseSingly(chosen: FileView[]) {
    for (const file of chosen) catalog.setFile(file.id, file, true);
    choices.change(
      chosen.map(({ id }) => ({ kind: 'file', id })),
      true,
    );
  }

  /** A choice was lost with a damaged page, so each copy that nothing explains counts as chosen. */
  async function chooseAgain(stored: Copies) {
    await catalog.loadAll();
    const explained = wantedFiles(needs);
    chooseSingly(
      [...stored.copies].flatMap(([id, { folderId }]) =>
        explained.has(id) ? [] : (lookup.loadedFile(id, folderId) ?? []),
      ),
    );
    await catalog.save().then(choices.save).catch(ignoreFailure);
  }

  /** `released` are files that the user just gave up, which go even while the index has gaps. */
  const reconcile = (released?: ReadonlyMap<string, unknown>) =>
    turns.runExclusive(async () => {
      const loadChosen = () => catalog.loadAll(lookup.tree(choices.pinned('folder')));
      // The index goes first, since a search waits for it and not for the larger record of copies.
      await loadChosen();
      const stored = await copies();
      if (choices.damaged && !held) await chooseAgain(stored);
      let generation;
      do {
        generation = catalog.generation();
        await loadChosen();
      } while (generation !== catalog.generation());
      const wanted = wantedFiles(needs);
      const whole = sync.whole();
      const { toFetch, superseded, toRemove } = differences(
        needs,
        stored,
        wanted,
        (id) => whole || released?.has(id) === true,
      );
      held = { copies: stored.copies, wanted };
      reconciledShards = new Set(shardsUnder(choices.pinned('folder')));
      const tidied = Promise.all([stored.amend(superseded), stored.remove(toRemove)]);
      downloader.want(toFetch);
      await tidied;
    });

  async function release(items: Item[], instead: FileView[] = []) {
    if (!held) await reconcile();
    const before = held?.wanted;
    chooseSingly(instead);
    choices.change(items, false);
    await reconcile(before);
    downloader.roomFreed();
    await catalog.save();
    await choices.save();
  }

  const allPins = () =>
    (['file', 'folder'] as const).flatMap((kind) =>
      choices.pinned(kind).map((id) => ({ kind, id })),
    );

  async function prefer(preference: 'paused' | 'wifiOnly', on: boolean) {
    const saved = choices.prefer(preference, on);
    downloader.reconsider();
    await saved;
  }

  const files: OfflineFiles = {
    stateOf: badges.stateOf,
    staleAt: badges.staleAt,
    staleWarning: badges.staleWarning,
    progress: downloader.progress,
    wifiOnly: () => choices.preferences().wifiOnly,
    setWifiOnly: (enabled) => prefer('wifiOnly', enabled),
    pause: () => void prefer('paused', true).catch(ignoreFailure),
    resume() {
      prefer('paused', false).catch(ignoreFailure);
      downloader.retry();
      sync.fill().catch(ignoreFailure);
    },
    release: (item) => release([item]),

    async keep(item) {
      needs.assertMayKeepAny();
      const file = item.kind === 'file' ? await lookup.file(item.id) : undefined;
      if (file && !needs.mayKeep(file))
        throw new SatchelError('forbidden', 'This file may not be kept offline.');
      if (file && !catalog.files.has(file.id)) {
        catalog.setFile(file.id, file, true);
        await catalog.save();
      }
      await choices.pin(item);
      sync.wake(item.id);
      platform.shelf.persist().catch(ignoreFailure);
      await reconcile();
      downloader.roomFreed();
      sync.fill().then(needs.onKept).catch(ignoreFailure);
    },

    async cancel() {
      await reconcile();
      const { copies: finished, wanted } = held!;
      const unfinished = allPins().filter((item) =>
        item.kind === 'file'
          ? wanted.has(item.id) && !finished.has(item.id)
          : !choices.wasFilled(item.id) &&
            !['available', 'stale'].includes(badges.stateOf(item).state),
      );
      // What a cancelled folder already has stays, as files chosen one by one.
      const tree = lookup.tree(
        unfinished.filter(({ kind }) => kind === 'folder').map(({ id }) => id),
      );
      await release(
        unfinished,
        [...wanted.values()].filter((file) => tree.has(file.folderId) && finished.has(file.id)),
      );
      downloader.dismissFailures();
      // Only updates to what was kept before can be left, and those wait.
      await prefer('paused', downloader.progress().filesLeft > 0);
    },

    async chosen() {
      return {
        files: choices
          .pinned('file')
          .flatMap((id) => lookup.looseFiles().get(id) ?? [])
          .filter(needs.mayKeep),
        folders: choices.pinned('folder').flatMap((id) => lookup.knownFolders().get(id) ?? []),
      };
    },
  };

  return {
    files,
    copies,
    downloader,
    reconcile,
    changed,
    /** The change log says nothing of a preview that can be made at last. */
    async askAgainIfDue() {
      if (held && [...held.copies.values()].some(dueForAnotherTry(needs))) await reconcile();
    },
    releaseAll: async () => (choices.any() ? release(allPins()) : undefined),
    /** A damaged copy is dropped, which queues it again. */
    async discard(id: string) {
      await (await copies()).remove([id]);
      await reconcile();
    },
  };
}
