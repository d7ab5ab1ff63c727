// One folder per name and one file per segment: Documents/shelf/<area>/<name>/<segment>.
import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Area, Shelf, ShelfRecord } from '../container/ports';
import { append, removeIfPresent, writeFailure } from './files';

// The system may purge the cache folder, so the shelf is with the documents.
const root = new Directory(Paths.document, 'shelf');
const changes = new Mutex();
let outsideBackups = Platform.OS !== 'ios';

const folder = (...parts: string[]) => new Directory(root.uri + parts.join('/'));
const segmentFile = (area: Area, name: string, segment: number, suffix = '') =>
  new File(`${root.uri}${area}/${name}/${segment}${suffix}`);

/** Android's manifest turns backups off for the whole app. iOS wants the folder marked. */
async function keepOutOfBackups(): Promise<void> {
  root.create({ idempotent: true });
  await BlobUtil.ios.excludeFromBackupKey(root.uri.replace('file://', ''));
  outsideBackups = true;
}

async function write(area: Area, { name, segment, bytes }: ShelfRecord): Promise<void> {
  const target = segmentFile(area, name, segment);
  const draft = segmentFile(area, name, segment, '.draft');
  try {
    draft.create({ intermediates: true, overwrite: true });
    append(draft, bytes);
  } catch (error) {
    const failure = writeFailure(error);
    removeIfPresent(draft);
    throw failure;
  }
  // Moving on another thread also lets the screen draw between records.
  if (!target.exists) return draft.move(target);
  // Both phones overwrite by deleting and then renaming. After a kill between the two, `get` finds
  // the record under this second name, which only a whole record ever has.
  draft.moveSync(segmentFile(area, name, segment, '.whole'), { overwrite: true });
  draft.moveSync(target, { overwrite: true });
}

export const shelf = {
  async get(area, name, segment) {
    for (const suffix of ['', '.whole']) {
      const file = segmentFile(area, name, segment, suffix);
      if (file.exists) return file.bytesSync() as ShelfRecord['bytes'];
    }
    return null;
  },

  put: (area, records) =>
    changes.runExclusive(async () => {
      if (!outsideBackups) await keepOutOfBackups();
      for (const record of records) await write(area, record);
    }),

  remove: (area, names) =>
    changes.runExclusive(() => names.forEach((name) => removeIfPresent(folder(area, name)))),

  names: (area) =>
    changes.runExclusive(() =>
      folder(area).exists
        ? folder(area)
            .list()
            .map(({ name }) => name)
        : [],
    ),

  clear: (area) => changes.runExclusive(() => removeIfPresent(folder(area))),

  persist: async () => true,
} satisfies Shelf;
