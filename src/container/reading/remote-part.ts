import { SatchelError, hasCode } from '../../../contract/errors';
import type { FileView } from '../../../contract/model';
import type { Part } from '../../../contract/parts';
import type { ContentCalls, PartAddress, PartPiece } from '../../api/content-calls';
import { sourceOver } from '../sealing/blob-reader';
import { damaged, lastSegment, segmentSpan, segmentStart } from '../sealing/segments';
import { pause } from '../tasks';
import type { TypedSource } from '../types';
import type { Cache, PartFacts } from './cache';
import { createWriteBehind } from './write-behind';

const firstPollMs = 200;
const longestPollMs = 2000;

interface Needs {
  calls: Pick<ContentCalls, 'piece'>;
  cache(): Promise<Cache>;
  /** Asked at each read and write, as policy can change under an open viewer. */
  mayKeep(file: FileView): boolean;
}

/**
 * A part read from the backend a segment at a time. What may be kept offline passes through the
 * sealed cache; what may not stays in memory alone.
 */
export async function remotePart(
  needs: Needs,
  file: FileView,
  part: Part,
  signal: AbortSignal,
): Promise<TypedSource> {
  const address: PartAddress = { fileId: file.id, versionId: file.currentVersionId, part };
  const mayKeep = () => needs.mayKeep(file);
  const cache = await needs.cache();
  const behind = createWriteBehind(signal);

  async function fetchSegment(segment: number, known?: PartFacts): Promise<PartPiece> {
    const span = { start: segmentStart(segment), end: segmentStart(segment + 1) };
    for (let waitMs = firstPollMs; ; waitMs = Math.min(longestPollMs, waitMs * 1.5)) {
      const piece = await needs.calls.piece(address, span, signal).catch((error: unknown) => {
        throw hasCode(error, 'unreachable')
          ? new SatchelError('not_available_offline', 'This file is not on the device.')
          : error;
      });
      if (piece) {
        const { bytes, ...facts } = piece;
        const { start, end } = segmentSpan(segment, facts.sizeBytes);
        if (bytes.length !== end - start || (known && known.checksum !== facts.checksum)) {
          await cache.retain((entry) => entry.fileId !== file.id);
          throw damaged();
        }
        await behind.add(segment, bytes, () =>
          cache.keep(mayKeep, address, file.folderId, facts, segment, bytes),
        );
        if (lastSegment(facts.sizeBytes) === 0) behind.flush();
        return piece;
      }
      await pause(waitMs, signal);
    }
  }

  if (part === 'content' && file.sizeBytes === 0) {
    return { size: 0, mimeType: file.mimeType, read: async () => new Uint8Array() };
  }
  await cache.written(address);
  const cached = mayKeep() ? cache.use(address) : undefined;
  const first = cached ? undefined : await behind.during(fetchSegment(0));
  const facts = (cached ?? first)!;

  async function read(segment: number) {
    if (segment === 0 && first) return first.bytes;
    const kept =
      behind.held(segment) ??
      (mayKeep() && (await cache.segment(address, facts.checksum, segment)));
    return kept || (await behind.during(fetchSegment(segment, facts))).bytes;
  }

  // The backend serves content that a browser could run under a harmless type.
  return {
    ...sourceOver(facts.sizeBytes, read, signal),
    mimeType: part === 'content' ? file.mimeType : facts.mimeType,
  };
}
