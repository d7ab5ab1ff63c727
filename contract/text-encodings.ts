/** By the names that people know from their editors, which iconv-lite takes as they are. */
export const encodings = [
  'UTF-8',
  'UTF-16LE',
  'UTF-16BE',
  'Windows-1250',
  'Windows-1251',
  'Windows-1252',
  'Windows-1254',
  'Windows-1256',
  'Macintosh',
  'Shift_JIS',
  'GB18030',
  'Big5',
  'CP949',
] as const;
export type Encoding = (typeof encodings)[number];

const windowsEncodings: Record<string, Encoding> = {
  ar: 'Windows-1256',
  cs: 'Windows-1250',
  ja: 'Shift_JIS',
  ko: 'CP949',
  pl: 'Windows-1250',
  ru: 'Windows-1251',
  tr: 'Windows-1254',
  'zh-Hans': 'GB18030',
  'zh-Hant': 'Big5',
};

/** UTF-16 shows in the first two bytes: by its mark, or by the zero half of a Latin letter. */
export function wideEncodingOf([first, second]: Uint8Array): Encoding | null {
  if ((first === 0xff && second === 0xfe) || (first && second === 0)) return 'UTF-16LE';
  if ((first === 0xfe && second === 0xff) || (first === 0 && second)) return 'UTF-16BE';
  return null;
}

export function isMostlyValid(text: string): boolean {
  if (!text.includes('\ufffd')) return true;
  const beyondAscii = text.replace(/[\0-\x7f]+/g, '');
  return beyondAscii.replace(/\ufffd/g, '').length >= beyondAscii.length * 0.8;
}

/** What Windows saves in for this language. */
export const codePageOf = (language: string): Encoding =>
  windowsEncodings[language] ?? 'Windows-1252';
