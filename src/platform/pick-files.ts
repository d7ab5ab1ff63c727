import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { SatchelError } from '../../contract/errors';
import type { ChosenFile } from '../container/ports';
import { removeIfPresent, writeFailure } from './files';
import { sweepPickers } from './plaintext';

const unreadable = (cause: unknown) =>
  new SatchelError('file_unreadable', 'The file could not be read.', { cause });

/** A picker or camera that fails leaves what it had written, and does not say where. */
export function pickerFailure(error: unknown): never {
  const failure = writeFailure(error);
  sweepPickers();
  throw failure instanceof SatchelError ? failure : unreadable(error);
}

/** A copy that a picker or the camera has left in the app's own storage. */
export function chosenFromCache({ uri, name }: { uri: string; name?: string | null }): ChosenFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    // Of the copy, since a cloud provider may state no size or a wrong one.
    size: file.size,
    async read(offset, length) {
      let handle;
      try {
        handle = file.open(FileMode.ReadOnly);
        handle.offset = offset;
        return handle.readBytes(length);
      } catch (cause) {
        throw unreadable(cause);
      } finally {
        handle?.close();
      }
    },
    discard: async () => removeIfPresent(file),
  };
}

/** Empty if the user cancels. */
export async function pickDocuments({ multiple = true } = {}): Promise<ChosenFile[]> {
  try {
    // iOS has made a copy already. Android gives a stream that may not seek unless it is copied.
    const copyToCacheDirectory = Platform.OS === 'android';
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory });
    return (assets ?? []).map(chosenFromCache);
  } catch (error) {
    return pickerFailure(error);
  }
}
