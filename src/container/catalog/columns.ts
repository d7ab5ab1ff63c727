/** Rows by field, which halves their JSON. A field that is alike in all rows is given once. */
export interface Columns<Row> {
  count: number;
  alike: Partial<Row>;
  differing: { [Field in keyof Row]?: Row[Field][] };
}

/** All rows must have the same fields. */
export function toColumns<Row extends object>(rows: Row[]): Columns<Row> {
  const columns: Columns<Row> = { count: rows.length, alike: {}, differing: {} };
  for (const field of Object.keys(rows[0] ?? {}) as (keyof Row)[]) {
    const values = rows.map((row) => row[field]);
    const first = JSON.stringify(values[0]);
    if (values.every((value) => value === values[0] || JSON.stringify(value) === first)) {
      columns.alike[field] = values[0];
    } else columns.differing[field] = values;
  }
  return columns;
}

export function fromColumns<Row>({ count, alike, differing }: Columns<Row>): Row[] {
  const fields = Object.keys(differing) as (keyof Row)[];
  // With every field in place, each copy is made in one step.
  const pattern = { ...alike, ...differing } as Row;
  return Array.from({ length: count }, (_, at) => {
    const row = { ...pattern };
    for (const field of fields) row[field] = differing[field]![at]!;
    return row;
  });
}
