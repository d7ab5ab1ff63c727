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

/**
 * Folders are made and deleted here, a file at a time, and enter or leave their area in one move.
 * A move changes its object's address, so each use takes a new one.
 */
const workbench = () => folder('workbench');

/** Whatever a kill or a failure left on the workbench goes first. */
const inTurn = <Result>(work: () => Result | Promise<Result>) =>
  changes.runExclusive(() => {
    removeIfPresent(workbench());
    return work();
  });

async function write(area: Area, { name, segment, bytes }: ShelfRecord): Promise<void> {
  const draft = new File(`${root.uri}workbench/${segment}`);
  draft.create({ intermediates: true });
  append(draft, bytes);
  // Moving on another thread also lets the screen draw between records.
  const home = folder(area, name);
  if (!home.exists) return workbench().move(home);
  const target = segmentFile(area, name, segment);
  if (!target.exists) return draft.move(target);
  // Both phones overwrite by deleting and then renaming. After a kill between the two, `get` finds
  // the record under this second name, which only a whole record ever has.
  draft.moveSync(segmentFile(area, name, segment, '.whole'), { overwrite: true });
  draft.moveSync(target, { overwrite: true });
}

function discard(...parts: string[]): void {
  const unwanted = folder(...parts);
  if (!unwanted.exists) return;
  try {
    unwanted.moveSync(workbench());
  } catch {
    // A disk too full even for a move must still be freed.
    unwanted.delete();
  }
  removeIfPresent(workbench());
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
    inTurn(async () => {
      try {
        if (!outsideBackups) await keepOutOfBackups();
        folder(area).create({ intermediates: true, idempotent: true });
        for (const record of records) await write(area, record);
      } catch (error) {
        const failure = writeFailure(error);
        removeIfPresent(workbench());
        throw failure;
      }
    }),

  remove: (area, names) => inTurn(() => names.forEach((name) => discard(area, name))),

  names: (area) =>
    inTurn(() =>
      folder(area).exists
        ? folder(area)
            .list()
            .map(({ name }) => name)
        : [],
    ),

  clear: (area) => inTurn(() => discard(area)),

  persist: async () => true,
} satisfies Shelf;
