export const fileKinds = [
  'pdf',
  'document',
  'spreadsheet',
  'presentation',
  'image',
  'audio',
  'video',
  'archive',
  'text',
  'other',
] as const;
export type FileKind = (typeof fileKinds)[number];

const kindPatterns: [RegExp, FileKind][] = [
  [/^application\/pdf$/, 'pdf'],
  [/wordprocessingml|msword|ms-word|opendocument\.text|\/rtf$/, 'document'],
  [/spreadsheetml|ms-excel|opendocument\.spreadsheet/, 'spreadsheet'],
  [/presentationml|ms-powerpoint|opendocument\.presentation/, 'presentation'],
  [/^image\//, 'image'],
  [/^audio\//, 'audio'],
  [/^video\//, 'video'],
  [/^application\/zip$/, 'archive'],
  [/^text\/|[/+](json|xml|yaml|toml|sql|javascript|x-sh)$/, 'text'],
];

export function kindOf(mimeType: string): FileKind {
  return kindPatterns.find(([pattern]) => pattern.test(mimeType))?.[1] ?? 'other';
}

export function isOffice(mimeType: string): boolean {
  return ['document', 'spreadsheet', 'presentation'].includes(kindOf(mimeType));
}
