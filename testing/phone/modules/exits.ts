// expo-print, expo-sharing and expo-clipboard: the ways in which content leaves the app.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { phone } from '../index';

interface Panel {
  kind: 'print' | 'share';
  name?: string;
  /** Reads the file at the time of the call, as the system does. */
  read(): Buffer;
  close(): void;
}

export const outside = { panel: null as Panel | null, clipboard: '' };

const isIos = process.env.EXPO_OS === 'ios';

/** On Android a panel is another activity, which sends the app to the background. */
function showPanel(kind: Panel['kind'], content: { uri?: string; html?: string }) {
  const file = content.uri && fileURLToPath(content.uri);
  return new Promise<void>((resolve) => {
    outside.panel = {
      kind,
      name: file && path.basename(file),
      read: () => (file ? fs.readFileSync(file) : Buffer.from(content.html ?? '')),
      close() {
        outside.panel = null;
        if (!isIos) phone.toForeground();
        resolve();
      },
    };
    if (!isIos) phone.toBackground();
  });
}

export const printing = {
  /** Android answers at once. iOS answers when the panel closes, with an error if nothing printed. */
  async printAsync(content: { uri?: string; html?: string }) {
    const closed = showPanel('print', content);
    if (!isIos) return;
    await closed;
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
};

export const sharing = { shareAsync: (uri: string) => showPanel('share', { uri }) };

export const clipboard = {
  async setStringAsync(text: string) {
    outside.clipboard = text;
    return true;
  },
};
