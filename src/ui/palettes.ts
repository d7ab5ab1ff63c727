import type { FileKind } from '../../contract/file-kinds';

const light = {
  scheme: 'light' as 'light' | 'dark',
  page: '#f4f4f5',
  card: '#ffffff',
  tile: '#fafafa',
  /** Opaque, for what floats over other content. */
  raised: '#ffffff',
  track: '#e7e7ea',
  outline: 'rgba(24, 24, 27, 0.14)',
  text: '#18181b',
  secondary: '#52525b',
  accentFill: '#84cc16',
  onAccent: '#0f172a',
  accent: '#47730e',
  accentTint: '#e3f0cd',
  busy: '#a34a08',
  busyTint: '#f8ecdc',
  failure: '#b91c1c',
  failureTint: '#f3dede',
  /** On a fill of `accent`, `busy` or `failure`. */
  onStatus: '#ffffff',
  hover: 'rgba(24, 24, 27, 0.045)',
  scrim: 'rgba(8, 8, 13, 0.5)',
  shadow: 'rgba(8, 8, 13, 0.18)',
};

export type Palette = typeof light;

const dark: Palette = {
  scheme: 'dark',
  page: '#08080d',
  card: 'rgba(255, 255, 255, 0.05)',
  tile: 'rgba(255, 255, 255, 0.07)',
  raised: '#17171c',
  track: '#232329',
  outline: 'rgba(255, 255, 255, 0.08)',
  text: '#f3f4f6',
  secondary: '#a1a1aa',
  accentFill: '#a8cf3a',
  onAccent: '#0a140a',
  accent: '#a8cf3a',
  accentTint: '#1c2213',
  busy: '#f59e0b',
  busyTint: '#261b0d',
  failure: '#f25555',
  failureTint: '#260f14',
  onStatus: '#08080d',
  hover: 'rgba(255, 255, 255, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.55)',
};

/** The Viewer is black in either scheme, and its controls float over any picture. */
const viewer: Palette = { ...dark, page: '#000000', tile: 'rgba(38, 38, 42, 0.86)' };

export const palettes = { light, dark, viewer };

/** Colours that belong to content and do not follow the scheme. */
export const fixedColours = { paper: '#ffffff', ink: '#18181b' };

export const kindColours: Record<FileKind, string> = {
  pdf: '#dc2626',
  document: '#2563eb',
  spreadsheet: '#15803d',
  presentation: '#c2410c',
  image: '#be185d',
  audio: '#0e7490',
  video: '#7c3aed',
  archive: '#a16207',
  text: '#64748b',
  other: '#71717a',
};

export type Tone = 'text' | 'secondary' | 'accent' | 'busy' | 'failure' | 'onAccent' | 'onStatus';
