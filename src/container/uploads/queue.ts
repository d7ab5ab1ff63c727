import { Mutex } from 'async-mutex';
import { SatchelError, codeOf, type ErrorCode } from '../../../contract/errors';
import { cleanName } from '../../../contract/names';
import { bytesPerMb } from '../../../contract/protocol';
import { sourceFailures, sourceOutages } from '../../../contract/source-failures';
import type { UploadCalls } from '../../api/upload-calls';
import { isDraft } from '../editing/drafts';
import { newUuid } from '../ids';
import type { ChosenFile, Platform, Shelf } from '../ports';
import { blobSegments, chunksOf, sourceOver } from '../sealing/blob-reader';
import { sealStream } from '../sealing/blob-writer';
import { assertOpen } from '../sealing/fence';
import { openJournal } from '../sealing/journal';
import { isBlob, type SealedStore } from '../sealing/store';
import { batched, coalesced, ignoreFailure } from '../tasks';
import type { PendingUpload, Uploads } from '../types';
import { firstOfItsFile, metadataOf, ownVersions } from './replacements';
import { createSender } from './send';

const retryDelaysMs = [5000, 30_000, 120_000];
const passing: ErrorCode[] = [
  'unreachable',
  'internal',
  'server_busy',
  'server_storage_full',
  'version_conflict',
  'too_many_attempts',
  'device_noncompliant',
  'session_ended',
  ...sourceOutages,
];
/** Another folder may take the file. */
const causedByFolder: (ErrorCode | null)[] = ['forbidden', ...sourceFailures];
const sourceBusyMs = 1000;

interface Queued extends Omit<PendingUpload, 'sentBytes' | 'state' | 'inConflict' | 'needsFolder'> {
  blob: string;
  /** The backend's key for it, if not `id`: that stays bound to its first folder. */
  uploadId?: string;
  url: string | null;
  failed: boolean;
}

type Sendable = Queued & { folderId: string };
const isSendable = (upload: Queued): upload is Sendable =>
  !upload.failed && upload.folderId !== null;

interface Needs {
  platform: Pick<Platform, 'crypto' | 'surroundings'>;
  store: SealedStore;
  calls: UploadCalls;
  lifetime: AbortSignal;
  /** Lets `work` end even if the container locks meanwhile. */
  finish<Result>(work: Promise<Result>): Promise<Result>;
  maxUploadMb(): number;
  /** Resolves once the index shows the new file. */
  onUploaded(): Promise<void>;
  versionOf(fileId: string): Promise<number>;
  onRefused(id: string, action: 'upload' | 'edit'): void;
  onChange(): void;
}

/** Unsaved edits included. Needs no key, so a locked or blocked app can warn too. */
export const countQueued = async (shelf: Shelf) =>
  (await shelf.names('uploads')).filter((name) => isBlob(name) || isDraft(name)).length;

