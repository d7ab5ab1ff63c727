import assert from 'node:assert/strict';
import { test } from 'node:test';
import { days } from '../durations';
import { tidy } from '../housekeeping';
import { allPages, assertRefused, idsOf, namesOf, startCompany } from './support';

const awkwardNames = [
  '100% sure_thing.txt',
  '#1 a+b & c=d.txt',
  "it's ‘quoted’ `here`; --.txt",
  '👩‍👩‍👧 family 🎉.txt',
  'تقرير السلامة.txt',
  'Re\u0301sume\u0301 de\u0301compose\u0301.txt',
  '見積もり.txt',
  '__proto__',
  'x'.repeat(255),
  '😀'.repeat(255),
  'ﷺ'.repeat(255),
];

test('awkward names can be listed, found, opened, renamed and moved', async (t) => {
  const { editor, projects, folder } = await startCompany(t);
  const target = await folder(projects, 'Target');
  for (const typed of awkwardNames) {
    const name = typed.normalize('NFC');
    const file = await editor.upload(projects.id, typed, 'content');
    assert.deepEqual(namesOf((await editor.get(`/folders/${projects.id}`)).files), [name]);
    assert.deepEqual(
      idsOf(
        (await editor.get(`/search?q=${encodeURIComponent(typed.slice(0, 10).toWellFormed())}`))
          .files,
      ),
      [file.id],
    );
    assert.equal((await editor.send('GET', `/files/${file.id}/content`)).body, 'content');
    await editor.call('PATCH', `/files/${file.id}`, { name: 'plain' });
    const moved = await editor.call('PATCH', `/files/${file.id}`, {
      name: typed,
      folderId: target.id,
    });
    assert.deepEqual([moved.name, moved.folderId], [name, target.id]);
    const twin = await editor.call('POST', '/folders', { parentId: target.id, name: typed });
    assert.ok(twin.name.endsWith(' (2)') && [...twin.name].length <= 255);
  }
  const pages = await allPages(editor, `/folders/${target.id}?limit=1`);
  assert.equal(
    new Set(pages.flatMap(({ files, folders }) => idsOf([...files, ...folders]))).size,
    2 * awkwardNames.length,
  );
});

test('a taken name gets a suffix, but an item may change the case of its own', async (t) => {
  const { editor, projects } = await startCompany(t);
  const [report, other] = [
    await editor.upload(projects.id, 'report.pdf'),
    await editor.upload(projects.id, 'b'),
  ];
  const rename = async ({ id }, name) =>
    (await editor.call('PATCH', `/files/${id}`, { name })).name;
  assert.equal(await rename(report, 'Report.pdf'), 'Report.pdf');
  assert.equal(await rename(other, ' REPORT.pdf '), 'REPORT (2).pdf');
  await editor.call('DELETE', `/files/${report.id}`);
  await editor.upload(projects.id, 'report.pdf');
  assert.equal((await editor.call('POST', `/files/${report.id}/restore`)).name, 'Report (3).pdf');
});

test('a folder cannot move into itself or past the depth limit, and roots stay put', async (t) => {
  const { admin, company, projects, folder } = await startCompany(t);
  const chain = [projects];
  while (chain.length < 64) chain.push(await folder(chain.at(-1), 'Down'));
  const move = (from, to) => admin.send('PATCH', `/folders/${from.id}`, { parentId: to.id });
  await assertRefused(move(projects, projects), 409, 'folder_into_itself');
  await assertRefused(move(projects, chain[9]), 409, 'folder_into_itself');
  await assertRefused(
    admin.send('POST', '/folders', { parentId: chain[63].id, name: 'a' }),
    409,
    'folder_too_deep',
  );
  await assertRefused(move(projects, await folder(company, 'Above')), 409, 'folder_too_deep');

  for (const id of [company.id, admin.homeFolderId]) {
    await assertRefused(admin.send('PATCH', `/folders/${id}`, { name: 'a' }), 403, 'forbidden');
    await assertRefused(move({ id }, projects), 403, 'forbidden');
    await assertRefused(admin.send('DELETE', `/folders/${id}`), 403, 'forbidden');
  }
});

