import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

export interface Identity {
  cert: Buffer;
  key: Buffer;
}

function attempt<Result>(problem: string, step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw new Error(`${problem} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

/** Reads the certificate and its key, and refuses a pair that no client would accept. */
export function loadIdentity(certFile: string, keyFile: string): Identity {
  const cert = attempt('--tls-cert cannot be read', () => readFileSync(certFile));
  const key = attempt('--tls-key cannot be read', () => readFileSync(keyFile));
  const { validTo } = attempt('--tls-cert holds no certificate', () => new X509Certificate(cert));
  attempt("--tls-key is not the certificate's key, in PEM with no passphrase", () =>
    createSecureContext({ cert, key }),
  );
  if (Date.parse(validTo) < Date.now()) throw new Error(`--tls-cert expired on ${validTo}.`);
  return { cert, key };
}
