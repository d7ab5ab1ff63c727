import { SatchelError, hasCode } from '../../../contract/errors';
import type { FileView } from '../../../contract/model';
import type { Part } from '../../../contract/parts';
import type { ContentCalls } from '../../api/content-calls';
import { partLabel, type Copies, type Copy } from '../offline/copies';
import { blobSegments, sourceOver } from '../sealing/blob-reader';
import { segmentSpan } from '../sealing/segments';
import { ignoreFailure } from '../tasks';
import type { OpenFile, TypedSource } from '../types';
import type { Cache } from './cache';
import type { createExtraction } from './extraction';
import { remotePart } from './remote-part';

export interface Needs {
  calls: ContentCalls;
  cache(): Promise<Cache>;
  copies(): Promise<Copies>;
  extract: ReturnType<typeof createExtraction>;
  lifetime: AbortSignal;
  mayKeep(file: FileView): boolean;
  discardCopy(fileId: string): Promise<void>;
}

/** The one way to a file's plaintext: from `copy` if there is one, else from the backend. */
export function openFile(
  needs: Needs,
  current: FileView,
  copy: Copy | undefined,
): Omit<OpenFile, 'check'> {
  const file = { ...current, ...copy?.file };
  const life = new AbortController();
  const close = () => {
    needs.lifetime.removeEventListener('abort', close);
    life.abort();
  };
  if (needs.lifetime.aborted) close();
  else needs.lifetime.addEventListener('abort', close);

  const fromBackend = (part: Part) => remotePart(needs, file, part, life.signal);
  const offlineBecause = (cause: unknown) => (error: unknown) => {
    throw cause && hasCode(error, 'not_available_offline') ? cause : error;
  };

  async function partOf(part: Part): Promise<TypedSource> {
    const stored = copy?.parts.find((held) => held.part === part);
    if (!stored) {
      const refusal = copy?.refusals.find((refused) => refused.part === part);
      return fromBackend(part).catch(offlineBecause(refusal && new SatchelError(refusal.code)));
    }
    const { store, copies } = await needs.copies();
    const read = blobSegments(
      store,
      stored.blob,
      partLabel(file.id, file.currentVersionId, part),
      stored.sizeBytes,
    );
    let substitute: Promise<TypedSource> | undefined;

    async function readOrFetch(segment: number) {
      try {
        return await read(segment);
      } catch (error) {
        if (!hasCode(error, 'copy_damaged')) throw error;
        // If the record has moved on, the copy was replaced under the viewer, not damaged.
        const isHeld = copies.get(file.id)?.parts.some(({ blob }) => blob === stored?.blob);
        if (isHeld) await needs.discardCopy(file.id).catch(ignoreFailure);
        const { start, end } = segmentSpan(segment, stored!.sizeBytes);
        substitute ??= fromBackend(part);
        substitute.catch(() => (substitute = undefined));
        return substitute
          .then((source) => source.read(start, end - start))
          .catch(offlineBecause(isHeld && error));
      }
    }
    return {
      ...sourceOver(stored.sizeBytes, readOrFetch, life.signal),
      mimeType: part === 'content' ? file.mimeType : stored.mimeType,
    };
  }

  const parts = new Map<Part, Promise<TypedSource>>();

  return {
    file,
    fromOfflineCopy: copy !== undefined,
    close,
    extract: (chunks) => needs.extract(chunks, life.signal),

    part(part) {
      const source = parts.get(part) ?? partOf(part);
      parts.set(part, source);
      source.catch(() => parts.delete(part));
      return source;
    },

    async derive(entry, name, part) {
      const { bytes, mimeType } = await needs.calls.derive(
        file.id,
        name,
        part,
        await entry.read(0, entry.size),
        life.signal,
      );
      return {
        size: bytes.length,
        mimeType,
        read: async (offset, length) => bytes.slice(offset, offset + length),
      };
    },
  };
}
