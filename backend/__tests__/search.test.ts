import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryTerms, searchText, sortKey } from '../../contract/text-keys';
import { addBareFiles } from '../testing';
import { allPages, assertRefused, namesOf, startCompany } from './support';

const search = async (client, q, filters = {}) =>
  (await allPages(client, `/search?${new URLSearchParams({ q, ...filters })}`)).flatMap(
    ({ files }) => namesOf(files),
  );
const numbered = (start, length) => Array.from({ length }, (_, index) => `${start} ${index}`);

test('search ignores case and accents, looks inside words and tags, and takes signs literally', async (t) => {
  const { editor, projects } = await startCompany(t);
  for (const name of [
    'Übersicht.txt',
    'Straße.txt',
    '50% off',
    '50 x off',
    'a_b',
    'axb',
    "o'neil",
    '見積書',
    'NOT OR',
  ]) {
    await editor.upload(projects.id, name);
  }
  const tagged = await editor.upload(projects.id, 'plain');
  await editor.call('PATCH', `/files/${tagged.id}`, { tags: ['Say "hi"'] });
  for (const [q, names] of Object.entries({
    UBERS: ['Übersicht.txt'],
    'U\u0308b': ['Übersicht.txt'],
    'txt sich': ['Übersicht.txt'],
    STRASSE: ['Straße.txt'],
    '0%': ['50% off'],
    a_b: ['a_b'],
    "o'n": ["o'neil"],
    見積: ['見積書'],
    'NOT OR': ['NOT OR'],
    '"hi"': ['plain'],
    'pla*': [],
    'pla\0in': ['plain'],
    '\u0301\u0301': [],
  })) {
    assert.deepEqual(await search(editor, q), names, q);
  }
  await editor.call('PATCH', `/files/${tagged.id}`, { name: 'renamed', tags: [] });
  assert.deepEqual(
    [await search(editor, 'plain'), await search(editor, 'renamed')],
    [[], ['renamed']],
  );
  await editor.call('DELETE', `/files/${tagged.id}`);
  assert.deepEqual(await search(editor, 'renamed'), []);
});

test('search filters by type, repository and folder', async (t) => {
  const { editor, company, projects, folder } = await startCompany(t);
  const inner = await folder(projects, 'Inner');
  await editor.upload(editor.homeFolderId, 'plan a.txt');
  await editor.upload(projects.id, 'plan b.bin', Buffer.from([0, 1, 2]));
  await editor.upload((await folder(inner, 'Deep')).id, 'plan c.txt');
  assert.deepEqual(await search(editor, 'plan', { kind: 'text' }), ['plan a.txt', 'plan c.txt']);
  assert.deepEqual(await search(editor, 'plan', { repositoryId: projects.repositoryId }), [
    'plan b.bin',
    'plan c.txt',
  ]);
  assert.deepEqual(await search(editor, 'plan', { folderId: inner.id }), ['plan c.txt']);
  await assertRefused(
    editor.send('GET', `/search?q=plan&folderId=${company.id}`),
    404,
    'not_found',
  );
});

test('every route through the index gives what a plain scan of visible names gives', async (t) => {
  const world = await startCompany(t);
  const { context, admin, member, company, projects } = world;
  const words = [
    'report',
    'repo',
    'invoice',
    'Änderung',
    '見積書',
    '見込み',
    '😀',
    'ab',
    '2026',
    'zulu',
  ];
  const files = Array.from({ length: 24_000 }, (_, index) => ({
    folderId: index % 41 === 0 ? projects.id : company.id,
    name: `${words[index % 23] ?? 'report'} ${words[index % 97] ?? 'x'} ${index}`,
  }));
  await addBareFiles(context, admin, files);
  const other = await world.addOrganisation('other');
  const foreign = files.slice(0, 1000).map(({ name }) => ({ name, folderId: other.company.id }));
  await addBareFiles(context, other.admin, foreign);

  const inOrder = files
    .map((file) => ({
      ...file,
      key: Buffer.from(sortKey(file.name)),
      text: searchText(file.name, []),
    }))
    .sort((a, b) => Buffer.compare(a.key, b.key));
  for (const q of [
    'zulu',
    'ander',
    '見積',
    '見込み',
    '😀 1',
    'ab 77',
    'report zulu',
    '239',
    '99',
    'port 12',
    '23999',
    'absent',
    'qq',
    'lu',
    'ab 99',
    '9 8',
  ]) {
    const matches = inOrder.filter(({ text }) =>
      queryTerms(q).every((term) => text.includes(term)),
    );
    assert.deepEqual(await search(admin, q, { limit: 200 }), namesOf(matches), q);
    const visible = matches.filter(({ folderId }) => folderId === projects.id);
    assert.deepEqual(await search(member, q, { limit: 20 }), namesOf(visible), q);
  }
});

test('matches that stand together, late among names with one start, are all found', async (t) => {
  const { context, admin, company } = await startCompany(t);
  const [early, late] = [numbered('scan alpha', 10_100), numbered('scan zulu', 1600)];
  const names = ['a zulu', 'scan alpha 5 zulu', ...early, ...late, 'scanner zulu', 'zulu'];
  const files = names.map((name) => ({ name, folderId: company.id }));
  await addBareFiles(context, admin, files);
  const holding = names.filter((name) => name.includes('zulu'));
  assert.deepEqual(await search(admin, 'zulu', { limit: 200 }), holding);
  assert.deepEqual(await search(admin, 'zulu scan', { limit: 200 }), holding.slice(1, -1));
});

test('names that differ from the middle of their second letter are each found once', async (t) => {
  const { context, admin, company } = await startCompany(t);
  const names = [...numbered('見積 zulu', 40), ...numbered('見込み zulu', 1600)];
  const files = names.map((name) => ({ name, folderId: company.id }));
  await addBareFiles(context, admin, files);
  assert.deepEqual(await search(admin, 'zulu', { limit: 50 }), names);
});
