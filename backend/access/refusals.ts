import { SatchelError } from '../../contract/errors';

/** Also for what exists but may not be seen, so that the two cannot be told apart. */
export const notFound = (what: string) => new SatchelError('not_found', `No such ${what}.`);

export const forbidden = (reason: string) => new SatchelError('forbidden', reason);
