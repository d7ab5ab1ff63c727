import { sql, type Migration } from 'kysely';
import { dialectOf, type Dialect } from '../dialect';

/** Gives PostgreSQL's columns the meaning that SQLite's have: byte order, and 64 bits. */
const forPostgres = (statement: string) =>
  statement.replace(/ text\b/g, ' text collate "C"').replace(/ integer\b/g, ' bigint');

/**
 * A migration from SQL that both engines run, or from a text for each. A statement ends at a
 * semicolon that is followed by an unindented line.
 */
export function script(text: string | Record<Dialect, string>): Migration {
  return {
    async up(db) {
      const dialect = dialectOf(db);
      const whole = typeof text === 'string' ? text : text[dialect];
      for (const statement of whole.split(/(?<=;)\n+(?!end;)(?=\S)/)) {
        await sql.raw(dialect === 'postgres' ? forPostgres(statement) : statement).execute(db);
      }
    },
  };
}
