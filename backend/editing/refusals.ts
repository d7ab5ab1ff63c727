import { SatchelError } from '../../contract/errors';

export const tooLarge = (what: string) =>
  new SatchelError('edit_too_large', `The file is too large to edit: ${what}.`);

export const notEditable = (why: string, cause?: unknown) =>
  new SatchelError('edit_unsupported', `The file cannot be edited: ${why}.`, { cause });

export const isProtected = () =>
  new SatchelError('edit_protected', 'The file is protected against changes.');

export const cannotHold = (format: string) =>
  new SatchelError('edit_character_unsupported', `The text has a character that ${format} lacks.`);

export const noSuchField = (key: string) =>
  new SatchelError('invalid_request', `The file has no editable field ${key.slice(0, 200)}.`);
