import { getDocumentAsync } from 'expo-document-picker';
import { chosenFromBrowser } from './browser-file';
import type * as Phone from './pick-files';

export const pickDocuments = (async ({ multiple = true } = {}) => {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => {
    URL.revokeObjectURL(uri);
    return file ? [chosenFromBrowser(file)] : [];
  });
}) satisfies typeof Phone.pickDocuments;
