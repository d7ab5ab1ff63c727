import { toHex } from '../../../contract/bytes';
import { SatchelError, codeOf, type ErrorCode } from '../../../contract/errors';
import { cleanName } from '../../../contract/names';
import { bytesPerMb } from '../../../contract/protocol';
import type { UploadCalls } from '../../api/upload-calls';
import type { ChosenFile, Platform, Shelf } from '../ports';
import { blobSegments, chunksOf, sourceOver } from '../sealing/blob-reader';
import { sealStream } from '../sealing/blob-writer';
import { openJournal } from '../sealing/journal';
import { isBlob, type SealedStore } from '../sealing/store';
import { batched, coalesced, ignoreFailure } from '../tasks';
import type { PendingUpload, Uploads } from '../types';
import { createSender } from './send';

const retryDelaysMs = [5000, 30_000, 120_000];
const passing: ErrorCode[] = [
  'unreachable',
  'internal',
  'server_storage_full',
  'version_conflict',
  'too_many_attempts',
];

interface Queued extends Omit<PendingUpload, 'sentBytes' | 'state'> {
  blob: string;
  url: string | null;
  failed: boolean;
}

interface Needs {
  platform: Pick<Platform, 'crypto' | 'surroundings'>;
  store: SealedStore;
  calls: UploadCalls;
  lifetime: AbortSignal;
  maxUploadMb(): number;
  /** Resolves once the index shows the new file. */
  onUploaded(): Promise<void>;
  onRefused(folderId: string): void;
  onChange(): void;
}

/** Needs no key, so a locked or blocked app can warn too. */
export const countQueued = async (shelf: Shelf) =>
  (await shelf.names('uploads')).filter(isBlob).length;

function newUuid(random: Uint8Array<ArrayBuffer>) {
  random[6] = (random[6]! & 0x0f) | 0x40;
  random[8] = (random[8]! & 0x3f) | 0x80;
  return toHex(random).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Files on their way to the backend. Each is sealed before it is queued, and survives a restart. */
export async function openUploads(needs: Needs) {
  const { platform, store, calls, lifetime } = needs;
  const { surroundings } = platform;
  const names = await store.names();
  const journal = await openJournal<{ queue: Queued }>(store, 'queue', names);
  const queue = journal.table('queue');
  // A damaged page may have named a blob, which is then the only copy of someone's work.
  if (!journal.damaged)
    await store.removeOrphans(names, new Set([...queue.values()].map(({ blob }) => blob)));

  const send = createSender(calls, () => surroundings.elapsed());
  const announce = batched(needs.onChange, 100, lifetime);
  const notBefore = new Map<string, number>();
  const sentBytes = new Map<string, number>();
  const finished = new Map<string, Queued>();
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
  }

  async function attempt(upload: Queued) {
    const { id, blob, folderId, name, sizeBytes, url } = upload;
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
          metadata: { folderId, name, uploadId: id },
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
      await drop(upload);
      needs.onUploaded().catch(ignoreFailure);
    } catch (error) {
      const code = codeOf(error);
      if (signal.aborted || lifetime.aborted) return;
      // With no network it was not a fair try.
      if ((await surroundings.connection()) === 'none') return;
      if (code === 'forbidden') needs.onRefused(folderId);
      const attempts = ((sentBytes.get(id) ?? 0) > sentBefore ? 0 : upload.attempts) + 1;
      const delay = passing.includes(code) ? retryDelaysMs[attempts - 1] : undefined;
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
      const waiting = [...queue.values()].filter(({ failed }) => !failed);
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

  async function seal(folderId: string, file: ChosenFile) {
    const name = cleanName(file.name);
    if (file.size > needs.maxUploadMb() * bytesPerMb)
      throw new SatchelError('file_too_large', 'File exceeds the size limit.');
    const id = newUuid(platform.crypto.random(16));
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
        url: null,
        attempts: 0,
        error: null,
        failed: false,
      });
    } catch (error) {
      await store.remove([blob]).catch(ignoreFailure);
      throw error;
    }
  }

  const uploads: Uploads = {
    async add(folderId, file) {
      await seal(folderId, file).finally(() => file.discard().catch(ignoreFailure));
      announce();
      run();
    },
    list: () =>
      [...finished.values(), ...queue.values()].map(
        ({ id, folderId, name, sizeBytes, attempts, error, failed }) => ({
          id,
          folderId,
          name,
          sizeBytes,
          attempts,
          error: finished.has(id) ? null : error,
          sentBytes: finished.has(id) ? sizeBytes : (sentBytes.get(id) ?? 0),
          state: finished.has(id)
            ? 'done'
            : failed
              ? 'failed'
              : active?.id === id
                ? 'uploading'
                : 'queued',
        }),
      ),
    async retry(id) {
      notBefore.delete(id);
      await amend(id, { attempts: 0, error: null, failed: false });
      run();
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
