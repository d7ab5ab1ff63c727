import { SatchelError } from '../../../contract/errors';

export const unreachable = (detail: string) =>
  new SatchelError('repository_unreachable', `The repository does not answer: ${detail}.`);

/** A failure that a change at the source can cause, so asking again at once may help. */
export class MayPass extends SatchelError {
  constructor({ code, message }: SatchelError) {
    super(code, message);
  }
}

export const refused = (detail: string) =>
  new SatchelError('repository_refused', `The repository refused: ${detail}.`);

export const signInRefused = (detail = 'check the user name and password') =>
  new SatchelError('repository_sign_in_refused', `The repository refused sign-in: ${detail}.`);

export const nothingThere = (detail = 'it has no such folder') =>
  new SatchelError('repository_not_found', `The repository's address is wrong: ${detail}.`);

export const sourceFull = () =>
  new SatchelError('repository_full', 'The repository has no space left.');

export const nameTaken = () =>
  new SatchelError('already_exists', 'The repository already has something by that name.');

export const changedAtSource = () =>
  new SatchelError('version_conflict', 'The file has just changed in its repository.');

/** Keeps the system's code alone: other fields of a network error can hold the request. */
export function asSourceFailure(error: unknown): SatchelError {
  if (error instanceof SatchelError) return error;
  const { code = 'the connection failed' } = error as NodeJS.ErrnoException;
  if (/CERT|SSL|TLS|UNABLE_TO_|EPROTO/.test(code)) {
    const message = `No secure connection to the repository could be made: ${code}.`;
    return new SatchelError('repository_certificate_invalid', message);
  }
  return unreachable(code);
}
