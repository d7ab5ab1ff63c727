import { Semaphore } from 'async-mutex';
import type { TypedVersion } from '../../../contract/editing';
import { SatchelError, hasCode } from '../../../contract/errors';
import type { FileView } from '../../../contract/model';
import { sourceFailures } from '../../../contract/source-failures';
import type { Copy } from '../offline/copies';
import type { Freshness } from '../offline/freshness';
import { pause } from '../tasks';
import { openFile, type Needs as OpenNeeds } from './open-file';

/** How long a file with an older copy at hand waits to learn whether the newer can be had. */
const probeMs = 3000;
const thumbnailsAtOnce = 3;

interface Needs extends OpenNeeds {
  freshness: Freshness;
  online(): boolean;
  /** From the index, else the backend. Throws once access has ended. */
  file(id: string): Promise<FileView>;
  visibleFile(id: string): FileView | undefined;
  askBackend(id: string, timeout?: number): Promise<FileView>;
  askVersion(fileId: string, versionId: string): Promise<TypedVersion>;
  hasSource(file: FileView): boolean;
  /** Also syncs, and renews the file's copy if that is still current. */
  checkSource(id: string): Promise<void>;
  sync(): Promise<void>;
  onOpened(file: FileView): void;
}

/** Decides whether a file may open, and from where. */
export function createReader(needs: Needs) {
  const { freshness } = needs;
  const thumbnails = new Semaphore(thumbnailsAtOnce);
  const withoutThumbnail = new Set<string>();

  const copyOf = async (file: FileView) =>
    needs.mayKeep(file) ? (await needs.copies()).copies.get(file.id) : undefined;
  const orOffline = (code: 'copy_stale' | 'not_available_offline') => (error: unknown) => {
    throw hasCode(error, 'unreachable') ? new SatchelError(code) : error;
  };

  /** A sync says nothing of a source, so there the source itself is asked. */
  async function chooseAtSource(file: FileView, copy?: Copy): Promise<[FileView, Copy?]> {
    const usable = copy && !freshness.isStale(copy, file);
    if (usable && copy.file.currentVersionId === file.currentVersionId) return [file, copy];
    if (copy) {
      const tooSlow = () =>
        pause(probeMs, needs.lifetime).then(() => Promise.reject(new SatchelError('unreachable')));
      try {
        await Promise.race([needs.checkSource(file.id), ...(usable ? [tooSlow()] : [])]);
      } catch (error) {
        if (!hasCode(error, 'unreachable', ...sourceFailures)) throw error;
        if (usable) return [file, await copyOf(file)];
        throw new SatchelError('copy_stale');
      }
    }
    const latest = await needs.askBackend(file.id).catch(orOffline('not_available_offline'));
    const renewed = await copyOf(latest);
    const isCurrent = renewed?.file.currentVersionId === latest.currentVersionId;
    return isCurrent && !freshness.isStale(renewed, latest) ? [latest, renewed] : [latest];
  }

  async function choose(id: string, mayRenew: boolean): Promise<[FileView, Copy?]> {
    const file = await needs.file(id).catch(orOffline('not_available_offline'));
    if (!needs.mayKeep(file)) {
      return [await needs.askBackend(id).catch(orOffline('not_available_offline'))];
    }
    const copy = await copyOf(file);
    if (needs.hasSource(file)) return chooseAtSource(file, copy);
    const stale = copy ? freshness.isStale(copy, file) : freshness.indexIsStale();
    if (stale && mayRenew) {
      const wasHeld = copy ?? (await needs.cache()).holdsContentOf(id);
      await needs.sync().catch(orOffline(wasHeld ? 'copy_stale' : 'not_available_offline'));
      return choose(id, false);
    }
    if (stale || !copy) return [file];
    const outdated = copy.file.currentVersionId !== file.currentVersionId;
    const newer =
      outdated &&
      needs.online() &&
      (await needs.askBackend(id, probeMs).catch((error: unknown) => {
        if (hasCode(error, 'not_found', 'forbidden')) throw error;
      }));
    // The copy may have been replaced meanwhile.
    return newer ? [newer] : [file, await copyOf(file)];
  }

  function requireVisible(id: string): FileView {
    const file = needs.visibleFile(id);
    if (!file) throw new SatchelError('not_found', 'Access to the file has ended.');
    return file;
  }

  return {
    async open(id: string) {
      const [file, copy] = await choose(id, true);
      needs.onOpened(file);
      const { copies } = await needs.copies();
      function check() {
        const latest = requireVisible(id);
        if (needs.online()) return;
        if (!needs.mayKeep(latest)) throw new SatchelError('not_available_offline');
        const held = copy && copies.get(id);
        if (held ? freshness.isStale(held, latest) : freshness.indexIsStale())
          throw new SatchelError('copy_stale');
      }
      // Nothing would confirm cached bytes at their source, so those stay in memory alone. Nor may
      // what was held back from the cache reach it once access has ended.
      const mayKeep = (shown: FileView) =>
        !needs.hasSource(file) && Boolean(needs.visibleFile(id)) && needs.mayKeep(shown);
      return { ...openFile({ ...needs, mayKeep }, file, copy), check };
    },

    async openVersion(id: string, currentVersionId: string) {
      const [file, { number: version, sizeBytes, mimeType, createdAt: updatedAt }] =
        await Promise.all([needs.file(id), needs.askVersion(id, currentVersionId)]).catch(
          orOffline('not_available_offline'),
        );
      needs.onOpened(file);
      const earlier = { ...file, currentVersionId, version, sizeBytes, mimeType, updatedAt };
      function check() {
        requireVisible(id);
        if (!needs.online()) throw new SatchelError('not_available_offline');
      }
      return { ...openFile({ ...needs, mayKeep: () => false }, earlier, undefined), check };
    },

    async thumbnail(file: FileView, signal?: AbortSignal) {
      if (withoutThumbnail.has(file.currentVersionId) || freshness.indexIsStale()) return null;
      const copy = await copyOf(file);
      const current = copy?.file.currentVersionId === file.currentVersionId ? copy : undefined;
      const isLocal =
        current?.parts.some(({ part }) => part === 'thumbnail') ||
        (await needs.cache()).use({
          fileId: file.id,
          versionId: file.currentVersionId,
          part: 'thumbnail',
        });
      if (!isLocal && !needs.online()) return null;

      async function read() {
        if (signal?.aborted) return null;
        const opened = openFile(needs, file, current);
        signal?.addEventListener('abort', opened.close);
        try {
          const source = await opened.part('thumbnail');
          return { bytes: await source.read(0, source.size), mimeType: source.mimeType };
        } catch (error) {
          if (
            !hasCode(
              error,
              'not_available_offline',
              'cancelled',
              'container_closed',
              'internal',
              'server_busy',
              ...sourceFailures,
            )
          )
            withoutThumbnail.add(file.currentVersionId);
          return null;
        } finally {
          signal?.removeEventListener('abort', opened.close);
          opened.close();
        }
      }
      return isLocal ? read() : thumbnails.runExclusive(read);
    },
  };
}
