import { createHash } from 'node:crypto';

/** The same seed gives the same choices. Timing is the machine's, so a rerun may interleave otherwise. */
export function chanceFrom(seed) {
  let draws = 0;
  const below = (limit) =>
    createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32BE() % limit;
  const pick = (values) => values[below(values.length || 1)];
  return {
    below,
    pick,
    oneIn: (odds) => below(odds) === 0,
    weighted: (table) =>
      pick(Object.entries(table).flatMap(([name, { weight }]) => Array(weight).fill(name))),
  };
}
