import { createHash } from 'node:crypto';

/** All that a gateway needs to prove who it is, and to know the server's proof. */
export interface GatewayToken {
  id: string;
  /** Of the SSH host key that the backend keeps for this gateway. */
  fingerprint: string;
  secret: string;
}

export const fingerprintOf = (publicKey: Buffer) =>
  createHash('sha256').update(publicKey).digest('base64url');

export const writeToken = ({ id, fingerprint, secret }: GatewayToken) =>
  [id, fingerprint, secret].join('.');

export function readToken(text: string): GatewayToken {
  const [, id, fingerprint, secret] =
    /^([\da-f-]{36})\.([\w-]{43})\.([\w-]{43})$/.exec(text.trim()) ?? [];
  if (id && fingerprint && secret) return { id, fingerprint, secret };
  throw new Error('This is not a gateway token. Copy all of it from Admin policy.');
}
