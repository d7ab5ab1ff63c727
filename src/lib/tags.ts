import { duplicateKey } from '../../contract/names';

export const maxTags = 32;
export const maxTagLength = 64;

/** Adds the comma-separated tags that are new. Null if the result is past a limit. */
export function withTypedTags(tags: string[], typed: string): string[] | null {
  const all = [...tags];
  for (const part of typed.split(/[,，、،]/)) {
    const tag = part.trim().normalize('NFC');
    if (tag && !all.some((other) => duplicateKey(other) === duplicateKey(tag))) all.push(tag);
  }
  return all.length <= maxTags && all.every((tag) => tag.length <= maxTagLength) ? all : null;
}
