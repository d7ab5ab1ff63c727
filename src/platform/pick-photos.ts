import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ChosenFile } from '../container/ports';
import { chosenFromCache, pickerFailure } from './pick-files';

export const hasPhotoLibrary: boolean = true;

/** Through the system's picker, which shows the app only what is chosen. Empty if cancelled. */
export async function pickPhotos(): Promise<ChosenFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    // Together these keep the original bytes.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch(pickerFailure);
  return (assets ?? []).map(({ uri, fileName }) => chosenFromCache({ uri, name: fileName }));
}
