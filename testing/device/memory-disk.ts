import { SatchelError } from '../../contract/errors';
import type { Bytes, KeyValueStore, Shelf } from '../../src/container/ports';

/** A device's storage, which outlives the app's runs, can fill up, and sees every write. */
export function createMemoryDisk() {
  const disk = {
    /** By `area/name/segment`. */
    records: new Map<string, Bytes>(),
    values: new Map<string, string>(),
    capacity: Infinity,
    usedBytes: () => [...disk.records.values()].reduce((sum, record) => sum + record.length, 0),
    keysIn: (area: string) => [...disk.records.keys()].filter((key) => key.startsWith(`${area}/`)),

    /** `beforeWrite` runs before each single write, and stops it by throwing. */
    mount(beforeWrite: (what: string) => void = () => {}) {
      function removeAll(prefix: string) {
        const keys = [...disk.records.keys()].filter((held) => held.startsWith(prefix));
        if (keys.length > 0) beforeWrite(`remove ${prefix}`);
        for (const key of keys) disk.records.delete(key);
      }
      const shelf: Shelf = {
        get: async (area, name, segment) =>
          disk.records.get(`${area}/${name}/${segment}`)?.slice() ?? null,
        async put(area, records) {
          for (const { name, segment, bytes } of records) {
            beforeWrite(`put ${area}/${name}/${segment}`);
            if (disk.capacity < Infinity && disk.usedBytes() + bytes.length > disk.capacity)
              throw new SatchelError('storage_full');
            disk.records.set(`${area}/${name}/${segment}`, bytes.slice());
          }
        },
        remove: async (area, names) => names.forEach((name) => removeAll(`${area}/${name}/`)),
        names: async (area) => [...new Set(disk.keysIn(area).map((key) => key.split('/')[1]!))],
        clear: async (area) => removeAll(`${area}/`),
        persist: async () => true,
      };
      const store = (kind: string): KeyValueStore => ({
        get: async (key) => disk.values.get(`${kind}/${key}`) ?? null,
        async set(key, value) {
          beforeWrite(`set ${kind}/${key}`);
          disk.values.set(`${kind}/${key}`, value);
        },
        async remove(key) {
          beforeWrite(`remove ${kind}/${key}`);
          disk.values.delete(`${kind}/${key}`);
        },
      });
      return { shelf, secrets: store('secrets'), preferences: store('preferences') };
    },
  };
  return disk;
}
