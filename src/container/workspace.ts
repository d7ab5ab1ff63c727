import type { Action } from '../../contract/actions';
import type { FileView, Policy } from '../../contract/model';
import type { Send } from '../api/client';
import { adminCalls } from '../api/admin-calls';
import { collaborationCalls } from '../api/collaboration-calls';
import { contentCalls } from '../api/content-calls';
import { editingCalls } from '../api/editing-calls';
import { fileCalls } from '../api/file-calls';
import { uploadCalls } from '../api/upload-calls';
import type { Clock } from './access/clock';
import type { Opening } from './access/opening';
import { createBrowsing } from './browsing';
import { openCatalog } from './catalog/catalog';
import { createLookup } from './catalog/lookup';
import { createOutbox } from './catalog/outbox';
import { createSmartViews } from './catalog/smart-views';
import { createSync, type SyncOutcome } from './catalog/sync';
import { createChange } from './changes';
import { createCollaboration } from './collaboration';
import { watchDeadlines } from './deadlines';
import { createEditing } from './editing/editing';
import { openChoices } from './offline/choices';
import { createFreshness } from './offline/freshness';
import { createOffline } from './offline/offline-files';
import type { Area, Bytes, Platform } from './ports';
import { cacheLimitBytes, openCache } from './reading/cache';
import { createExtraction } from './reading/extraction';
import { createReader } from './reading/reader';
import { createRights } from './rights';
import { whileOpen } from './sealing/fence';
import { createStore } from './sealing/store';
import { openSettings } from './settings';
import { createSources, hasSource } from './sources';
import { batched, ignoreFailure, lazily, pause } from './tasks';
import type { Container, Workspace } from './types';
import { openUploads } from './uploads/queue';

/** Lets the first screen draw before the index is read in full. */
const firstScreenMs = 150;
const openedDelayMs = 700;

interface Needs {
  platform: Platform;
  lasting: Opening['lasting'];
  heardPolicy: Policy | undefined;
  key: Bytes;
  send: Send;
  clock: Clock;
  events: Container['events'];
  lifetime: AbortSignal;
  online(): boolean;
  passcodeSet(): boolean;
  onPolicy(policy: Policy): void;
}

export interface OpenWorkspace extends Workspace {
  /** Starts its background work. */
  begin(): void;
  /** Removes what may no longer be kept. */
  review(): Promise<void>;
  /** Settles when the transfers now under way have ended. */
  idle(): Promise<void>;
}

