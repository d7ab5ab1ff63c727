import { shareAsync } from 'expo-sharing';
import type { ByteSource } from '../container/ports';
import { handOver } from './hand-over';

export interface Outgoing {
  name: string;
  mimeType: string;
  source: ByteSource;
}

/** Offers a file to other apps through the system's share sheet. */
export async function openIn({ name, mimeType, source }: Outgoing, signal: AbortSignal) {
  const file = await handOver(source, name, signal);
  try {
    if (!signal.aborted) await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } finally {
    file.release();
  }
}
