import { File } from 'expo-file-system';
import { ErrorCodes, unzipWithPassword } from 'react-native-zip-archive';
import { isolatedName } from '../../contract/archive/isolate-entry';
import type { UnzipAlone } from '../../contract/archive/read-entry';
import { SatchelError } from '../../contract/errors';
import { bytesPerMb } from '../../contract/protocol';
import { handOver, handOverFolder, type HandedOver } from './hand-over';

/** The library takes only paths, so the entry passes through the hand-over folder. */
export const unzipAlone: UnzipAlone = async function* (zip, password) {
  if (password === undefined) {
    throw new SatchelError('preview_unsupported', 'Phones cannot inflate Deflate64.');
  }
  const packed = await handOver(zip, 'archive.zip');
  let folder: HandedOver | undefined;
  try {
    folder = handOverFolder();
    await unzipWithPassword(packed.path, folder.path, password).catch(explain);
    const handle = new File(folder.uri, isolatedName).open();
    try {
      for (let bytes; (bytes = handle.readBytes(bytesPerMb)).length > 0;) yield bytes;
    } finally {
      handle.close();
    }
  } finally {
    packed.release();
    folder?.release();
  }
};

function explain(cause: Error & { code?: string }): never {
  const code =
    cause.code === ErrorCodes.WRONG_PASSWORD ? 'file_password_protected' : 'file_damaged';
  throw new SatchelError(code, 'The entry could not be decrypted.', { cause });
}
