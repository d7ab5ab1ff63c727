import { fromUtf8, toHex, utf8 } from '../../../contract/bytes';
import { decodeRecord, encodeRecord } from '../formats';
import type { Area, Bytes, Cryptography, Shelf, ShelfRecord } from '../ports';
import { createSealing } from './segments';

export type SealedStore = ReturnType<typeof createStore>;

const blobPrefix = 'blob-';
export const isBlob = (name: string) => name.startsWith(blobPrefix);

/** One area of the shelf under one key. */
export function createStore(shelf: Shelf, area: Area, crypto: Cryptography, key: Bytes) {
  const sealing = createSealing(crypto, key);
  const remove = async (names: string[]) => {
    if (names.length > 0) await shelf.remove(area, names);
  };
  const put = async (records: ShelfRecord[]) => {
    if (records.length > 0) await shelf.put(area, records);
  };

  return {
    sealing,
    put,
    remove,
    get: (name: string, segment: number) => shelf.get(area, name, segment),
    names: () => shelf.names(area),
    newBlobName: () => blobPrefix + toHex(crypto.random(12)),

    /** Removes the blobs among `names` that a kill left behind with no record of them. */
    removeOrphans: (names: string[], known: Set<string>) =>
      remove(names.filter((name) => isBlob(name) && !known.has(name))),

    /** A document is one shelf record, so it is replaced whole or not at all. */
    async putDocuments(documents: [name: string, value: unknown][]) {
      const records = documents.map(async ([name, value]) => ({
        name,
        segment: 0,
        bytes: await sealing.sealWhole(`${area}/${name}`, utf8(encodeRecord(value))),
      }));
      await put(await Promise.all(records));
    },

    async getDocument<Value>(name: string): Promise<Value | null> {
      const sealed = await shelf.get(area, name, 0);
      return (
        sealed && decodeRecord<Value>(fromUtf8(await sealing.openWhole(`${area}/${name}`, sealed)))
      );
    },
  };
}
