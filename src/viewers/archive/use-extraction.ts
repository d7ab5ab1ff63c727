import { useEffect, useRef, useState } from 'react';
import type { ZipFile } from '../../../contract/archive/folder-tree';
import type { Zip } from '../../../contract/archive/open-zip';
import { readEntry } from '../../../contract/archive/read-entry';
import { hasCode, SatchelError } from '../../../contract/errors';
import { bytesPerMb } from '../../../contract/protocol';
import { unzipAlone } from '../../platform/unzip';
import { usePolicy } from '../../state/workspace';
import type { ExtractedEntry, ViewedDocument, ViewerFrame } from '../types';
import { entryType } from './entry-type';

export type Extraction =
  | { state: 'running'; file: ZipFile; fraction: number }
  | { state: 'needsPassword'; file: ZipFile; wrong: boolean }
  | { state: 'failed'; file: ZipFile; error: unknown };

/** Extracts one entry at a time into the sealed cache, and has the frame show it. */
export function useExtraction(document: ViewedDocument, frame: ViewerFrame) {
  const maxBytes = usePolicy().maxUploadMb * bytesPerMb;
  const [extraction, setExtraction] = useState<Extraction | null>(null);
  const [extracted] = useState(() => new Map<number, ExtractedEntry['source']>());
  const running = useRef<AbortController>(null);
  // The entries of a zip nearly always share one password.
  const lastPassword = useRef<string>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function cancel() {
    running.current?.abort();
    setExtraction(null);
  }

  async function open(zip: Zip, file: ZipFile, typed?: string) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const entry = zip.entry(file.index);
    const password = typed ?? lastPassword.current;

    async function* chunks() {
      let [done, percent] = [0, 0];
      for await (const chunk of readEntry(zip, entry, { maxBytes, password, unzipAlone })) {
        if (signal.aborted) throw new SatchelError('cancelled');
        done += chunk.length;
        if (percent < (percent = Math.floor((done / entry.size) * 100))) {
          setExtraction({ state: 'running', file, fraction: percent / 100 });
        }
        yield chunk;
      }
    }

    setExtraction({ state: 'running', file, fraction: 0 });
    try {
      const source = extracted.get(file.index) ?? (await document.extract(chunks()));
      extracted.set(file.index, source);
      if (entry.encrypted) lastPassword.current = password;
      const mimeType = await entryType(source, file.name);
      if (signal.aborted) return;
      setExtraction(null);
      frame.showEntry({ name: file.name, mimeType, source });
    } catch (error) {
      if (signal.aborted) return;
      // ZipCrypto lets one wrong password in 256 through, and what comes out then looks damaged.
      const suspect = entry.encrypted && !entry.aes && password && hasCode(error, 'file_damaged');
      setExtraction(
        suspect || hasCode(error, 'file_password_protected')
          ? { state: 'needsPassword', file, wrong: typed !== undefined }
          : { state: 'failed', file, error },
      );
    }
  }

  return { extraction, open, cancel };
}
