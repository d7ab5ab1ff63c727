import { hash, verify } from '@node-rs/argon2';
import { randomInt } from 'node:crypto';
import { passwordLength } from '../../contract/admin-rules';
import { SatchelError } from '../../contract/errors';

// Without the characters that are easily misread.
const alphabet = 'abcdefghjkmnpqrstuvwxyz23456789';

/** About 79 bits, in groups that are easy to type on a phone. */
export function generatePassword(): string {
  const group = () =>
    Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  const { min, max } = passwordLength;
  if (password.length < min || password.length > max) {
    throw new SatchelError('invalid_request', `A password has ${min} to ${max} characters.`);
  }
  return hash(password.normalize('NFKC'));
}

let decoy: Promise<string> | undefined;

/** Takes as long for an unknown user, so that timing does not tell who has an account. */
export async function passwordMatches(stored: string | undefined, password: string) {
  decoy ??= hashPassword(generatePassword());
  return verify(stored || (await decoy), password.normalize('NFKC'));
}