/** Joins the parts that exist only while the container is open. All end with `lifetime`. */
export async function openWorkspace({
  platform,
  key,
  send,
  clock,
  events,
  lifetime,
  ...needs
}: Needs): Promise<OpenWorkspace> {
  const storeOf = (area: Area) => createStore(platform.shelf, area, platform.crypto, key);
  const calls = { ...fileCalls(send), ...contentCalls(send), ...editingCalls(send) };
  const { now } = clock;

  const [catalog, choices, settings, queue] = await Promise.all([
    openCatalog(storeOf('index'), now),
    openChoices(storeOf('choices')),
    openSettings(storeOf('settings')),
    openUploads({
      platform,
      store: createStore(needs.lasting.shelf, 'uploads', platform.crypto, key),
      finish: needs.lasting.finish,
      calls: uploadCalls(send),
      lifetime,
      maxUploadMb: (): number => policy().maxUploadMb,
      onUploaded: (): Promise<void> => sync.current(),
      versionOf: async (fileId) => (await calls.file(fileId)).version,
      onRefused: refuse,
      onChange: () => events.emit('uploads'),
    }),
  ]);
  if (!catalog.ready()) {
    const [first, overview] = await Promise.all([calls.policy(), calls.overview()]);
    catalog.setHead({ cursor: 0, policy: first, confirmedAt: now(), confirmedBefore: 0 });
    catalog.setOverview(overview);
    await catalog.save().catch(ignoreFailure);
  } else if (needs.heardPolicy) {
    catalog.setHead({ ...catalog.head(), policy: needs.heardPolicy });
    await catalog.save().catch(ignoreFailure);
  }

  const policy = (): Policy => catalog.head().policy;
  const keyIsGuarded = () => platform.name !== 'web' || needs.passcodeSet();
  const rights = createRights({ policy, now, keyIsGuarded });
  const { mayKeep, mayView } = rights;
  const lookup = createLookup(catalog);
  const outbox = createOutbox(catalog, calls);
  const smartViews = createSmartViews(catalog, outbox, mayView);
  const freshness = createFreshness(catalog.head, clock, (file) => hasSource(catalog, file));
  const cache = lazily(() => openCache(storeOf('cache'), now));
  const sync = createSync({
    catalog,
    lookup,
    outbox,
    calls,
    lifetime,
    now,
    pinned: choices.pinned,
    onPolicy: adoptPolicy,
    onApplied,
  });
  const offline = createOffline({
    ...rights,
    platform,
    store: storeOf('offline'),
    catalog,
    lookup,
    choices,
    sync,
    freshness,
    calls,
    lifetime,
    now,
    makeRoom: async () => !(await cache()).isEmpty() && clearCache().then(() => true),
    onChange: () => events.emit('offline'),
    onKept: (): void => sources.checkUnread(),
  });
  const sources = createSources({
    catalog,
    lookup,
    calls,
    lifetime,
    now,
    copies: offline.copies,
    pinned: choices.pinned,
    sync: sync.current,
    elapsed: () => platform.surroundings.elapsed(),
    onRenewed: offline.changed,
  });
  const change = createChange(sync.current, refuse);
  const browsing = createBrowsing({
    catalog,
    lookup,
    outbox,
    sync,
    rights,
    calls,
    events,
    online: needs.online,
    syncAll,
    change,
  });
  // Later, so that the lists behind the Viewer do not redraw ahead of its first page.
  const announceOpened = batched(
    () => {
      events.emit('overview');
      catalog.save().catch(ignoreFailure);
      sync.current().catch(ignoreFailure);
    },
    openedDelayMs,
    lifetime,
  );
  const reader = createReader({
    calls,
    cache,
    freshness,
    lifetime,
    mayKeep,
    copies: offline.copies,
    discardCopy: offline.discard,
    extract: createExtraction(platform),
    online: needs.online,
    file: browsing.file,
    visibleFile: (id) => [lookup.looseFiles().get(id)].find((file) => file && mayView(file)),
    askBackend: calls.file,
    askVersion: calls.version,
    hasSource: (file) => hasSource(catalog, file),
    checkSource: (id) => sources.checkItem({ kind: 'file', id }),
    sync: sync.current,
    onOpened(file: FileView) {
      outbox.opened(file, now());
      announceOpened();
      if (catalog.files.has(file.id)) return;
      // Stored at once: after a lock or a kill, cached bytes open only through this entry.
      catalog.setFile(file.id, file, true);
      catalog.save().catch(ignoreFailure);
    },
  });

  function refuse(id: string, action: Action) {
    rights.refuse(id, action);
    events.emit('policy');
  }

  async function clearCache() {
    await (await cache()).retain(() => false);
  }

  async function review() {
    if (!policy().allowOffline || !keyIsGuarded()) await offline.releaseAll().catch(ignoreFailure);
    await offline.reconcile();
    const cached = await cache();
    await catalog.loadAll(cached.folderIds());
    await cached.retain(({ fileId, versionId, folderId }) => {
      const file = lookup.loadedFile(fileId, folderId);
      return file?.currentVersionId === versionId && mayKeep(file);
    });
  }

  const firstReview = lazily(review);

  async function adoptPolicy(next: Policy) {
    if (JSON.stringify(next) === JSON.stringify(policy())) return;
    catalog.setHead({ ...catalog.head(), policy: next });
    rights.forgetRefusals();
    events.emit('policy');
    offline.changed();
    await catalog.save().catch(ignoreFailure);
    await review().finally(() => needs.onPolicy(next));
  }

  async function onApplied({ changed, folderIds, overview: overviewChanged }: SyncOutcome) {
    if (changed) {
      rights.forgetRefusals();
      events.emit('index', folderIds);
    }
    if (overviewChanged) events.emit('overview');
    await (changed ? review() : firstReview().then(offline.askAgainIfDue));
    offline.downloader.networkReturned();
    queue.run();
  }

  async function syncAll() {
    await sync.current();
    await sync.fill();
    sources.checkChosenIfDue();
  }

  function onShareExpiry() {
    smartViews.forget();
    events.emit('overview');
    events.emit('index', []);
    review().catch(ignoreFailure);
  }

  return {
    ...browsing,
    folder: whileOpen(lifetime, browsing.folder),
    file: whileOpen(lifetime, browsing.file),
    search: whileOpen(lifetime, browsing.search),
    open: whileOpen(lifetime, reader.open),
    openVersion: whileOpen(lifetime, reader.openVersion),
    thumbnail: reader.thumbnail,
    policy,
    now,
    overview: smartViews.overview,
    settings,
    clearCache: () => clearCache().then(offline.downloader.roomFreed),
    review,
    user: () => catalog.overview().user,
    actions: rights.actions,
    sync: syncAll,
    checkSource: sources.checkItem,
    checkOfflineSources: sources.checkChosen,
    offline: offline.files,
    uploads: queue.uploads,
    administration: adminCalls(send),
    collaboration: createCollaboration({
      calls: collaborationCalls(send),
      crypto: platform.crypto,
      change,
      sync: sync.current,
    }),
    editing: createEditing({
      calls,
      store: storeOf('uploads'),
      crypto: platform.crypto,
      change,
      now,
      nameOf: async (id) => (await browsing.file(id)).name,
      onDrafts: () => events.emit('uploads'),
    }),
    idle: () =>
      sources
        .idle()
        .then(async () => void (await Promise.all([offline.downloader.idle(), queue.idle()]))),

    async storageUse() {
      const [copies, cached, persistent] = await Promise.all([
        offline.copies(),
        cache(),
        platform.shelf.persist(),
      ]);
      return {
        offlineBytes: copies.bytes(),
        cacheBytes: cached.bytes(),
        cacheLimitBytes,
        uploadBytes: queue.bytes(),
        persistent,
      };
    },

    begin() {
      const stop = platform.surroundings.onConnection((connection) => {
        offline.downloader.reconsider(connection);
        queue.networkReturned();
      });
      lifetime.addEventListener('abort', stop);
      const { staleWarning } = offline.files;
      watchDeadlines({
        lookup,
        freshness,
        staleWarning,
        lifetime,
        now,
        onShareExpiry,
        onStaleness: offline.changed,
      });
      queue.run();
      syncAll().catch(ignoreFailure);
      pause(firstScreenMs, lifetime)
        .then(firstReview)
        .then(catalog.removeOrphans)
        .catch(ignoreFailure);
    },
  };
}
