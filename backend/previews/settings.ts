import { dirname, join } from 'node:path';
import { limits } from '../../contract/protocol';
import { findProgram } from '../programs/find-program';

export interface PreviewSettings {
  soffice: string | null;
  ffmpeg: { ffmpeg: string; ffprobe: string } | null;
  officeSeconds: number;
  /** Starts nothing before a part is asked for, which suits short-lived servers. */
  onDemand: boolean;
}

export function previewSettings(env = process.env): PreviewSettings {
  const ffmpeg = findProgram('ffmpeg', env.SATCHEL_FFMPEG);
  const ffprobe = ffmpeg && findProgram('ffprobe', join(dirname(ffmpeg), 'ffprobe'));
  return {
    soffice: findProgram('soffice', env.SATCHEL_SOFFICE),
    ffmpeg: ffmpeg && ffprobe ? { ffmpeg, ffprobe } : null,
    officeSeconds: Number(env.SATCHEL_OFFICE_SECONDS) || limits.officeSeconds,
    onDemand: env.SATCHEL_PREVIEWS === 'on-demand',
  };
}

/** What an operator should know about this machine. */
export function previewWarnings({ soffice, ffmpeg }: PreviewSettings): string[] {
  return [
    !soffice && 'LibreOffice was not found, so Office files get no preview.',
    !ffmpeg &&
      'ffmpeg was not found, so videos get no thumbnail, and audio or video that a device cannot play gets no rendition.',
  ].filter((warning) => warning !== false);
}
