import { Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { migrate } from './migrations';
import type { Db, Tables } from './schema';

const connectionsPerNode = 16;
const migrationLock = 2;

function createPool(connectionString: string): Pool {
  // No moment, size or log position outgrows JavaScript's integers.
  const parsers = new TypeOverrides();
  for (const type of [types.builtins.INT8, types.builtins.NUMERIC]) {
    parsers.setTypeParser(type, Number);
  }
  const pool = new Pool({
    connectionString,
    types: parsers,
    max: connectionsPerNode,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    fallback_application_name: 'satchel',
    // A node that freezes inside a transaction would hold its organisation's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails the query that was using it, and the pool makes a new one.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

async function prepare(db: Db): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  if (rows[0]?.server_encoding !== 'UTF8') throw new Error('its encoding must be UTF8');
  // Kysely takes its own lock only after making its tables, which two nodes would make at once.
  await db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(${migrationLock})`.execute(connection);
    await migrate(connection);
    await sql`select pg_advisory_unlock(${migrationLock})`.execute(connection);
  });
}

/** Connects and migrates. Any number of nodes may do so at once. */
export async function openPostgres(url: string): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: createPool(url) }) });
  try {
    await prepare(db);
    return db;
  } catch (cause) {
    await db.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`The database cannot be used: ${message || code}`, { cause });
  }
}
