import { hasCode } from '../../../contract/errors';
import type { OpenFile } from '../../container/types';
import type { ExtractedEntry, ViewedDocument } from '../types';

export interface KeyedDocument extends ViewedDocument {
  /** Names it among the saved positions. */
  key: string;
}

export function storedDocument(opened: OpenFile): KeyedDocument {
  const { id, name, mimeType, sizeBytes } = opened.file;
  return {
    key: id,
    name,
    mimeType,
    sizeBytes,
    depth: 0,
    part: (part) => opened.part(part),
    extract: (chunks) => opened.extract(chunks),
  };
}

export function entryDocument(
  opened: OpenFile,
  { name, mimeType, source }: ExtractedEntry,
  depth: number,
): KeyedDocument {
  const { size, checksum } = source;
  return {
    ...storedDocument(opened),
    key: checksum,
    name,
    mimeType,
    sizeBytes: size,
    depth,
    async part(part) {
      if (part === 'content') return { ...source, mimeType };
      try {
        return await opened.part(`entries/${checksum}/${part}`);
      } catch (error) {
        // The backend cannot reach an entry behind a password.
        if (hasCode(error, 'not_found')) return opened.derive(source, name, part);
        throw error;
      }
    },
  };
}
