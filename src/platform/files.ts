// What the phone adapters share of expo-file-system.
import { type Directory, type File, FileMode, Paths } from 'expo-file-system';
import { SatchelError } from '../../contract/errors';
import type { Bytes } from '../container/ports';

/** File systems refuse writes a little before their count of free bytes reaches zero. */
const reserveBytes = 16 * 1024 * 1024;

export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Through a handle, since `File.write` can stop short on Android and crash on iOS when full. */
export function append(file: File, bytes: Bytes): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** The error to throw for a failed write. iOS words its own in the device's language. */
export function writeFailure(cause: unknown): unknown {
  if (cause instanceof SatchelError || Paths.availableDiskSpace > reserveBytes) return cause;
  return new SatchelError('storage_full', 'The device has no room left.', { cause });
}
