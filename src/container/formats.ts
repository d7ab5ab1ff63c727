import { SatchelError } from '../../contract/errors';

/** The version of every stored format: docs/security.md describes them. */
export const format = 1;

export const encodeRecord = (value: unknown): string => JSON.stringify({ format, value });

export function decodeRecord<Value>(text: string): Value {
  const record = JSON.parse(text) as { format: number; value: Value };
  if (record.format > format) {
    throw new SatchelError('format_too_new', 'A newer version of Satchel stored this container.');
  }
  return record.value;
}
