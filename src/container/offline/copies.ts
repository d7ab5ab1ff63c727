import type { ServerErrorCode } from '../../../contract/errors';
import type { FileItem } from '../../../contract/model';
import { passingRefusals, type Part } from '../../../contract/parts';
import type { PlannedPart } from '../../../contract/sync';
import type { Digest } from '../ports';
import type { BlobWriter } from '../sealing/blob-writer';
import { openJournal } from '../sealing/journal';
import type { SealedStore } from '../sealing/store';
import { ignoreFailure } from '../tasks';

/** Large downloads that the network cut, by blob, ready to go on from their last byte. */
export type Suspended = Map<string, { writer: BlobWriter; digest: Digest }>;

export interface StoredPart extends PlannedPart {
  blob: string;
}

export interface Copy {
  file: Pick<FileItem, 'currentVersionId' | 'version' | 'mimeType' | 'sizeBytes'>;
  /** Where the file was, which spares a search of the index. */
  folderId: string;
  parts: StoredPart[];
  refusals: { part: Part; code: ServerErrorCode }[];
  /** The backend was still making parts. */
  pending: boolean;
  confirmedAt: number;
  /** A newer version exists, so a sync no longer renews `confirmedAt`. */
  superseded: boolean;
}

/** Large parts under way, recorded before their first byte so that a kill loses nothing. */
export interface Incoming {
  versionId: string;
  parts: StoredPart[];
}

/** Binds sealed bytes to one part of one version of one file. */
export const partLabel = (fileId: string, versionId: string, part: Part) =>
  `${fileId}/${versionId}/${part}`;

/** A file opens without these. On a server without ffmpeg, recordings play as they are. */
const isDispensable = ({ part, code }: Copy['refusals'][number]) =>
  /(thumbnail|text)$/.test(part) || (part.endsWith('traits') && code === 'preview_tool_missing');

/** What keeps a copy from being viewed, though the backend may yet make it. */
export const passingGaps = ({ refusals }: Pick<Copy, 'refusals'>) =>
  refusals.filter((refusal) => passingRefusals.includes(refusal.code) && !isDispensable(refusal));

const blobsOf = (holder?: { parts: StoredPart[] }) => holder?.parts.map(({ blob }) => blob) ?? [];

export type Copies = Awaited<ReturnType<typeof openCopies>>;

/** The record of which offline copies exist. */
export async function openCopies(store: SealedStore) {
  const names = await store.names();
  const journal = await openJournal<{ copies: Copy; incoming: Incoming }>(store, 'copies', names);
  const copies = journal.table('copies');
  const incoming = journal.table('incoming');
  const suspended: Suspended = new Map();
  // A kill can leave a record whose bytes are gone, which must not pass for a copy.
  const present = new Set(names);
  for (const [id, { parts }] of copies) {
    if (parts.some(({ blob }) => !present.has(blob))) journal.set('copies', id, undefined);
  }
  const blobsFor = (id: string) => [...blobsOf(copies.get(id)), ...blobsOf(incoming.get(id))];

  /** The blobs that a change frees are removed only once it is stored. */
  async function change(ids: string[], edit: () => void) {
    const before = ids.map((id) => ({ id, copy: copies.get(id), under: incoming.get(id) }));
    const held = ids.flatMap(blobsFor);
    edit();
    const after = new Map(ids.map((id) => [id, copies.get(id)]));
    try {
      await journal.save();
    } catch (error) {
      for (const { id, copy, under } of before) {
        if (copies.get(id) !== after.get(id)) continue;
        journal.set('copies', id, copy);
        journal.set('incoming', id, under);
      }
      throw error;
    }
    const kept = new Set(ids.flatMap(blobsFor));
    await store.remove(held.filter((blob) => !kept.has(blob))).catch(ignoreFailure);
  }

  return {
    store,
    suspended,
    copies,
    incoming,
    blobsFor,
    removeOrphans: () =>
      store.removeOrphans(names, new Set([...copies.keys(), ...incoming.keys()].flatMap(blobsFor))),
    bytes: () =>
      [...copies.values()].reduce(
        (sum, { parts }) => parts.reduce((bytes, part) => bytes + part.sizeBytes, sum),
        0,
      ),

    setIncoming: (id: string, value: Incoming | undefined) =>
      change([id], () => journal.set('incoming', id, value)),

    /** The old copy stays until here. */
    replace: (finished: [id: string, copy: Copy][]) =>
      change(
        finished.map(([id]) => id),
        () => {
          for (const [id, copy] of finished) {
            journal.set('copies', id, copy);
            journal.set('incoming', id, undefined);
          }
        },
      ),

    async amend(amended: [id: string, copy: Copy][]) {
      for (const [id, copy] of amended) journal.set('copies', id, copy);
      await journal.save().catch(ignoreFailure);
    },

    /** The record goes first, unless a full disk refuses it until the bytes are gone. */
    async remove(ids: string[]) {
      const blobs = ids.flatMap(blobsFor);
      for (const blob of blobs) suspended.delete(blob);
      for (const id of ids) {
        journal.set('copies', id, undefined);
        journal.set('incoming', id, undefined);
      }
      await journal.save().catch(ignoreFailure);
      await store.remove(blobs);
      await journal.save().catch(ignoreFailure);
    },
  };
}
