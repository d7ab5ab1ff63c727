import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { hardware, nativeCall, sandbox } from '../hardware';
import { place } from './document-picker';

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

export const launchImageLibraryAsync = nativeCall(() => {
  const assets = hardware.filesToPick.splice(0).map(({ name, content }) => ({
    fileName: name,
    uri: place(path.join(sandbox.cache, 'ImagePicker', randomUUID() + path.extname(name)), content),
  }));
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
});
