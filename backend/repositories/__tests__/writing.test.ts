import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { assertRefused, namesOf, shareWith } from '../../__tests__/support';
import { days } from '../../durations';
import { createServer } from '../../server';
import { clientOf, creationHeaders } from '../../testing';
import { eventually } from '../../testing/eventually';
import { protocols, startWithSource } from './support';

const visible = (names) => names.filter((name) => !name.startsWith('.satchel-deleted-'));

for (const protocol of protocols) {
  describe(protocol, () => {
    test('has each upload, version and edit by the time it is acknowledged', async (t) => {
      const { root, editor, onDisk, server, ...world } = await startWithSource(t, protocol);
      const name = '100% #1+é.txt';
      const file = await editor.upload(root.id, name, 'one');
      assert.equal(await onDisk(name), 'one');
      const second = await editor.uploadVersion(file, 'two');
      assert.equal(await onDisk(name), 'two');

      const session = `/files/${file.id}/edits/${randomUUID()}`;
      await editor.call('PUT', session, { language: 'en' });
      for (const [sequence, text] of [
        [1, 'three'],
        [2, 'four'],
      ]) {
        await editor.call('POST', `${session}/save`, { sequence, texts: { text } });
        assert.equal(await onDisk(name), text);
      }
      await editor.call('POST', `/files/${file.id}/versions/${second.currentVersionId}/restore`);
      assert.equal(await onDisk(name), 'two');
      assert.equal(
        (await world.find(root, name)).version,
        5,
        'our own writes are no outside change',
      );

      const bytes = randomBytes(3_000_000);
      await editor.upload(root.id, 'large.bin', bytes);
      assert.ok(bytes.equals(await readFile(join(server.folder, 'large.bin'))));
      await editor.upload(root.id, 'empty', '');
      assert.deepEqual(await world.namesOnDisk(), [name, 'empty', 'large.bin']);
    });

    test('makes, renames, moves, deletes and restores', async (t) => {
      const { root, editor, find, onDisk, namesOnDisk, ...world } = await startWithSource(
        t,
        protocol,
        { 'a.txt': 'A', 'In/b.txt': 'B' },
      );
      const [file, inner] = [await find(root, 'a.txt'), await find(root, 'In')];
      const made = await editor.call('POST', '/folders', { parentId: root.id, name: 'Née #1' });
      await editor.call('PATCH', `/files/${file.id}`, { name: 'A.txt' });
      assert.deepEqual(await namesOnDisk(), ['A.txt', 'In', 'Née #1']);
      await editor.call('PATCH', `/files/${file.id}`, { folderId: inner.id, name: 'c+.txt' });
      await editor.call('PATCH', `/folders/${inner.id}`, { name: 'IN' });
      await editor.call('PATCH', `/folders/${inner.id}`, { parentId: made.id });
      assert.equal(await onDisk('Née #1/IN/c+.txt'), 'A');
      assert.deepEqual(await namesOnDisk(), ['Née #1']);
      assert.equal((await find(inner, 'c+.txt')).id, file.id);

      await editor.call('DELETE', `/files/${file.id}`);
      await editor.call('DELETE', `/folders/${made.id}`);
      assert.deepEqual([visible(await namesOnDisk()), await world.namesIn(root)], [[], []]);
      assert.deepEqual(namesOf((await editor.get('/deleted')).folders), ['Née #1']);
      await editor.call('POST', `/folders/${made.id}/restore`);
      await editor.call('POST', `/files/${file.id}/restore`);
      assert.deepEqual(await namesOnDisk('Née #1/IN'), ['b.txt', 'c+.txt']);
      assert.equal(await world.read(file), 'A');

      await editor.call('DELETE', `/folders/${made.id}`);
      world.clock.now += days(32);
      await world.list(root);
      await eventually(async () => (await namesOnDisk()).length === 0);
    });

    test('never overwrites an outside change unasked', async (t) => {
      const { root, editor, server, onDisk, ...world } = await startWithSource(t, protocol, {
        'a.txt': 'one',
      });
      const file = await world.find(root, 'a.txt');
      const base = { fileId: file.id, baseVersion: 1 };
      await server.put('a.txt', 'theirs');
      await assertRefused(editor.sendFile(base, 'mine'), 409, 'version_conflict');
      assert.deepEqual([await onDisk('a.txt'), await world.namesOnDisk()], ['theirs', ['a.txt']]);

      await editor.sendFile({ ...base, onConflict: 'keepBoth' }, 'mine');
      assert.deepEqual(
        [await onDisk('a.txt'), await onDisk('a (conflict).txt')],
        ['theirs', 'mine'],
      );
      await server.put('a.txt', 'theirs again');
      await editor.sendFile({ ...base, onConflict: 'overwrite' }, 'mine at last');
      assert.equal(await onDisk('a.txt'), 'mine at last');
      const [, replaced] = (await editor.get(`/files/${file.id}/versions`)).versions;
      assert.equal(await world.read(file, `?version=${replaced.id}`), 'theirs again');

      await server.put('b.txt', 'unseen');
      assert.equal((await editor.upload(root.id, 'b.txt', 'mine')).name, 'b (2).txt');
      await server.put('c.txt', 'unseen');
      const renamed = await editor.call('PATCH', `/files/${file.id}`, { name: 'c.txt' });
      assert.equal(renamed.name, 'c (2).txt');
      await server.put('D/x', 'unseen');
      assert.equal(
        (await editor.call('POST', '/folders', { parentId: root.id, name: 'D' })).name,
        'D (2)',
      );
      assert.deepEqual([await onDisk('b.txt'), await onDisk('c.txt')], ['unseen', 'unseen']);

      const doomed = await world.find(root, 'D');
      await rm(join(server.folder, 'D'), { recursive: true });
      await assertRefused(
        editor.sendFile({ folderId: doomed.id, name: 'y' }, 'y'),
        404,
        'not_found',
      );
      assert.ok(!(await world.namesOnDisk()).includes('D'));
    });

    test('keeps both for one who holds only a share', async (t) => {
      const { root, editor, member, server, ...world } = await startWithSource(t, protocol, {
        'a.txt': 'one',
      });
      const file = await world.find(root, 'a.txt');
      await world.allow(root, member, null);
      await shareWith(editor, file, member, { permission: 'edit' });
      await server.put('a.txt', 'theirs');
      const reply = await member.sendFile(
        { fileId: file.id, baseVersion: 1, onConflict: 'keepBoth' },
        'mine',
      );
      assert.equal(reply.statusCode, 201, reply.body);
      const [, mine] = (await member.get(`/files/${file.id}/versions`)).versions;
      assert.deepEqual(
        [await world.onDisk('a.txt'), await world.read(file, `?version=${mine.id}`)],
        ['theirs', 'mine'],
      );
      assert.deepEqual(await world.namesOnDisk(), ['a.txt']);
    });

    test('loses nothing when uploads of one name on two nodes race with refreshes', async (t) => {
      const { root, editor, onDisk, ...world } = await startWithSource(t, protocol);
      const peer = await createServer({ ...world.context });
      const nodes = [editor, clientOf(peer, editor.token)];
      const contents = ['a', 'bb', 'ccc', 'dddd', 'eeeee'];
      let done = false;
      const refreshing = eventually(async () => (await world.list(root)) && done);
      const files = await Promise.all(
        contents.map((text, at) => nodes[at % 2].upload(root.id, 'x.txt', text)),
      );
      done = true;
      await peer.close();
      await refreshing;
      assert.deepEqual(await Promise.all(files.map(({ name }) => onDisk(name))), contents);
      const stateOf = (found) => found.map(({ id, version }) => `${id} ${version}`).sort();
      assert.deepEqual(stateOf((await world.list(root)).files), stateOf(files));
      assert.equal((await world.namesOnDisk()).length, 5);
    });

    test('keeps an upload while it is down, and finishes it once', async (t) => {
      const { root, editor, server, ...world } = await startWithSource(t, protocol);
      const metadata = { folderId: root.id, name: 'a.txt', uploadId: randomUUID() };
      await server.stop();
      await assertRefused(editor.sendFile(metadata, 'text'), 503, 'repository_unreachable');
      assert.deepEqual(await world.namesIn(root, '&source=skip'), []);
      await server.start();
      for (let count = 0; count < 2; count++) {
        const reply = await editor.send('POST', '/files', '', creationHeaders(metadata, 4));
        assert.ok(reply.headers['satchel-file-id'], reply.body);
      }
      assert.deepEqual(
        [await world.namesOnDisk(), await world.onDisk('a.txt')],
        [['a.txt'], 'text'],
      );
    });

    test('moves files to and from the cloud, but not folders', async (t) => {
      const { root, admin, projects, ...world } = await startWithSource(t, protocol, {
        'out.txt': 'O',
        'Sub/x': '',
      });
      const [leaving, sub] = [await world.find(root, 'out.txt'), await world.find(root, 'Sub')];
      const entering = await admin.upload(projects.id, 'in.txt', 'I');
      await admin.call('PATCH', `/files/${entering.id}`, { folderId: root.id });
      await admin.call('PATCH', `/files/${leaving.id}`, { folderId: projects.id });
      assert.deepEqual(visible(await world.namesOnDisk()), ['Sub', 'in.txt']);
      assert.deepEqual(
        [await world.onDisk('in.txt'), (await world.find(root, 'in.txt')).id],
        ['I', entering.id],
      );
      const moving = admin.send('PATCH', `/folders/${sub.id}`, { parentId: projects.id });
      await assertRefused(moving, 409, 'repository_move_unsupported');
      await world.server.stop();
      assert.equal(await world.read(leaving), 'O');
    });
  });
}
