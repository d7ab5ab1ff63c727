const batchSize = 1000;

/** Runs a query over ids in batches that fit any engine's limit on parameters. */
export async function inBatches<Id, Row>(
  ids: Iterable<Id>,
  query: (batch: Id[]) => Promise<Row[]>,
): Promise<Row[]> {
  const distinct = [...new Set(ids)];
  const found: Row[][] = [];
  for (let start = 0; start < distinct.length; start += batchSize) {
    found.push(await query(distinct.slice(start, start + batchSize)));
  }
  return found.flat();
}
