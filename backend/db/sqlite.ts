import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { migrate } from './migrations';
import type { Db, Tables } from './schema';

/** PostgreSQL cannot store U+0000, and whatever is stored here may be restored there. */
function checked(values: readonly unknown[]): readonly unknown[] {
  if (!values.some((value) => typeof value === 'string' && value.includes('\0'))) return values;
  throw Object.assign(new Error('Text must not contain U+0000.'), { code: '22021' });
}

/** Rows come as arrays, since the driver takes nearly twice as long to make objects. */
function forKysely(statement: Sqlite.Statement): SqliteStatement {
  const { reader } = statement;
  const names = (reader ? statement.raw().columns() : []).map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  function named(cells: unknown) {
    const row = { ...blank };
    names.forEach((name, at) => (row[name] = (cells as unknown[])[at]));
    return row;
  }
  return {
    reader,
    all: (values) => statement.all(checked(values)).map(named),
    run: (values) => statement.run(checked(values)),
    *iterate(values) {
      for (const cells of statement.iterate(checked(values))) yield named(cells);
    },
  };
}

/** Opens and migrates the database in `file`, which may be `:memory:`. */
export async function openSqlite(file: string): Promise<Db> {
  const sqlite = new Sqlite(file, { timeout: 15_000 });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('cache_size = -32000');
  sqlite.pragma('temp_store = MEMORY');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => forKysely(sqlite.prepare(text)),
  });
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });

  // Kysely runs SQLite's migrations outside a transaction, where a crash would leave half of one.
  sqlite.exec('begin immediate');
  try {
    await migrate(db);
    sqlite.exec('commit');
  } catch (error) {
    sqlite.close();
    throw error;
  }
  return db;
}
