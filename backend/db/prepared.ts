import type { Compilable, CompiledQuery, Insertable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { dialectOf } from './dialect';
import type { Db, Tables } from './schema';

type Value = string | number | null;
type Arguments = (Value | readonly Value[])[];
type Build<Args extends Arguments, Row> = (db: Db, ...args: Args) => Compilable<Row>;

/** Stands in for a value while a query is built. */
class Slot {
  constructor(readonly index: number) {}
}

/**
 * For queries that most requests run, where building one costs more than running it. `build` is
 * called once for each length of the lists, with stand-ins: it may bind its arguments, not read them.
 */
export function prepared<Args extends Arguments, Row>(build: Build<Args, Row>) {
  const byShape = new LRUCache<string, CompiledQuery<Row>>({ max: 32 });

  function compile(db: Db, args: Args) {
    let count = 0;
    const nextSlot = () => new Slot(count++);
    const slots = args.map((arg) => (Array.isArray(arg) ? arg.map(nextSlot) : nextSlot()));
    return build(db, ...(slots as unknown as Args)).compile();
  }

  return async (db: Db, ...args: Args): Promise<Row[]> => {
    const shape = dialectOf(db) + args.map((arg) => (Array.isArray(arg) ? arg.length : ''));
    let query = byShape.get(shape);
    if (!query) byShape.set(shape, (query = compile(db, args)));
    const values = ([] as Value[]).concat(...args);
    const parameters = query.parameters.map((one) =>
      one instanceof Slot ? values[one.index] : one,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** As `prepared`, for a row that must exist. */
export function preparedOne<Args extends Arguments, Row>(build: Build<Args, Row>) {
  const run = prepared(build);
  return async (db: Db, ...args: Args): Promise<Row> => {
    const [row] = await run(db, ...args);
    if (!row) throw new Error('A row that must exist is missing.');
    return row;
  };
}

const inserts = new Map<string, (db: Db, values: Value[]) => Promise<unknown>>();

/** An insert of plain values, prepared once for each table and set of columns. */
export async function insertRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  const given = Object.entries(row).filter(([, value]) => value !== undefined);
  const columns = given.map(([column]) => column);
  const shape = `${table} ${columns}`;
  let insert = inserts.get(shape);
  if (!insert) {
    insert = prepared((into, values: Value[]) => {
      const slots = Object.fromEntries(columns.map((column, at) => [column, values[at]]));
      return into.insertInto(table).values(slots as typeof row);
    });
    inserts.set(shape, insert);
  }
  await insert(
    db,
    given.map(([, value]) => value as Value),
  );
}
