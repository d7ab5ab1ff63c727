import { imageMeta } from 'image-meta';
import { hasCode, SatchelError } from '../../../contract/errors';
import { bytesPerMb, limits } from '../../../contract/protocol';
import type { TypedSource } from '../../container/types';
import type { PixelSize } from '../../platform/image-types';
import { standInFor } from '../shown-part';
import type { ViewedDocument } from '../types';

export interface Picture {
  bytes: Uint8Array;
  mimeType: string;
  isRendition: boolean;
  /** What the original's header says, which may lie on its side. */
  stated: PixelSize | null;
}

/** The original where this platform shows it, unless it is `undecodable` or heavy. */
export async function loadPicture(
  document: ViewedDocument,
  undecodable: boolean,
): Promise<Picture> {
  const original = await document.part('content');
  const stated = await statedSize(original);
  if (stated && stated.width * stated.height > limits.imagePixels) {
    throw new SatchelError('image_too_large', 'The image is over 250 megapixels.');
  }
  const source = undecodable
    ? await document.part('rendition').catch((error: unknown) => {
        const outOfReach = hasCode(error, 'not_available_offline', 'preview_tool_missing');
        throw outOfReach ? undecodableError() : error;
      })
    : ((await standInFor(document)) ?? original);
  const isRendition = source !== original;
  const mimeType = isRendition ? source.mimeType : document.mimeType;
  return { bytes: await source.read(0, source.size), mimeType, isRendition, stated };
}

export const undecodableError = () => new SatchelError('file_damaged', 'The image is damaged.');

export const isDrawing = (mimeType: string) => mimeType === 'image/svg+xml';

async function statedSize(original: TypedSource): Promise<PixelSize | null> {
  if (isDrawing(original.mimeType)) return null;
  const head = await original.read(0, bytesPerMb);
  try {
    const { width, height } = imageMeta(head);
    return width > 0 && height > 0 ? { width, height } : null;
  } catch {
    // The decoder has the last word on a header that this library does not know.
    return null;
  }
}

/** A rendition, or a phone's decoding, can be smaller than the original, but it is upright. */
export function trueSize(decoded: PixelSize, stated: PixelSize | null): PixelSize {
  const turned = stated && { width: stated.height, height: stated.width };
  const isScaledDown = (size: PixelSize | null) =>
    size !== null &&
    size.width > decoded.width + 1 &&
    size.height > decoded.height + 1 &&
    Math.abs(decoded.width * size.height - decoded.height * size.width) <= size.width + size.height;
  return [stated, turned].find(isScaledDown) ?? decoded;
}
