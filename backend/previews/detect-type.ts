import { fileTypeFromBlob, fileTypeFromBuffer } from 'file-type';
import type { ZipSource } from '../../contract/archive/zip-format';
import { typeOf } from '../../contract/file-types/type-of';
import { withFile } from './with-file';

/** A file's MIME type, from its content first and then from its name. */
export async function detectTypeOf(file: ZipSource, name: string): Promise<string> {
  // The parsers take any failure for odd content, but a failed read must not decide the type.
  let failure: unknown;
  const read: ZipSource['read'] = (offset, length) =>
    file.read(offset, length).catch((error) => Promise.reject((failure = error)));
  // All that `file-type` uses of a Blob.
  const blob = {
    size: file.size,
    slice: (start: number, end: number) => ({ arrayBuffer: () => read(start, end - start) }),
  } as unknown as Blob;
  const type = await typeOf({ size: file.size, read }, name, (head) =>
    file.size > head.length ? fileTypeFromBlob(blob) : fileTypeFromBuffer(head),
  );
  if (failure) throw failure;
  return type;
}

export const detectType = (path: string, name: string): Promise<string> =>
  withFile(path, (file) => detectTypeOf(file, name));
