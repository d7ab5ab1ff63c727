import { SatchelError } from '../../contract/errors';
import type { ChosenFile } from '../container/ports';

export function chosenFromBrowser(file: File): ChosenFile {
  return {
    name: file.name,
    size: file.size,
    async read(offset, length) {
      try {
        return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
      } catch (cause) {
        throw new SatchelError('file_unreadable', 'The file was changed or removed.', { cause });
      }
    },
    discard: async () => {},
  };
}
