import { SatchelError } from './errors';

export const maxNameLength = 255;

const forbiddenCharacter = /[/\\:*?"<>|\u0000-\u001f\u007f-\u009f]/;

/** The name as it is stored. Throws an error whose code says which part of the rule is broken. */
export function cleanName(typed: string): string {
  const name = typed.trim().normalize('NFC');
  if (name === '') throw new SatchelError('name_empty', 'A name cannot be empty.');
  if ([...name].length > maxNameLength) {
    throw new SatchelError('name_too_long', `A name has at most ${maxNameLength} characters.`);
  }
  if (forbiddenCharacter.test(name)) {
    throw new SatchelError(
      'name_forbidden_character',
      'A name cannot contain / \\ : * ? " < > | or control characters.',
    );
  }
  if (name === '.' || name === '..') {
    throw new SatchelError('name_reserved', 'A name cannot be "." or "..".');
  }
  return name;
}

/** For a new name made from one that came from an internal repository, where any is allowed. */
export const withoutForbidden = (name: string) =>
  name.replace(new RegExp(forbiddenCharacter, 'g'), '_');

/** Two names in one folder are duplicates when these keys are equal. */
export function duplicateKey(name: string): string {
  // Σ has two lower cases, and that of İ is two characters.
  return name.normalize('NFC').replace(/İ/g, 'i').toLowerCase().replace(/ς/g, 'σ');
}

/** Lower case and without the dot; empty if the name has none. */
export function extensionOf(name: string): string {
  return /.\.([^.\s]{1,16})$/.exec(name)?.[1]?.toLowerCase() ?? '';
}

/** `report.pdf` and `2` give `report (2).pdf`, shortened where the limit demands it. */
export function withSuffix(name: string, suffix: string | number, kind: 'file' | 'folder'): string {
  const dot = kind === 'file' && extensionOf(name) ? name.lastIndexOf('.') : name.length;
  const tail = ` (${suffix})${name.slice(dot)}`;
  return [...name.slice(0, dot)].slice(0, maxNameLength - [...tail].length).join('') + tail;
}

/** Organisation codes ignore case and surrounding spaces. */
export function cleanOrganisationCode(typed: string): string {
  const code = typed.trim().normalize('NFC').toLowerCase();
  if (code.length < 3 || code.length > 32) {
    throw new SatchelError('organisation_code_invalid', 'A code has 3 to 32 characters.');
  }
  return code;
}
