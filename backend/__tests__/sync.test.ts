import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { syncReply } from '../../contract/sync';
import { addBareFiles } from '../testing';
import { idsOf, shareWith, startCompany } from './support';

const sync = async (client, folders) =>
  syncReply.parse(await client.call('POST', '/sync', { folders, fileIds: [] })).folders;
const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

function apply(held, { folder, folders, revision, reset, files, removedFileIds }) {
  const next = { ...(reset ? {} : held?.files), ...byId(files) };
  for (const id of removedFileIds) delete next[id];
  return { folder, folders: byId(folders), revision, files: next };
}

test('the feed names what changed for this user, and is tiny when nothing did', async (t) => {
  const { admin, editor, member, projects, folder, allow } = await startCompany(t);
  const inner = await folder(projects, 'Inner');
  let { cursor, everything } = await member.get('/changes?cursor=0');
  assert.ok(everything && cursor > 0);
  async function next() {
    const reply = await member.get(`/changes?cursor=${cursor}`);
    cursor = reply.cursor;
    return [reply.everything, reply.overview, reply.folderIds, reply.fileIds];
  }
  assert.ok((await member.send('GET', `/changes?cursor=${cursor}`)).body.length < 512);

  const personal = await editor.upload(editor.homeFolderId, 'personal');
  await allow(inner, editor, 'owner');
  assert.deepEqual(await next(), [false, false, [], []]);
  const file = await editor.upload(inner.id, 'a');
  assert.deepEqual(await next(), [false, true, [inner.id, projects.id], [file.id]]);
  await member.call('PUT', `/files/${file.id}/favourite`);
  assert.deepEqual(await next(), [false, true, [], []]);

  const share = await shareWith(editor, personal, member);
  for (const step of [
    () => {},
    () => editor.uploadVersion(personal, 'b'),
    () => editor.call('DELETE', `/shares/${share.id}`),
  ]) {
    await step();
    assert.deepEqual(await next(), [false, true, [], [personal.id]]);
  }
  await admin.call('PATCH', '/policy', { allowCopy: true });
  assert.equal((await member.get(`/changes?cursor=${cursor}`)).policy.allowCopy, true);
  assert.equal((await member.get(`/changes?cursor=${cursor + 99}`)).everything, true);
});

test('a large listing arrives whole in bounded replies, despite writes in between', async (t) => {
  const { context, editor, projects, folder } = await startCompany(t);
  const other = await folder(projects, 'Other');
  await editor.upload(other.id, 'waits its turn');
  const bare = Array.from({ length: 10_050 }, (_, index) => ({
    folderId: projects.id,
    name: `f${index}`,
  }));
  const ids = await addBareFiles(context, editor, bare);

  const [first, waiting] = await sync(
    editor,
    [projects, other].map(({ id }) => ({ id, revision: 0 })),
  );
  assert.deepEqual([first.files.length, first.more, first.reset], [10_000, true, true]);
  assert.deepEqual(
    [waiting.files, waiting.more, waiting.reset, waiting.revision],
    [[], true, true, 0],
  );

  for (const id of [ids[0], ids.at(-1)]) await editor.call('DELETE', `/files/${id}`);
  for (const id of [ids[1], ids.at(-2)])
    await editor.call('PATCH', `/files/${id}`, { tags: ['changed'] });
  const added = await editor.upload(projects.id, 'added');
  const [second] = await sync(editor, [{ id: projects.id, revision: first.revision }]);
  const { files } = apply(apply(null, first), second);
  assert.deepEqual([second.more, second.reset], [false, false]);
  assert.deepEqual(Object.keys(files).sort(), [...ids.slice(1, -1), added.id].sort());
  assert.deepEqual([files[ids[1]].tags, files[ids.at(-2)].tags], [['changed'], ['changed']]);

  const [unknown] = await sync(editor, [{ id: other.id, revision: 1e9 }]);
  assert.deepEqual([unknown.reset, unknown.files.length], [true, 1]);
});

