import type { PlatformName } from './devices';
import type { ErrorCode } from './errors';
import { isOffice, kindOf } from './file-kinds';
import { bytesPerMb } from './protocol';

/**
 * The bytes that viewing a file can need, each served at `/files/{id}/{part}`.
 * `entries/{sha256}/...` is made from the file inside a zip that has that checksum.
 */
export type Part = 'content' | DerivedPart | `entries/${string}/${DerivedPart}`;

export const derivedParts = ['preview.pdf', 'thumbnail', 'rendition', 'text', 'traits'] as const;
export type DerivedPart = (typeof derivedParts)[number];

/** The `text` part, in JSON: the text of each page of the PDF or of its preview. */
export interface PageTexts {
  pages: string[];
}

/** The `traits` part, in JSON: what a file's type does not tell about how to show it. */
export interface Traits {
  /** Of the main tracks, by ffmpeg's names. Video that is not 8-bit 4:2:0 is `codec/pixels`. */
  codecs?: string[];
  pages?: number;
}

/** Refusals that may not hold next time, so a device that kept one asks again later. */
export const passingRefusals: readonly ErrorCode[] = [
  'preview_failed',
  'preview_timed_out',
  'preview_tool_missing',
  'server_storage_full',
  'internal',
];

export type ShownPart = 'content' | 'preview.pdf' | 'rendition';

const words = (list: string) => list.trim().split(/\s+/);

const commonTypes = words(`
  image/jpeg image/png image/apng image/gif image/webp
  audio/mpeg audio/mp4 audio/aac audio/wav audio/flac video/mp4 video/quicktime`);
const commonCodecs = words('h264 aac mp3 flac pcm_u8 pcm_s16le pcm_s24le');

/** What each platform shows by itself. `web` is what Chrome, Firefox and Safari all show. */
const built: Record<PlatformName, { types: string[]; codecs: string[] }> = {
  script: { types: [], codecs: [] },
  web: {
    types: words('image/avif image/bmp image/svg+xml video/webm audio/webm'),
    codecs: words('vp8 vp9 opus vorbis'),
  },
  ios: {
    types: words('image/heic image/avif image/bmp'),
    codecs: words('hevc hevc/yuv420p10le alac ac3 eac3'),
  },
  android: {
    types: words('video/webm audio/webm audio/ogg'),
    codecs: words('hevc vp8 vp9 opus vorbis'),
  },
};

/** Whether a recording that some platform plays as it is has a picture, with or without sound. */
export function hasPictureTrack({ codecs = [] }: Traits): boolean {
  return codecs.some((codec) => /^(h264|hevc|vp8|vp9)\b/.test(codec));
}

/** Whether a viewer reads the `traits` part before it calls `shownPart`. */
export function hasTraits(mimeType: string): boolean {
  return mimeType === 'image/tiff' || /^(audio|video)\//.test(mimeType);
}

/** The part that a viewer shows. `traits` is null if the file has none or they were refused. */
export function shownPart(
  mimeType: string,
  platform: PlatformName,
  traits: Traits | null,
): ShownPart {
  if (isOffice(mimeType) || (traits?.pages ?? 1) > 1) return 'preview.pdf';
  if (!['image', 'audio', 'video'].includes(kindOf(mimeType))) return 'content';
  const { types, codecs } = built[platform];
  const knowsType = commonTypes.includes(mimeType) || types.includes(mimeType);
  const knowsCodec = (codec: string) => commonCodecs.includes(codec) || codecs.includes(codec);
  return knowsType && (traits?.codecs ?? []).every(knowsCodec) ? 'content' : 'rendition';
}

/** A picture is held several times over on its way to the screen, so a heavy one is not shown. */
export const pictureBytes = {
  /** Above this its rendition is. */
  comfortable: 32 * bytesPerMb,
  /** Up to this the original stands in for a rendition that cannot be had. */
  most: 64 * bytesPerMb,
};

/** Whether the `text` part exists. Browsers do without it, since pdf.js reads text itself. */
export function hasPageTexts(mimeType: string): boolean {
  return mimeType === 'application/pdf' || isOffice(mimeType);
}

export function hasThumbnail(mimeType: string): boolean {
  return hasPageTexts(mimeType) || /^(image|video)\//.test(mimeType);
}

/** Every derived part that a viewer asks for, whether of a file or of an entry in a zip. */
export function partsToView(
  { mimeType, sizeBytes }: { mimeType: string; sizeBytes: number },
  platform: PlatformName,
  traits: Traits | null,
): DerivedPart[] {
  const shown = shownPart(mimeType, platform, traits);
  const heavy = kindOf(mimeType) === 'image' && sizeBytes > pictureBytes.comfortable;
  return [
    ...(hasTraits(mimeType) ? (['traits'] as const) : []),
    ...(shown === 'content' ? [] : [shown]),
    ...(shown === 'content' && heavy ? (['rendition'] as const) : []),
    ...(hasPageTexts(mimeType) && platform !== 'web' ? (['text'] as const) : []),
  ];
}
