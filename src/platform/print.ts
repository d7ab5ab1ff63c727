import { printAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';
import { handOver } from './hand-over';
import type { Print, Printable } from './print-types';

async function pageOf(printable: Exclude<Printable, { kind: 'pdf' }>): Promise<string> {
  if (printable.kind === 'text') {
    const text = printable.text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
    return `<meta charset="utf-8"><pre style="white-space:pre-wrap;overflow-wrap:anywhere">${text}</pre>`;
  }
  const { source, mimeType } = printable;
  const data = fromByteArray(await source.read(0, source.size));
  return `<img style="max-width:100%;max-height:95vh" src="data:${encodeURI(mimeType)};base64,${data}">`;
}

function untilBackInFront(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const changes = AppState.addEventListener('change', (to) => to === 'active' && end());
    signal.addEventListener('abort', end);
    function end() {
      changes.remove();
      resolve();
    }
  });
}

async function showDialog(options: { uri: string } | { html: string }, signal: AbortSignal) {
  if (signal.aborted) return;
  try {
    await printAsync(options);
  } catch (error) {
    // How iOS reports that the user closed the dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
  // Android answers as the dialog opens, and reads the file for as long as it shows.
  if (Platform.OS === 'android' && !signal.aborted) await untilBackInFront(signal);
}

/** Neither system's print service takes a password. */
export const printsLockedPdfs: boolean = false;

export const print: Print = async (printable, signal) => {
  if (printable.kind !== 'pdf') return showDialog({ html: await pageOf(printable) }, signal);
  const file = await handOver(printable.source, 'document.pdf', signal);
  try {
    await showDialog({ uri: file.uri }, signal);
  } finally {
    file.release();
  }
};
