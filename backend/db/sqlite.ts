import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { migrate } from './migrations';
import type { Db, Tables } from './schema';

/** Opens and migrates the database in `file`, which may be `:memory:`. */
export async function openSqlite(file: string): Promise<Db> {
  const sqlite = new Sqlite(file, { timeout: 15_000 });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('cache_size = -32000');
  sqlite.pragma('temp_store = MEMORY');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => sqlite.prepare(text),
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
