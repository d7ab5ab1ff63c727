// PostgreSQL's planner chooses between the trigram index and a walk through the names by itself.
import type { Place } from '../http/page-cursor';
import { inNameOrder, stretchMatches, type Quest, type Stretch } from './quest';

const anywhere = (term: string) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

/** Files that hold every term, in name order. */
export function matching({ db, orgId, terms }: Quest, after: Place | null) {
  return inNameOrder(db, after)
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null)
    .where((eb) => eb.and(terms.map((term) => eb('searchText', 'like', anywhere(term)))));
}

export async function nextMatches(quest: Quest, after: Place | null): Promise<Stretch> {
  const matches = await matching(quest, after).limit(stretchMatches).execute();
  return { matches, reached: matches[stretchMatches - 1] ?? null };
}
