import { z } from 'zod';
import { platformName } from './devices';
import { id } from './model';

const secret = z.string().min(1).max(256);

/** The query of `GET /auth/authorize`, the hosted page. It redirects with `code` and `state`. */
export const authorizeQuery = z.object({
  org: z.string().max(64),
  redirect_uri: z.string().max(512),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: secret,
  lang: z.string().max(35).optional(),
});
export type AuthorizeQuery = z.infer<typeof authorizeQuery>;

/** `POST /auth/token`. A user and a `deviceUid` make one device; its earlier sessions end. */
export const codeExchange = z.object({
  code: secret,
  codeVerifier: secret,
  redirectUri: z.string().max(512),
  deviceUid: z.string().min(1).max(128),
  platform: platformName.exclude(['script']),
});
export type CodeExchange = z.infer<typeof codeExchange>;

/** `POST /auth/refresh`. A browser's refresh token travels in its HttpOnly cookie instead. */
export const refreshRequest = z.object({
  refreshToken: secret.nullable(),
  refreshProof: secret,
});
export type RefreshRequest = z.infer<typeof refreshRequest>;

export const refreshed = z.object({
  sessionToken: z.string(),
  /** Null for a browser. */
  refreshToken: z.string().nullable(),
  /** 32 bytes in base64 that wrap the container key. Sign-out and wipe delete them. */
  recoverySecret: z.string(),
});
export type Refreshed = z.infer<typeof refreshed>;

export const signedIn = refreshed.extend({
  userId: id,
  deviceId: id,
  /** Fixed for the session. Kept behind the passcode, so a locked device cannot refresh. */
  refreshProof: z.string(),
  /** Serves compliance, the event stream and `POST /auth/sign-out`, even after revocation. */
  deviceToken: z.string(),
});
export type SignedIn = z.infer<typeof signedIn>;
