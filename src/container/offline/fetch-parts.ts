import { joinBytes } from '../../../contract/bytes';
import { SatchelError, hasCode } from '../../../contract/errors';
import type { ContentCalls, PartAddress } from '../../api/content-calls';
import type { Bytes, Cryptography, ShelfRecord } from '../ports';
import { blobSegments } from '../sealing/blob-reader';
import { createBlobWriter } from '../sealing/blob-writer';
import { lastSegment } from '../sealing/segments';
import type { SealedStore } from '../sealing/store';
import { ignoreFailure } from '../tasks';
import { partLabel, type StoredPart, type Suspended } from './copies';

/** Phones hand over a whole reply however slowly it is read, so this bounds their memory. */
const bytesPerRequest = 16 * 1024 * 1024;

/** Each holds a segment in memory. */
const mostSuspended = 4;

export interface Transfer {
  address: PartAddress;
  stored: StoredPart;
}

interface Needs {
  store: SealedStore;
  suspended: Suspended;
  crypto: Cryptography;
  calls: Pick<ContentCalls, 'stream' | 'bundle'>;
}

export const fitsBundle = ({ sizeBytes }: StoredPart) => lastSegment(sizeBytes) === 0;

const labelOf = ({ fileId, versionId, part }: PartAddress) => partLabel(fileId, versionId, part);
const wrongChecksum = () =>
  new SatchelError('copy_damaged', 'The download does not match its checksum.');

/**
 * Fetches small parts in one request and stores them in one write. Gives those that arrived
 * whole and right, and what cut the request short, if anything did.
 */
export async function fetchBundle(
  { store, crypto, calls }: Needs,
  transfers: Transfer[],
  onBytes: (count: number) => void,
  signal: AbortSignal,
): Promise<{ arrived: Set<Transfer>; error: unknown }> {
  const arrived = new Set<Transfer>();
  const sealing: Promise<ShelfRecord[]>[] = [];
  let pieces: Bytes[] = [];
  let filled = 0;

  async function seal(transfer: Transfer, plain: Bytes): Promise<ShelfRecord[]> {
    const [checksum, bytes] = await Promise.all([
      crypto.sha256(plain),
      store.sealing.sealWhole(labelOf(transfer.address), plain),
    ]);
    if (checksum !== transfer.stored.checksum) return [];
    arrived.add(transfer);
    return [{ name: transfer.stored.blob, segment: 0, bytes }];
  }

  function take(chunk: Bytes) {
    onBytes(chunk.length);
    let rest = chunk;
    for (let transfer; (transfer = transfers[sealing.length]);) {
      const piece = rest.subarray(0, transfer.stored.sizeBytes - filled);
      pieces.push(piece);
      filled += piece.length;
      rest = rest.subarray(piece.length);
      if (filled < transfer.stored.sizeBytes) return;
      sealing.push(seal(transfer, pieces.length === 1 ? piece : joinBytes(pieces)));
      [pieces, filled] = [[], 0];
    }
  }

  let error: unknown = wrongChecksum();
  try {
    await calls.bundle({ items: transfers.map(({ address }) => address) }, take, signal);
    // Empty files arrive in no chunk.
    take(new Uint8Array());
  } catch (cut) {
    error = cut;
  }
  await store.put((await Promise.all(sealing)).flat());
  return { arrived, error };
}

/** Reads back what an earlier run stored, which both proves it and rebuilds the checksum. */
async function pickUp(
  { store, crypto }: Needs,
  { address, stored }: Transfer,
  signal: AbortSignal,
) {
  const { blob, sizeBytes } = stored;
  const label = labelOf(address);
  const digest = await crypto.startSha256();
  const read = blobSegments(store, blob, label, sizeBytes);
  let segment = 0;
  for (; segment <= lastSegment(sizeBytes); segment++) {
    if (signal.aborted) throw new SatchelError('cancelled');
    const plain = await read(segment).catch((error: unknown) => {
      if (!hasCode(error, 'copy_damaged')) throw error;
    });
    if (!plain) break;
    await digest.update(plain);
  }
  if (segment > lastSegment(sizeBytes)) return { digest, writer: null };

  const first = segment > 0 ? await store.get(blob, 0) : null;
  // Later segments of a try that never stored its first one are under a key that is lost.
  if (!first) await store.remove([blob]);
  const cipher = await (first ? store.sealing.resume(label, first) : store.sealing.begin(label));
  return { digest, writer: createBlobWriter(store, blob, cipher, segment) };
}

/** Fetches a large part from where an earlier try stopped. `onPosition` hears how far it is. */
export async function fetchLarge(
  needs: Needs,
  transfer: Transfer,
  onPosition: (position: number, received: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const { store, calls, suspended } = needs;
  const { blob, sizeBytes, checksum } = transfer.stored;
  const { digest, writer } = suspended.get(blob) ?? (await pickUp(needs, transfer, signal));
  suspended.delete(blob);

  if (writer) {
    const take = async (chunk: Bytes) => {
      await writer.write(chunk);
      await digest.update(chunk);
      onPosition(writer.position(), chunk.length);
    };
    try {
      onPosition(writer.position(), 0);
      for (let start = writer.position(); start < sizeBytes; start = writer.position()) {
        const end = Math.min(sizeBytes, start + bytesPerRequest);
        await calls.stream(transfer.address, checksum, { start, end }, take, signal);
        if (writer.position() !== end)
          throw new SatchelError('unreachable', 'The download was cut short.');
      }
      await writer.finish();
    } catch (error) {
      await writer.settle();
      if (hasCode(error, 'unreachable', 'cancelled')) suspended.set(blob, { writer, digest });
      if (suspended.size > mostSuspended) suspended.delete(suspended.keys().next().value!);
      throw error;
    }
  }

  if ((await digest.hex()) !== checksum) {
    await store.remove([blob]).catch(ignoreFailure);
    throw wrongChecksum();
  }
}
