import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { SatchelError } from '../../contract/errors';

/** The last row of a page. The next page starts after it, whatever was added or removed since. */
export interface Place {
  value: string | number;
  id: string;
}

const cursorFields = z.tuple([z.string(), z.union([z.string(), z.int()]), z.string()]);

export function cursorAt(list: string, { value, id }: Place): string {
  return Buffer.from(JSON.stringify([list, value, id])).toString('base64url');
}

/** Refuses a cursor that belongs to none of these lists. */
export function readCursor(cursor: string | undefined, ...lists: string[]) {
  if (!cursor) return null;
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    const [list, value, id] = cursorFields.parse(JSON.parse(text));
    return { list: z.enum(lists).parse(list), value, id };
  } catch {
    throw new SatchelError('invalid_request', 'The cursor is not from this list and order.');
  }
}

/** The rows that follow `place` when ordered by `column` and then id. */
export function beyond(place: Place | null, column: string, order: 'asc' | 'desc') {
  if (!place) return sql<SqlBool>`true`;
  const operator = sql.raw(order === 'asc' ? '>' : '<');
  return sql<SqlBool>`(${sql.ref(column)}, id) ${operator} (${place.value}, ${place.id})`;
}
