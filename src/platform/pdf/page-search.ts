import { searchKey } from '../../../contract/text-keys';

export interface PageMatch {
  page: number;
  excerpt: string;
}

const wordsAround = 6;

/** Joins a word that a line break cut at a hyphen. */
const wordsOf = (text: string) =>
  text
    .replace(/([^\s\d])[-\u00ad]\n/g, '$1')
    .split(/\s+/)
    .filter(Boolean);

/** Finds text as the search of names does: whatever the case, accents and line breaks. */
export function createPageSearch(texts: string[]): (query: string) => PageMatch[] {
  const pages = texts.map((text) => ({ text, key: searchKey(wordsOf(text).join(' ')) }));
  return (query) => {
    const wanted = searchKey(wordsOf(query).join(' '));
    if (!wanted) return [];
    return pages.flatMap(({ text, key }, index) => {
      const matches: PageMatch[] = [];
      for (let at = key.indexOf(wanted); at >= 0; at = key.indexOf(wanted, at + wanted.length)) {
        const start = at;
        matches.push({
          page: index + 1,
          // Worked out only for the match on show. Folding changes lengths but not word counts.
          get excerpt() {
            const first = key.slice(0, start).split(' ').length - 1;
            const end = first + wanted.split(' ').length + wordsAround;
            return wordsOf(text)
              .slice(Math.max(0, first - wordsAround), end)
              .join(' ');
          },
        });
      }
      return matches;
    });
  };
}
