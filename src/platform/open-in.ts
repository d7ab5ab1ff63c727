import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ByteSource } from '../container/ports';
import { handOver } from './hand-over';

export interface Outgoing {
  name: string;
  mimeType: string;
  source: ByteSource;
}

/** Android's sheet can return before the chosen app has read the file, as a mail app does later. */
const lateReadMs = 5 * 60_000;

/** Offers a file to other apps through the system's share sheet. */
export async function openIn({ name, mimeType, source }: Outgoing, signal: AbortSignal) {
  const file = await handOver(source, name, signal);
  let mayBeReadLater = false;
  try {
    if (signal.aborted) return;
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
    mayBeReadLater = Platform.OS === 'android';
  } finally {
    if (mayBeReadLater) setTimeout(file.release, lateReadMs);
    else file.release();
  }
}
