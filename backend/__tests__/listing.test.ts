import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { listing } from '../../contract/browsing';
import { sortKey } from '../../contract/text-keys';
import { addBareFiles } from '../testing';
import { allPages, assertRefused, idsOf, namesOf, startCompany } from './support';

test('folders come first, names are in natural order, and any page size gives the same', async (t) => {
  const { editor, projects, folder } = await startCompany(t);
  for (const name of ['z 10', 'Z 9']) await folder(projects, name);
  for (const name of ['b 10', 'Ärger', 'B 2', 'zebra', 'apple'])
    await editor.upload(projects.id, name);
  const names = async (query) =>
    (await allPages(editor, `/folders/${projects.id}?${query}`)).flatMap(({ folders, files }) =>
      namesOf([...folders, ...files]),
    );
  for (const limit of [1, 2, 3, 7, 8]) {
    assert.deepEqual(await names(`limit=${limit}`), [
      'Z 9',
      'z 10',
      'apple',
      'Ärger',
      'B 2',
      'b 10',
      'zebra',
    ]);
    assert.deepEqual(await names(`limit=${limit}&order=desc`), [
      'z 10',
      'Z 9',
      'zebra',
      'b 10',
      'B 2',
      'Ärger',
      'apple',
    ]);
  }
  const { next } = await editor.get(`/folders/${projects.id}?limit=3`);
  await assertRefused(
    editor.send('GET', `/folders/${projects.id}?sort=size&cursor=${next}`),
    400,
    'invalid_request',
  );
});

test('a listing is the same compressed, and its ETag follows what the caller sees', async (t) => {
  const { editor, member, projects, folder, allow } = await startCompany(t);
  const [inner, file] = [await folder(projects, 'Inner'), await editor.upload(projects.id, 'é')];
  const get = (client, headers) =>
    client.send('GET', `/folders/${projects.id}`, undefined, headers);
  for (const [client, grant] of [
    [editor, 'edit'],
    [member, 'view'],
  ]) {
    const page = JSON.parse(
      gunzipSync((await get(client, { 'accept-encoding': 'gzip' })).rawPayload),
    );
    assert.deepEqual(page, listing.parse((await get(client)).json()));
    assert.equal(page.folder.grant, grant);
  }
  for (const change of [
    () => editor.call('PATCH', `/files/${file.id}`, { tags: ['a'] }),
    () => editor.upload(inner.id, 'a'),
    () => allow(inner, member, 'edit'),
  ]) {
    const held = { 'if-none-match': (await get(member)).headers.etag };
    await editor.upload(editor.homeFolderId, 'elsewhere');
    assert.equal((await get(member, held)).statusCode, 304);
    await change();
    assert.equal((await get(member, held)).statusCode, 200);
  }
});

test('100,000 files page with no gap or repeat under each sort while files are added', async (t) => {
  const { context, clock, editor, projects } = await startCompany(t);
  // Few distinct keys, so that ties cross every page boundary.
  const files = Array.from({ length: 100_000 }, (_, index) => ({
    folderId: projects.id,
    name: `file ${'0'.repeat(index % 3)}${Math.floor(index / 3)}`,
    sizeBytes: index % 7,
    updatedAt: clock.now + (index % 5) - 2,
  }));
  const present = await addBareFiles(context, editor, files);
  const keys = {
    name: (file) => sortKey(file.name),
    date: (file) => file.updatedAt,
    size: (file) => file.sizeBytes,
  };

  for (const [sort, keyOf] of Object.entries(keys)) {
    for (const order of ['asc', 'desc']) {
      const expected = [...present];
      const addFiles = async () => {
        present.push((await editor.upload(projects.id, 'a', '')).id);
        present.push((await editor.upload(projects.id, 'z', 'larger than all')).id);
      };
      const url = `/folders/${projects.id}?sort=${sort}&order=${order}&limit=9973`;
      const seen = (await allPages(editor, url, addFiles)).flatMap((page) => page.files);
      const ids = new Set(idsOf(seen));
      assert.equal(ids.size, seen.length, `repeat by ${sort} ${order}`);
      assert.ok(
        expected.every((id) => ids.has(id)),
        `gap by ${sort} ${order}`,
      );
      const values = (order === 'asc' ? seen : seen.reverse()).map(keyOf);
      assert.ok(
        values.every((value, at) => at === 0 || values[at - 1] <= value),
        `order by ${sort} ${order}`,
      );
    }
  }
});
