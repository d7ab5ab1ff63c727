import { bucketPrefix } from './buckets';
import { stretchMatches, type Quest, type Stretch } from './quest';
import { pairQuery, probe, trigramQuery, walk } from './sqlite-matches';

/** Gives each next stretch of one search, by whichever way gets furthest for least. */
export function sqliteStretches() {
  let last: 'probe' | 'full walk' | 'thin walk' | undefined;
  let pairs: string | undefined;
  /** The bucket at which the last probe stopped. Another would stop there too, until it is passed. */
  let crowded: string | undefined;
  /** One that has too many candidates even for a probe of its own. */
  let overfull: string | undefined;

  return async (quest: Quest, after: Stretch['reached']): Promise<Stretch> => {
    const bucket = after ? bucketPrefix(after.value) : null;
    const isCrowded = bucket === crowded;
    // Walking a crowded bucket is quickest, unless its matches stand together further on.
    const mayProbe = isCrowded ? last === 'thin walk' && bucket !== overfull : last !== 'probe';
    // Most pairs of letters are common, and the first walk finds a page of them.
    const trigrams =
      mayProbe && (trigramQuery(quest.terms) || (last && (pairs ??= await pairQuery(quest))));
    if (!trigrams) {
      const stretch = await walk(quest, after);
      last = stretch.matches.length < stretchMatches / 10 ? 'thin walk' : 'full walk';
      return stretch;
    }
    const stretch = await probe(quest, trigrams, after, isCrowded);
    last = 'probe';
    crowded = bucketPrefix(stretch.reached?.value ?? '');
    if (isCrowded && stretch.reached === after) overfull = crowded;
    return stretch;
  };
}
