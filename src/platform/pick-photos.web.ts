// A browser's file picker offers the photo library by itself.
import type * as Phone from './pick-photos';

export const hasPhotoLibrary: typeof Phone.hasPhotoLibrary = false;
export { pickDocuments as pickPhotos } from './pick-files';
