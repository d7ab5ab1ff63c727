import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import { typeOf } from '../../contract/file-types/type-of';
import { withFile } from './with-file';

/** A file's MIME type, from its content first and then from its name. */
export function detectType(path: string, name: string): Promise<string> {
  return withFile(path, (file) =>
    typeOf(file, name, (head) =>
      file.size > head.length ? fileTypeFromFile(path) : fileTypeFromBuffer(head),
    ),
  );
}