/** Files on their way to the backend. Each is sealed before it is queued, and survives a restart. */
export async function openUploads(needs: Needs) {
  const { platform, store, calls, lifetime } = needs;
  const { surroundings } = platform;
  const names = await store.names();
  const journal = await openJournal<{ queue: Queued }>(store, 'queue', names);
  const queue = journal.table('queue');
  await store.removeOrphans(names, new Set([...queue.values()].map(({ blob }) => blob)));

  const send = createSender(calls, () => surroundings.elapsed());
  const announce = batched(needs.onChange, 100, lifetime);
  const notBefore = new Map<string, number>();
  const sentBytes = new Map<string, number>();
  const finished = new Map<string, Queued>();
  const versions = ownVersions();
  const sealing = new Mutex();
  let active: { id: string; stop: AbortController } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let underWay: Promise<void> = Promise.resolve();

  async function amend(id: string, change: Partial<Queued>) {
    const upload = queue.get(id);
    if (upload) journal.set('queue', id, { ...upload, ...change });
    announce();
    await journal.save().catch(ignoreFailure);
  }

  async function drop({ id, blob }: Queued) {
    journal.set('queue', id, undefined);
    announce();
    await journal.save().catch(ignoreFailure);
    await store.remove([blob]);
    // A full disk takes the record only now.
    await journal.save().catch(ignoreFailure);
  }

  /** tus answers a misplaced chunk with the same code, and that is worth another try. */
  const metConflict = async ({ replaces }: Queued, code: ErrorCode) =>
    code === 'version_conflict' &&
    replaces !== undefined &&
    !replaces.onConflict &&
    (await needs.versionOf(replaces.fileId).catch(() => replaces.baseVersion)) !==
      replaces.baseVersion;

  async function attempt(upload: Sendable) {
    const { id, uploadId = id, blob, folderId, name, sizeBytes, url, replaces } = upload;
    const { signal } = (active = { id, stop: new AbortController() }).stop;
    const sentBefore = sentBytes.get(id) ?? 0;
    announce();
    try {
      await send(
        {
          source: sourceOver(
            sizeBytes,
            blobSegments(store, blob, `upload/${id}`, sizeBytes),
            lifetime,
          ),
          metadata: { ...(replaces ? metadataOf(replaces) : { folderId, name }), uploadId },
          url,
          onCreated: (created) => amend(id, { url: created }),
          onSent(bytes) {
            sentBytes.set(id, bytes);
            announce();
          },
        },
        signal,
      );
      finished.set(id, upload);
      for (const later of versions.arrived(upload, [...queue.values()]))
        journal.set('queue', later.id, later);
      await drop(upload);
      needs.onUploaded().catch(ignoreFailure);
    } catch (error) {
      const code = codeOf(error);
      if (signal.aborted || lifetime.aborted) return;
      // The backend has it all, and is still passing it on to its repository.
      if (code === 'repository_busy')
        return void notBefore.set(id, surroundings.elapsed() + sourceBusyMs);
      // With no network it was not a fair try.
      if ((await surroundings.connection()) === 'none') return;
      if (code === 'forbidden')
        needs.onRefused(replaces?.fileId ?? folderId, replaces ? 'edit' : 'upload');
      const attempts = ((sentBytes.get(id) ?? 0) > sentBefore ? 0 : upload.attempts) + 1;
      const mayPass = passing.includes(code) && !(await metConflict(upload, code));
      const delay = mayPass ? retryDelaysMs[attempts - 1] : undefined;
      notBefore.set(id, surroundings.elapsed() + (delay ?? 0));
      await amend(id, { attempts, error: code, failed: delay === undefined });
    } finally {
      active = null;
      announce();
    }
  }

  const drain = coalesced(async () => {
    clearTimeout(timer);
    while (!lifetime.aborted && (await surroundings.connection()) !== 'none') {
      const waitOf = ({ id }: Queued) =>
        Math.max(0, (notBefore.get(id) ?? -Infinity) - surroundings.elapsed());
      const waiting = [...queue.values()].filter(isSendable).filter(firstOfItsFile);
      const next = waiting.find((upload) => waitOf(upload) === 0);
      if (!next) {
        if (waiting.length > 0 && !lifetime.aborted)
          timer = setTimeout(run, Math.min(...waiting.map(waitOf)));
        return;
      }
      await attempt(next);
    }
  });
  const run = () => void (underWay = drain().catch(ignoreFailure));
  lifetime.addEventListener('abort', () => clearTimeout(timer));

  type Destination = Pick<Queued, 'folderId' | 'name' | 'replaces'>;

  async function seal({ folderId, replaces, ...destination }: Destination, file: ChosenFile) {
    // A new version keeps the file's name, which in an internal repository may break our rule.
    const name = replaces ? destination.name : cleanName(destination.name);
    if (file.size > needs.maxUploadMb() * bytesPerMb)
      throw new SatchelError('file_too_large', 'File exceeds the size limit.');
    const id = newUuid(platform.crypto);
    const blob = store.newBlobName();
    const sizeBytes = await sealStream(store, blob, `upload/${id}`, chunksOf(file));
    try {
      if (sizeBytes !== file.size)
        throw new SatchelError('file_unreadable', 'The file changed while it was read.');
      await journal.commit('queue', id, {
        id,
        blob,
        folderId,
        name,
        sizeBytes,
        replaces: replaces && versions.rebased(replaces),
        url: null,
        attempts: 0,
        error: null,
        failed: false,
      });
    } catch (error) {
      await store.remove([blob]).catch(ignoreFailure);
      throw error;
    }
    return id;
  }

  async function enqueue(destination: Destination, file: ChosenFile) {
    const sealed = async () => {
      assertOpen(lifetime);
      return needs.finish(sealing.runExclusive(() => seal(destination, file)));
    };
    const id = await sealed().finally(() => file.discard().catch(ignoreFailure));
    announce();
    run();
    return id;
  }

  async function restart(id: string, change: Partial<Queued> | undefined) {
    notBefore.delete(id);
    const stored = amend(id, { attempts: 0, error: null, failed: false, ...change });
    // At once, or a try that fails within the batch would look as if it had never been made.
    needs.onChange();
    await stored;
    run();
  }

  function stateOf({ id, folderId, failed }: Pick<Queued, 'id' | 'folderId' | 'failed'>) {
    if (finished.has(id)) return 'done';
    if (folderId === null) return 'held';
    if (failed) return 'failed';
    return active?.id === id ? 'uploading' : 'queued';
  }

  const uploads: Uploads = {
    add: async (folderId, file) => void (await enqueue({ folderId, name: file.name }, file)),
    hold: (file) => enqueue({ folderId: null, name: file.name }, file),
    async place(id, folderId) {
      const { url } = queue.get(id) ?? {};
      const uploadId = newUuid(platform.crypto);
      await restart(id, { folderId, uploadId, url: null, replaces: undefined });
      if (url) calls.abandon(url).catch(ignoreFailure);
    },
    replace: async ({ id: fileId, folderId, name, version: baseVersion }, file) =>
      void (await enqueue({ folderId, name, replaces: { fileId, baseVersion } }, file)),
    list: () =>
      [...finished.values(), ...queue.values()].map(
        ({ id, folderId, name, sizeBytes, attempts, error, failed, replaces }) => ({
          id,
          folderId,
          name,
          sizeBytes,
          attempts,
          replaces,
          inConflict: failed && error === 'version_conflict' && replaces !== undefined,
          needsFolder:
            folderId === null ||
            (failed && (error === 'not_found' || (causedByFolder.includes(error) && !replaces))),
          error: finished.has(id) ? null : error,
          sentBytes: finished.has(id) ? sizeBytes : (sentBytes.get(id) ?? 0),
          state: stateOf({ id, folderId, failed }),
        }),
      ),
    async retry(id, onConflict) {
      const { replaces } = queue.get(id) ?? {};
      const choice = onConflict && replaces && { replaces: { ...replaces, onConflict }, url: null };
      await restart(id, choice);
    },
    async remove(id) {
      const upload = queue.get(id);
      finished.delete(id);
      announce();
      if (!upload) return;
      if (active?.id === id) active.stop.abort();
      await drop(upload);
      if (upload.url) calls.abandon(upload.url).catch(ignoreFailure);
    },
  };

  return {
    uploads,
    run,
    idle: () => underWay,
    bytes: () => [...queue.values()].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    /** The network has changed, so there is no point in waiting out a delay meant for the last one. */
    networkReturned() {
      for (const { id, error } of queue.values()) if (error === 'unreachable') notBefore.delete(id);
      run();
    },
  };
}