test('a mirror that follows the feed equals the listings, whatever happens', async (t) => {
  const world = await startCompany(t);
  const { admin, member, company, projects } = world;
  const group = await admin.call('POST', '/admin/groups', { name: 'Site' });
  const folders = [projects, await world.folder(company, 'Closed')];
  const files = [await admin.upload(projects.id, 'first')];
  const pick = (items, at) => items[at % items.length].id;
  const remember = (items, reply) =>
    reply.statusCode < 300 &&
    items.push({ id: reply.headers['satchel-file-id'] ?? reply.json().id });
  const steps = [
    async (a) =>
      remember(files, await admin.sendFile({ folderId: pick(folders, a), name: 'a' }, '')),
    async (a) =>
      remember(
        folders,
        await admin.send('POST', '/folders', { parentId: pick(folders, a), name: 'a' }),
      ),
    (a, b) => admin.send('PATCH', `/files/${pick(files, a)}`, { folderId: pick(folders, b) }),
    (a, b) => admin.send('PATCH', `/files/${pick(files, a)}`, { name: `n${b % 3}` }),
    (a, b) => admin.sendFile({ fileId: pick(files, a), baseVersion: 1 }, `${b}`),
    (a) => admin.send('DELETE', `/files/${pick(files, a)}`),
    (a) => admin.send('POST', `/files/${pick(files, a)}/restore`),
    (a, b) => admin.send('PATCH', `/folders/${pick(folders, a)}`, { parentId: pick(folders, b) }),
    (a, b) => admin.send('PATCH', `/folders/${pick(folders, a)}`, { name: `n${b % 3}` }),
    async (a, b) => {
      for (const { id } of folders) await admin.send('POST', `/folders/${id}/restore`);
      return b % 2 && admin.send('DELETE', `/folders/${pick(folders, a)}`);
    },
    (a, b) =>
      admin.send('PUT', `/folders/${pick(folders, a)}/members/${pick([member, group], b)}`, {
        permission: b % 3 ? 'view' : 'edit',
      }),
    (a, b) =>
      admin.send('DELETE', `/folders/${pick(folders, a)}/members/${pick([member, group], b)}`),
    (a) => admin.send(a % 2 ? 'PUT' : 'DELETE', `/admin/groups/${group.id}/members/${member.id}`),
  ];

  const mirror = new Map();
  let cursor = 0;
  async function follow() {
    const changes = await member.get(`/changes?cursor=${cursor}`);
    cursor = changes.cursor;
    const asked = new Set(changes.everything ? idsOf(folders) : changes.folderIds);
    for (const id of asked) {
      const [delta] = await sync(member, [{ id, revision: mirror.get(id)?.revision ?? 0 }]);
      if (delta) mirror.set(id, apply(mirror.get(id), delta));
      else mirror.delete(id);
      for (const child of delta?.folders ?? []) if (!mirror.has(child.id)) asked.add(child.id);
    }
  }

  const step = fc.tuple(fc.constantFrom(...steps), fc.nat(999), fc.nat(999));
  const bursts = fc.sample(fc.array(step, { minLength: 1, maxLength: 3 }), {
    seed: 1,
    numRuns: 80,
    unbiased: true,
  });
  for (const burst of bursts) {
    for (const [run, a, b] of burst) {
      world.clock.now += 1;
      assert.notEqual((await run(a, b)).statusCode, 500);
    }
    await follow();
    for (const { id } of folders) {
      const reply = await member.send('GET', `/folders/${id}`);
      assert.equal(mirror.has(id), reply.statusCode === 200);
      if (!mirror.has(id)) continue;
      const { revision: _, ...held } = mirror.get(id);
      const { folder, folders: subfolders, files: listed } = reply.json();
      assert.deepEqual(held, { folder, folders: byId(subfolders), files: byId(listed) });
      assert.equal(folder.itemCount, subfolders.length + listed.length);
    }
  }
  assert.ok(mirror.size > 2 && files.length > 5);
});
