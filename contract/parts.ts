/**
 * The bytes that viewing a file can need, each served at `/files/{id}/{part}`.
 * `entries/{sha256}/...` is made from the file inside a zip that has that checksum.
 */
export type Part = 'content' | DerivedPart | `entries/${string}/${DerivedPart}`;

export const derivedParts = ['preview.pdf', 'thumbnail', 'rendition', 'text'] as const;
export type DerivedPart = (typeof derivedParts)[number];
