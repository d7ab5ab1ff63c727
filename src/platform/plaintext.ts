import { Directory, Paths } from 'expo-file-system';
import { Platform as System } from 'react-native';
import type { Platform } from '../container/ports';
import { removeIfPresent } from './files';
import { sweepHandOver } from './hand-over';

const inCache = ['Camera', 'ImagePicker', 'DocumentPicker'];

function inboxes(): Directory[] {
  if (System.OS !== 'ios') return [];
  // iOS copies each picked file to tmp/<bundle identifier>-Inbox.
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  const entries = temporary.exists ? temporary.list() : [];
  return entries.filter(
    (entry): entry is Directory => entry instanceof Directory && entry.name.endsWith('-Inbox'),
  );
}

/** Deletes whatever the pickers and the camera have left in the app's storage. */
export const sweepPickers = () =>
  [...inCache.map((name) => new Directory(Paths.cache, name)), ...inboxes()].forEach(
    removeIfPresent,
  );

export const sweepPlaintext = (async ({ pickers }) => {
  sweepHandOver();
  if (pickers) sweepPickers();
}) satisfies Platform['sweepPlaintext'];