test('a restored folder brings back what went with it, and nothing deleted before', async (t) => {
  const { editor, member, projects, folder } = await startCompany(t);
  const outer = await folder(projects, 'Outer');
  const [kept, dropped] = [await folder(outer, 'Kept'), await folder(outer, 'Dropped')];
  const [file, gone] = [
    await editor.upload(kept.id, 'inside'),
    await editor.upload(kept.id, 'gone'),
  ];
  const bin = async (client) => {
    const { folders, files } = await client.get('/deleted');
    return namesOf([...folders, ...files]);
  };
  await editor.call('DELETE', `/files/${gone.id}`);
  await editor.call('DELETE', `/folders/${dropped.id}`);
  await editor.call('DELETE', `/folders/${outer.id}`);
  assert.deepEqual([await bin(editor), await bin(member)], [['Outer'], []]);
  assert.deepEqual((await editor.get('/search?q=inside')).files, []);
  await assertRefused(editor.send('GET', `/files/${file.id}/content`), 404, 'not_found');
  await assertRefused(editor.send('POST', `/folders/${dropped.id}/restore`), 404, 'not_found');
  await assertRefused(member.send('POST', `/folders/${outer.id}/restore`), 403, 'forbidden');

  assert.equal((await editor.call('POST', `/folders/${outer.id}/restore`)).itemCount, 1);
  assert.deepEqual(namesOf((await member.get(`/folders/${kept.id}`)).files), ['inside']);
  assert.deepEqual(await bin(editor), ['Dropped', 'gone']);
});

test('the list of deleted items pages, last deleted first', async (t) => {
  const { clock, editor, projects, folder } = await startCompany(t);
  const ids = [];
  for (let count = 0; count < 205; count += 1) {
    clock.now += 1;
    ids.unshift((await folder(projects, 'a')).id);
    await editor.call('DELETE', `/folders/${ids[0]}`);
  }
  const pages = await allPages(editor, '/deleted?');
  assert.deepEqual([pages.length, pages.flatMap(({ folders }) => idsOf(folders))], [2, ids]);
});

test('deleted items and their bytes are purged after 30 days', async (t) => {
  const { context, countBlobs, clock, editor, projects, folder } = await startCompany(t);
  const outer = await folder(projects, 'Outer');
  await editor.upload((await folder(outer, 'Inner')).id, 'nested');
  const [old, recent] = [
    await editor.upload(projects.id, 'old'),
    await editor.upload(projects.id, 'recent'),
  ];
  await editor.uploadVersion(old, 'second');
  const { revision } = await editor.get(`/folders/${projects.id}`);
  await editor.call('DELETE', `/folders/${outer.id}`);
  await editor.call('DELETE', `/files/${old.id}`);
  clock.now += days(2);
  await editor.call('DELETE', `/files/${recent.id}`);
  clock.now += days(29);
  await assertRefused(editor.send('POST', `/files/${old.id}/restore`), 404, 'not_found');

  await tidy(context);
  assert.equal(await countBlobs(), 1);
  await assertRefused(editor.send('POST', `/folders/${outer.id}/restore`), 404, 'not_found');
  await editor.call('POST', `/files/${recent.id}/restore`);
  assert.equal((await editor.send('GET', `/files/${recent.id}/content`)).body, 'recent');

  assert.equal((await editor.get(`/changes?cursor=${revision}`)).everything, true);
  const { folders } = await editor.call('POST', '/sync', {
    folders: [{ id: projects.id, revision }],
    fileIds: [],
  });
  assert.deepEqual(folders[0].removedFileIds, [old.id]);
});

test('each write is recorded as activity', async (t) => {
  const { context, clock, editor, member, projects, folder } = await startCompany(t);
  const inner = await folder(projects, 'Inner');
  const file = await editor.upload(projects.id, 'a');
  for (const step of [
    () => editor.uploadVersion(file, 'b'),
    () => editor.call('PATCH', `/files/${file.id}`, { name: 'b' }),
    () => editor.call('PATCH', `/files/${file.id}`, { folderId: inner.id }),
    () =>
      editor.call('POST', `/files/${file.id}/shares`, {
        recipientId: member.id,
        permission: 'view',
      }),
    () => editor.call('DELETE', `/files/${file.id}`),
    () => editor.call('POST', `/files/${file.id}/restore`),
  ]) {
    clock.now += 1;
    await step();
  }
  const events = await context.db
    .selectFrom('activityEvents')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  assert.deepEqual(
    events.map(({ kind }) => kind),
    ['upload', 'newVersion', 'rename', 'move', 'share', 'delete', 'restore'],
  );
  assert.ok(events.every(({ actorId, fileId }) => actorId === editor.id && fileId === file.id));
});
