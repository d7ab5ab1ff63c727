/** Makes the file at `output` from the one at `input`, whose type is `mimeType`. */
export interface Conversion {
  input: string;
  mimeType: string;
  output: string;
}

export const thumbnailSide = 256;

/** A file inside a zip that some platform needs a derived part of. */
export interface ListedEntry {
  checksum: string;
  mimeType: string;
  sizeBytes: number;
}

export const devicePlatforms = ['web', 'ios', 'android'] as const;
