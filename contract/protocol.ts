// Values that both sides need at run time. Free of zod, which the app's bundle leaves out.
import type { Policy } from './model';

export const headers = {
  /** On every API reply, in epoch milliseconds. A reply without it is not from Satchel. */
  time: 'satchel-time',
  /** Lets a locked or revoked device hear of a block or a wipe. It opens no content. */
  deviceToken: 'satchel-device-token',
  fileId: 'satchel-file-id',
} as const;

export const phoneRedirectUri = 'satchel://signed-in';
export const webRedirectPath = '/app/signed-in';

/** The reasons that the backend gives by itself, which the app translates. */
export const complianceReasons = {
  rooted: 'Policy: rooted device',
  notEnrolled: 'Device not enrolled',
  flagged: 'Blocked by your administrator',
  otherDeviceFlagged: 'Another of your devices is blocked',
} as const;

export const defaultPolicy: Omit<Policy, 'id'> = {
  allowOffline: true,
  offlineMaxDays: 14,
  allowOpenIn: false,
  allowPrint: false,
  allowCopy: false,
  allowScreenshot: false,
  allowExternalLinks: false,
  maxUploadMb: 500,
  passcodeRequired: true,
  wipeAfterFailedUnlocks: 10,
};

export const bytesPerMb = 1024 * 1024;

export const limits = {
  jsonBytes: bytesPerMb,
  folderDepth: 64,
  listingPage: 10_000,
  /** Ids in one request to `/sync` or `/offline/*`, and in one reply from `/changes`. */
  idsPerRequest: 1000,
  bundleBytes: 8 * bytesPerMb,
  archiveEntries: 500_000,
  archiveDepth: 3,
  imagePixels: 250_000_000,
  officeBytes: 200 * bytesPerMb,
  officeSeconds: 120,
  deletedDays: 30,
  linkDays: 90,
} as const;

export const languages = [
  'en',
  'ar',
  'cs',
  'de',
  'es',
  'fr',
  'it',
  'ja',
  'ko',
  'nl',
  'pl',
  'pt-BR',
  'ru',
  'sv',
  'tr',
  'zh-Hans',
  'zh-Hant',
] as const;
export type Language = (typeof languages)[number];

export const sortFields = ['name', 'date', 'size'] as const;
export type SortField = (typeof sortFields)[number];
