// Rules that a form checks as the backend does. Free of zod, which the app's bundle leaves out.

export const policyRanges = {
  offlineMaxDays: { min: 1, max: 30 },
  maxUploadMb: { min: 1, max: 1_000_000 },
  wipeAfterFailedUnlocks: { min: 1, max: 100 },
} as const;

export const passwordLength = { min: 10, max: 1024 };

export const maxDisplayNameLength = 255;
export const maxEmailLength = 254;
