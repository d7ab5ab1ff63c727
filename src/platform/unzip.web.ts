import { isolatedName } from '../../contract/archive/isolate-entry';
import type { UnzipAlone } from '../../contract/archive/read-entry';
import { SatchelError } from '../../contract/errors';

export const unzipAlone: UnzipAlone = async function* (zip, password) {
  const library = await import('@zip.js/zip.js/lib/zip-core-native.js');
  const reader = Object.assign(new library.Reader(null), {
    size: zip.size,
    readUint8Array: zip.read,
  });
  const [entry] = await new library.ZipReader(reader).getEntries();
  if (!entry || entry.directory) throw new Error(`The isolated zip lacks "${isolatedName}".`);
  const { readable, writable } = new TransformStream<Uint8Array<ArrayBuffer>>();
  const output = readable.getReader();
  // A wrong password fails before the stream is touched, and would leave its reader waiting.
  let failure: unknown;
  const finished = entry.getData(writable, { password, useWebWorkers: false }).catch((error) => {
    failure = error;
    return output.cancel().catch(() => {});
  });
  try {
    for (let next; !(next = await output.read()).done;) yield next.value;
    await finished;
    if (failure) throw failure;
  } catch (cause) {
    if (cause instanceof SatchelError) throw cause;
    const wrong = cause instanceof Error && cause.message === library.ERR_INVALID_PASSWORD;
    const code = wrong ? 'file_password_protected' : 'file_damaged';
    throw new SatchelError(code, 'The entry could not be unpacked.', { cause });
  } finally {
    output.cancel().catch(() => {});
  }
};
