import { Platform } from 'react-native';
import { hasCode } from '../../contract/errors';
import { kindOf } from '../../contract/file-kinds';
import {
  hasTraits,
  passingRefusals,
  pictureBytes,
  shownPart,
  type ShownPart,
  type Traits,
} from '../../contract/parts';
import type { TypedSource } from '../container/types';
import type { ViewedDocument } from './types';

export async function readJsonPart<Value>(
  document: ViewedDocument,
  part: 'traits' | 'text',
): Promise<Value> {
  const source = await document.part(part);
  return JSON.parse(new TextDecoder().decode(await source.read(0, source.size))) as Value;
}

async function traitsOf(document: ViewedDocument): Promise<Traits | null> {
  if (!hasTraits(document.mimeType)) return null;
  try {
    return await readJsonPart<Traits>(document, 'traits');
  } catch (error) {
    // A player finds out by itself whether it can play the original.
    const isRecording = kindOf(document.mimeType) !== 'image';
    if (isRecording && hasCode(error, 'preview_too_heavy', ...passingRefusals)) return null;
    // The backend never saw an entry behind a password, so offline it is tried as it is.
    if (document.depth > 0 && hasCode(error, 'not_available_offline', 'unreachable')) return null;
    throw error;
  }
}

/** The part of a document that this platform can show. */
export async function shownPartOf(document: ViewedDocument): Promise<ShownPart> {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return shownPart(document.mimeType, platform, await traitsOf(document));
}

/** The rendition of an image that is heavy or foreign to this platform, else null. */
export async function standInFor(image: ViewedDocument): Promise<TypedSource | null> {
  const showable = (await shownPartOf(image)) === 'content';
  if (showable && image.sizeBytes <= pictureBytes.comfortable) return null;
  return image.part('rendition').catch((error: unknown) => {
    if (showable && image.sizeBytes <= pictureBytes.most) return null;
    throw error;
  });
}
