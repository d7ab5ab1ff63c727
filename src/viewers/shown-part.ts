import { Platform } from 'react-native';
import { hasCode } from '../../contract/errors';
import {
  hasTraits,
  pictureBytes,
  shownPart,
  type ShownPart,
  type Traits,
} from '../../contract/parts';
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
    if (hasCode(error, 'preview_tool_missing')) return null;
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

/** The original of an image where this platform shows it and it is not heavy, else its rendition. */
export async function shownPictureOf(document: ViewedDocument): Promise<'content' | 'rendition'> {
  if ((await shownPartOf(document)) !== 'content') return 'rendition';
  if (document.sizeBytes <= pictureBytes.comfortable) return 'content';
  try {
    await document.part('rendition');
    return 'rendition';
  } catch (error) {
    if (document.sizeBytes > pictureBytes.most) throw error;
    return 'content';
  }
}
