// Whole tables, whatever their columns. They are found in the schema, so new ones are covered.
import { Kysely, sql } from 'kysely';
import { dialectOf } from '../db/dialect';
import type { Db } from '../db/schema';

export type Row = Record<string, string | number | null>;

/** With a table's widest row, within every engine's limit on parameters. */
const rowsPerBatch = 500;

/** These say how this installation stores things, or are rebuilt from other tables. */
const notCarried = new Set([
  'backupHolds',
  'blobPieces',
  'discardedBlobs',
  'keyMark',
  'searchPlaces',
  'sharedParts',
]);

const untyped = (db: Db) => db as unknown as Kysely<Record<string, Row>>;

export async function carriedTables(db: Db): Promise<string[]> {
  const listing = {
    sqlite: sql<{ name: string }>`
      select name from pragma_table_list where schema = 'main' and type = 'table'`,
    postgres: sql<{ name: string }>`
      select tablename as name from pg_tables where schemaname = current_schema()`,
  };
  const { rows } = await listing[dialectOf(db)].execute(db);
  return rows
    .map(({ name }) => name)
    .filter((name) => !/^(sqlite|kysely)_/.test(name) && !notCarried.has(name))
    .sort();
}

export async function migrationsApplied(db: Db): Promise<string[]> {
  const rows = await untyped(db).selectFrom('kysely_migration').select('name').execute();
  return rows.map(({ name }) => String(name)).sort();
}

export async function holdsData(db: Db): Promise<boolean> {
  for (const table of await carriedTables(db)) {
    if (await untyped(db).selectFrom(table).selectAll().limit(1).executeTakeFirst()) return true;
  }
  return false;
}

/** Needs a transaction. */
export async function* readTable(db: Db, table: string): AsyncIterable<Row[]> {
  const all = untyped(db).selectFrom(table).selectAll();
  if (dialectOf(db) === 'sqlite') {
    let batch: Row[] = [];
    for await (const row of all.stream()) {
      if (batch.push(row) < rowsPerBatch) continue;
      yield batch;
      batch = [];
    }
    if (batch.length > 0) yield batch;
    return;
  }
  await sql`declare reading no scroll cursor for ${all}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(rowsPerBatch)} from reading`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close reading`.execute(db);
}

export async function addRows(db: Db, table: string, rows: Row[]): Promise<void> {
  await untyped(db).insertInto(table).values(rows).execute();
}

/** Lets `load` add rows in any order, and checks their references at the end. Needs a transaction. */
export async function checkingReferencesLast(db: Db, load: () => Promise<void>): Promise<void> {
  if (dialectOf(db) === 'sqlite') {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    return load();
  }
  const { rows } = await sql<{ remove: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
  `.execute(db);
  for (const { remove } of rows) await sql.raw(remove).execute(db);
  await load();
  for (const { add } of rows) await sql.raw(add).execute(db);
  await sql`analyze files, folders, "fileVersions"`.execute(db);
}
