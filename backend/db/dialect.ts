import { PostgresAdapter } from 'kysely';
import type { Db } from './schema';

export type Dialect = 'sqlite' | 'postgres';

export const dialectOf = (db: Db): Dialect =>
  db.getExecutor().adapter instanceof PostgresAdapter ? 'postgres' : 'sqlite';
