import type { DecodeName } from '../../../contract/archive/entry-paths';

/** The code pages in which Windows writes a zip's names, by iconv-lite's names. */
export const nameEncodings = {
  'utf-8': { known: 'UTF-8', group: 'unicode' },
  cp437: { known: 'CP437', group: 'english' },
  cp850: { known: 'CP850', group: 'western' },
  cp852: { known: 'CP852', group: 'central' },
  cp866: { known: 'CP866', group: 'cyrillic' },
  cp857: { known: 'CP857', group: 'turkish' },
  cp720: { known: 'CP720', group: 'arabic' },
  shift_jis: { known: 'Shift JIS', group: 'japanese' },
  cp949: { known: 'EUC-KR', group: 'korean' },
  gbk: { known: 'GBK', group: 'simplified' },
  big5: { known: 'Big5', group: 'traditional' },
  'windows-1252': { known: 'Windows-1252', group: 'western' },
  'windows-1251': { known: 'Windows-1251', group: 'cyrillic' },
} as const;
export type NameEncoding = keyof typeof nameEncodings;

const byLanguage: Record<string, NameEncoding> = {
  en: 'cp437',
  ar: 'cp720',
  cs: 'cp852',
  pl: 'cp852',
  ru: 'cp866',
  tr: 'cp857',
  ja: 'shift_jis',
  ko: 'cp949',
  'zh-Hans': 'gbk',
  'zh-Hant': 'big5',
};

export const usualEncoding = (language: string): NameEncoding => byLanguage[language] ?? 'cp850';

/** No TextDecoder knows the DOS code pages, and Hermes's knows only UTF-8. */
export async function nameDecoder(encoding: NameEncoding): Promise<DecodeName | undefined> {
  if (encoding === 'utf-8') return undefined;
  const { decodeLegacy } = await import('../code-pages');
  return (bytes) => decodeLegacy(bytes, encoding);
}
