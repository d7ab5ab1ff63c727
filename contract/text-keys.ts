export const minQueryLength = 2;

const plainAscii = /^[ -~]*$/;
// Latin, Hebrew and Arabic marks and variation selectors. Kana voicing marks change the letter.
const ignoredMarks = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\u0640/g;
const arabicDigits = /[\u0660-\u0669\u06f0-\u06f9]/g;
const unaccented: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ς: 'σ', æ: 'ae', œ: 'oe' };

/** A query matches a name or tag when the query's key occurs inside its key. */
export function searchKey(text: string): string {
  if (plainAscii.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(ignoredMarks, '')
    .replace(arabicDigits, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[øłđςæœ]/g, (letter) => unaccented[letter] ?? letter)
    .normalize('NFC');
}

/** What a file is searched by. No name holds a line break, so no match spans two parts. */
export function searchText(name: string, tags: readonly string[]): string {
  return [name, ...tags].map(searchKey).join('\n');
}

/** The keys of a query's words. A file matches when its search text holds them all. */
export function queryTerms(query: string): string[] {
  return searchKey(query).split(/\s+/).filter(Boolean);
}

/** Natural order under plain comparison, alike in JavaScript (UTF-16) and SQL (UTF-8). */
export function sortKey(name: string): string {
  return searchKey(name)
    .replace(/0*(\d+)/g, (_run, digits: string) => String(digits.length).padStart(3, '0') + digits)
    .replace(/[\ue000-\uffff]/g, '\ud7ff');
}
