// Credentials that the server must be able to read again, such as a repository's password.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SatchelError } from '../contract/errors';

const [nonceBytes, tagBytes] = [12, 16];

interface KeyHolder {
  secretKey: Buffer;
}

export const secretKeyFile = (dataDir: string) => join(dataDir, 'secret.key');

async function keptSecret(dataDir: string): Promise<string> {
  const file = secretKeyFile(dataDir);
  if (!existsSync(file)) {
    // A link never replaces, so two processes that start at once end up with the same key.
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    await link(draft, file)
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'EEXIST') throw error;
      })
      .finally(() => rm(draft));
  }
  return readFile(file, 'utf8');
}

/** From the operator's secret, or else from one that is made once and kept in the data folder. */
export async function loadSecretKey(dataDir: string, given?: string): Promise<Buffer> {
  const secret = (given ?? (await keptSecret(dataDir))).trim();
  return Buffer.from(hkdfSync('sha256', secret, '', 'satchel stored credentials', 32));
}

/** `purpose` names what the secret belongs to, and it opens for no other. */
export function seal({ secretKey }: KeyHolder, purpose: string, secret: string): string {
  const nonce = randomBytes(nonceBytes);
  const cipher = createCipheriv('aes-256-gcm', secretKey, nonce).setAAD(Buffer.from(purpose));
  const sealed = [nonce, cipher.update(secret, 'utf8'), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(sealed).toString('base64url');
}

export function unseal({ secretKey }: KeyHolder, purpose: string, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64url');
  try {
    const cipher = createDecipheriv('aes-256-gcm', secretKey, bytes.subarray(0, nonceBytes));
    cipher.setAAD(Buffer.from(purpose)).setAuthTag(bytes.subarray(-tagBytes));
    const body = bytes.subarray(nonceBytes, -tagBytes);
    return Buffer.concat([cipher.update(body), cipher.final()]).toString();
  } catch {
    throw new SatchelError(
      'secret_unreadable',
      'A stored credential was sealed under another secret key. Restore SATCHEL_SECRET_KEY, or enter the credential again.',
    );
  }
}
