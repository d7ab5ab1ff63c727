import fs from 'node:fs';
import path from 'node:path';
import { languages } from '../../../contract/protocol';

const root = path.join(__dirname, '../../..');
const pluralEnding = /_(zero|one|two|few|many|other)$/;

function flatten(group, prefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const read = (language) =>
  new Map(flatten(JSON.parse(fs.readFileSync(`${root}/src/locales/${language}.json`, 'utf8'))));
const placeholders = (text) => [...new Set<string>(text.match(/\{\{.*?\}\}|[{}]/g))].sort();
const english = read('en');
const baseKeys = [...new Set([...english.keys()].map((key) => key.replace(pluralEnding, '')))];

test('there is one file for each language', () => {
  const files = fs.readdirSync(`${root}/src/locales`).filter((name) => name.endsWith('.json'));
  expect(files.sort()).toEqual(languages.map((language) => `${language}.json`).sort());
});

describe.each(languages)('%s', (language) => {
  const text = read(language);
  const rules = new Intl.PluralRules(language);

  test('has every key, with exactly the plural forms of the language', () => {
    const forms = rules.resolvedOptions().pluralCategories;
    const expected = baseKeys.flatMap((key) =>
      english.has(key) ? key : forms.map((form) => `${key}_${form}`),
    );
    expect([...text.keys()].sort()).toEqual(expected.sort());
  });

  test('has no empty text, and keeps every placeholder', () => {
    const counts = Array.from({ length: 1001 }, (_, count) => count);
    const faults = [...text].filter(([key, value]) => {
      const form = pluralEnding.exec(key)?.[1];
      const wanted = placeholders(english.get(key.replace(pluralEnding, '_other')) ?? value);
      // A form that stands for a single number may spell it out.
      const spelled = counts.filter((count) => rules.select(count) === form).length === 1;
      const allowed = [wanted, wanted.filter((name) => !spelled || !name.startsWith('{{count'))];
      return !value.trim() || !allowed.some((names) => `${names}` === `${placeholders(value)}`);
    });
    expect(faults).toEqual([]);
  });
});

test('every key is used', () => {
  const source = ['app', 'src', 'backend']
    .flatMap((folder) =>
      fs
        .readdirSync(`${root}/${folder}`, { recursive: true })
        .map((name) => `${root}/${folder}/${name}`),
    )
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .map((file) => fs.readFileSync(file, 'utf8'))
    .join('\n');
  const builtGroups = [...source.matchAll(/`([\w.]+\.)\$\{/g)].map(([, group]) => group);
  const used = (key) =>
    source.includes(`'${key}'`) || builtGroups.some((group) => key.startsWith(group));
  expect(baseKeys.filter((key) => !used(key))).toEqual([]);
});
