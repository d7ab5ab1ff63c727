import { SatchelError } from '../../contract/errors';

export const damaged = (what: string, cause?: unknown) =>
  new SatchelError('file_damaged', `The ${what} is damaged and cannot be read.`, { cause });

export const passwordProtected = (what: string) =>
  new SatchelError('file_password_protected', `The ${what} is password-protected.`);

export const unsupported = (message: string) => new SatchelError('preview_unsupported', message);

export const tooHeavy = (message: string) => new SatchelError('preview_too_heavy', message);

export const crashed = (program: string) =>
  new SatchelError('preview_failed', `${program} crashed or ran out of memory on it.`);

export const toolMissing = (program: string) =>
  new SatchelError('preview_tool_missing', `${program} is not installed on the server.`);

/** Any failure as an error that a client can be given. */
export function asRefusal(error: unknown): SatchelError {
  if (error instanceof SatchelError) return error;
  return /ENOSPC|EDQUOT|No space left/.test(String(error))
    ? new SatchelError('server_storage_full', 'The server has no room for the preview.')
    : new SatchelError('internal', 'The preview could not be made.', { cause: error });
}
