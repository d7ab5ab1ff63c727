// Seeded damage for tests of routes and parsers. SATCHEL_FUZZ multiplies every number of cases.
import { createHash } from 'node:crypto';

export const fuzzScale = Number(process.env.SATCHEL_FUZZ ?? 1);
const firstSeed = Number(process.env.SATCHEL_FUZZ_SEED ?? 1);

/** None names a host. */
export const oddTexts = [
  ...['', ' ', '\0', 'a\0b', '\r\n', '\t', '.', '..', '../..', '/', '\\', '%', '%00', '%E0%A4%A'],
  ...[
    '_',
    '*',
    '"',
    "'",
    "' or 1=1 --",
    '"a" OR "',
    '<b>',
    '&amp;',
    '$&',
    '${a}',
    '[',
    '(?<',
    '{}',
  ],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'Infinity', 'true'],
  ...['0', '-1', '1.5', '1e400', '0x10', '2147483648', '9007199254740993', '9'.repeat(400)],
  ...['\ud800', 'a\udc00', '\ufeff', '\uffff', '\u202e', '\u0301\u0301', 'İß', 'ﷺ', '👩‍👩‍👧', '日本語'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2030-02-31T00:00:00Z'],
  ...['a'.repeat(255), 'ﷺ'.repeat(255), 'é'.repeat(256), 'a '.repeat(100), 'a'.repeat(5000)],
];

export const oddNumbers = [
  0,
  -1,
  1.5,
  255,
  65_536,
  2 ** 31,
  2 ** 32,
  2 ** 53 - 1,
  1 - 2 ** 53,
  1e308,
];

export type Chance = ReturnType<typeof chanceOf>;

export function chanceOf(seed: string) {
  let [pool, used] = [Buffer.from(seed), Infinity];
  function below(limit: number): number {
    if (used >= 64) [pool, used] = [createHash('sha512').update(pool).digest(), 0];
    return pool.readUInt32BE((used += 4) - 4) % Math.max(1, limit);
  }
  const pick = <Value>(values: readonly Value[]) => values[below(values.length)]!;
  const bytes = (length: number) => Buffer.from(Array.from({ length }, () => below(256)));

  /** A few cuts, flips, repeats and extreme lengths. Half fall near an end, where headers are. */
  function damage(original: Uint8Array): Buffer {
    let data = Buffer.from(original);
    for (let changes = 1 + below(4); changes > 0; changes--) {
      const near = below(Math.min(data.length, 200));
      const at = pick([near, data.length - near, below(data.length), below(data.length)]);
      const put = (piece: Uint8Array, over: number) =>
        Buffer.concat([data.subarray(0, at), piece, data.subarray(at + over)]);
      const width = pick([1, 2, 4, 8]);
      data = pick([
        () => put(bytes(1), 1),
        () => put(bytes(width), width),
        () => put(Buffer.alloc(width, pick([0, 1, 0x7f, 0x80, 0xff])), width),
        () => put(Buffer.of((data[at] ?? 0) + pick([1, -1])), 1),
        () => put(bytes(0), 1 + below(32)),
        () => put(data.subarray(below(data.length)).subarray(0, below(200)), 0),
        () => data.subarray(0, at),
      ])();
    }
    return data;
  }

  /** Swaps words and numbers for odd ones, which keeps more of a text's grammar than `damage`. */
  function garble(text: string, words: readonly string[] = oddTexts, pattern = /\w+|\W/g): string {
    for (let changes = 1 + below(3); changes > 0; changes--) {
      const found = [...text.matchAll(pattern)];
      if (found.length === 0) break;
      const { index, 0: word } = pick(found);
      const other = pick([pick(words), pick(words), pick(found)[0], word + word, '']);
      text = text.slice(0, index) + other + text.slice(index + word.length);
    }
    return text;
  }

  return { below, pick, bytes, damage, garble, oneIn: (odds: number) => below(odds) === 0 };
}

/** Each case has a seed of its own, which a failure names. Gives how often each outcome came. */
export async function eachCase(
  title: string,
  usualCount: number,
  attempt: (chance: Chance) => Promise<string> | string,
): Promise<Record<string, number>> {
  const outcomes: Record<string, number> = {};
  for (let seed = firstSeed; seed < firstSeed + usualCount * fuzzScale; seed++) {
    try {
      const outcome = await attempt(chanceOf(`${title} ${seed}`));
      outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    } catch (cause) {
      throw new Error(`${title} fails at SATCHEL_FUZZ_SEED=${seed}`, { cause });
    }
  }
  return outcomes;
}
