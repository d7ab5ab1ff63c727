import assert from 'node:assert/strict';
import { hash, randomBytes } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { allPages, assertRefused, namesOf } from '../../__tests__/support';
import { eventually } from '../../testing/eventually';
import { scanDue } from '../mirror/scan';
import { protocols, startWithSource } from './support';

const picture = () =>
  sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

const planOf = (client, file) =>
  eventually(async () => {
    const [plan] = (await client.call('POST', '/offline/plan', { fileIds: [file.id] })).files;
    return !plan.pending && plan;
  });

for (const protocol of protocols) {
  describe(protocol, () => {
    test('is browsed, searched and viewed under our grants, and stores only what is opened', async (t) => {
      const files = {
        'a.txt': 'A',
        'Plans/2031/budget.txt': 'sums',
        scan: await picture(),
        'empty.txt': '',
      };
      const world = await startWithSource(t, protocol, files);
      const { root, member, editor, find, read } = world;

      const [hit] = (await member.get('/search?q=budg')).files;
      assert.deepEqual([hit.name, hit.folderName, hit.sizeBytes], ['budget.txt', '2031', 4]);
      assert.deepEqual(await world.namesIn(root), ['Plans/', 'a.txt', 'empty.txt', 'scan']);
      assert.equal(await world.countBlobs(), 0);
      assert.equal(await read(hit), 'sums');
      assert.equal(await read(await find(root, 'empty.txt')), '');

      const scan = await find(root, 'scan');
      assert.equal((await editor.get(`/files/${scan.id}`)).mimeType, 'image/png');
      const thumbnail = await eventually(async () => {
        const reply = await member.send('GET', `/files/${scan.id}/thumbnail`);
        return reply.statusCode !== 202 && reply;
      });
      assert.equal((await sharp(thumbnail.rawPayload).metadata()).width, 256);

      await assertRefused(member.sendFile({ folderId: root.id, name: 'x' }, 'x'), 403, 'forbidden');
      await world.allow(root, member, null);
      await assertRefused(member.send('GET', `/files/${hit.id}/content`), 404, 'not_found');
      const asked = { folderIds: [root.id], fileIds: [hit.id] };
      assert.deepEqual((await member.call('POST', '/sources/check', asked)).checked, []);
    });

    test('shows outside changes on refresh and in the change log', async (t) => {
      const files = { 'kept.txt': 'one', 'gone.txt': '', 'Old/x.txt': 'x', 'Deep/y.txt': 'y' };
      const { root, server, member, find, read, ...world } = await startWithSource(
        t,
        protocol,
        files,
      );
      const [kept, old] = [await find(root, 'kept.txt'), await find(root, 'Old')];
      assert.equal(await read(kept), 'one');
      const { cursor } = await member.get('/changes');
      await world.list(root);
      assert.equal(
        (await member.get('/changes')).cursor,
        cursor,
        'nothing changed, nothing logged',
      );

      await server.put('kept.txt', 'second');
      await server.put('new.txt');
      await rm(join(server.folder, 'gone.txt'));
      await rename(join(server.folder, 'Old'), join(server.folder, 'Away'));
      assert.equal(await read(kept), 'second');
      await assertRefused(member.send('GET', `/folders/${old.id}`), 404, 'not_found');
      assert.deepEqual(await world.namesIn(root), ['Away/', 'Deep/', 'kept.txt', 'new.txt']);
      assert.equal((await find(root, 'Away')).unread, true);
      const changes = await member.get(`/changes?cursor=${cursor}`);
      assert.ok(changes.everything || changes.fileIds.includes(kept.id));
      const { versions } = await member.get(`/files/${kept.id}/versions`);
      assert.deepEqual(
        versions.map((v) => [v.number, v.authorName]),
        [
          [2, 'Archive'],
          [1, 'Archive'],
        ],
      );
      assert.equal(await read(kept, `?version=${kept.currentVersionId}`), 'one');
      assert.deepEqual((await world.editor.get('/deleted')).files, []);

      await rename(join(server.folder, 'Away'), join(server.folder, 'Old'));
      assert.equal((await find(root, 'Old')).id, old.id, 'what comes back keeps its id');

      await server.put('Deep/unvisited.txt');
      world.clock.now += 16 * 60_000;
      await scanDue(world.context);
      await eventually(async () => (await member.get('/search?q=unvisited')).files.length === 1);
    });

    test('lists and opens any name', async (t) => {
      const names = [
        '100% #1+2 & (3).txt',
        'a%20b.txt',
        "it's [x];=.txt",
        ' lead.txt',
        '日本語.txt',
        'a：b？.txt',
      ];
      names.push('caf\u00e9.txt', 'cafe\u0301.txt', 'Report.txt', 'report.txt');
      // Samba shows these under made-up short names.
      if (protocol === 'webdav') names.push('a:b*c?"<>|.txt', 'back\\slash.txt', 'trail. ');
      const folder = '50% #+ é';
      const files = Object.fromEntries(names.map((name) => [`${folder}/${name}`, `is ${name}`]));
      const { root, editor, find, list, read, namesOnDisk } = await startWithSource(
        t,
        protocol,
        files,
      );
      const listed = (await list(await find(root, folder))).files;
      assert.deepEqual(namesOf(listed).sort(), names.toSorted());
      for (const file of listed) {
        assert.equal(await read(file), `is ${file.name}`);
        await editor.call('PATCH', `/files/${file.id}`, { tags: ['seen'] });
      }
      assert.deepEqual(await namesOnDisk(folder), names.toSorted());
    });

    test('has no cap on the files in a folder', async (t) => {
      const names = Array.from({ length: 1300 }, (_, index) => `file ${index}.txt`);
      const files = Object.fromEntries(names.map((name) => [name, '']));
      const { root, member } = await startWithSource(t, protocol, files, { cached: true });
      const pages = await allPages(member, `/folders/${root.id}?limit=500`);
      assert.deepEqual(namesOf(pages.flatMap((page) => page.files)), names);
      const request = { folders: [{ id: root.id, revision: 0 }], fileIds: [] };
      const [delta] = (await member.call('POST', '/sync', request)).folders;
      assert.deepEqual([delta.files.length, delta.folder.itemCount], [1300, 1300]);
    });

    test('passes a large file through, and plans its offline copy by its checksum', async (t) => {
      const bytes = Buffer.concat([await picture(), randomBytes(5_000_000)]);
      const { root, server, member, ...world } = await startWithSource(t, protocol, {
        large: bytes,
      });
      const file = await world.find(root, 'large');
      const get = (headers, query = '') =>
        member.send('GET', `/files/${file.id}/content${query}`, undefined, headers);

      const [whole, part] = [await get(), await get({ range: 'bytes=4000000-4000099' })];
      assert.ok(whole.rawPayload.equals(bytes));
      assert.ok(part.rawPayload.equals(bytes.subarray(4_000_000, 4_000_100)));
      await eventually(
        async () => (await member.get(`/files/${file.id}`)).mimeType === 'image/png',
      );
      assert.equal(await world.countBlobs(), 0);

      const [{ checksum }] = (await planOf(member, file)).parts;
      assert.equal(checksum, hash('sha256', bytes));
      assert.equal((await get({ range: 'bytes=0-9' })).headers.etag, part.headers.etag);
      const planned = await get({ range: 'bytes=0-9', 'if-range': `"${checksum}"` });
      assert.deepEqual([planned.statusCode, planned.headers.etag], [206, `"${checksum}"`]);

      await server.put('large', randomBytes(5_000_001));
      const { currentVersionId } = await world.find(root, 'large');
      const piece = () => get({ range: 'bytes=0-9' }, `?version=${currentVersionId}`);
      assert.equal((await piece()).statusCode, 206);
      await server.put('large', randomBytes(5_000_002));
      assert.ok([404, 409].includes((await piece()).statusCode), 'never pieces of two versions');
    });

    test('keeps its index while it is down, says so, and recovers', async (t) => {
      const files = { 'a.txt': 'A', 'Sub/b.txt': 'B' };
      const { root, server, member, editor, ...world } = await startWithSource(t, protocol, files);
      const file = await world.find(root, 'a.txt');
      const { cursor } = await member.get('/changes');
      await server.stop();

      const down = (reply) => assertRefused(reply, 503, 'repository_unreachable');
      await down(member.send('GET', `/folders/${root.id}`));
      await down(member.send('GET', `/files/${file.id}/content`));
      await down(editor.send('DELETE', `/files/${file.id}`));
      await down(editor.send('POST', '/folders', { parentId: root.id, name: 'New' }));
      const code = 'repository_unreachable';
      assert.deepEqual((await planOf(member, file)).refusals, [{ part: 'content', code }]);
      const report = await member.call('POST', '/sources/check', {
        folderIds: [root.id],
        fileIds: [],
      });
      assert.deepEqual(report, { checked: [], pending: [], failed: [{ id: root.id, code }] });
      world.clock.now += 16 * 60_000;
      await scanDue(world.context);
      await eventually(async () => (await world.entryOf(world.repository)).problem === code);
      assert.deepEqual(await world.namesIn(root, '&source=skip'), ['Sub/', 'a.txt']);
      assert.equal((await member.get('/changes')).cursor, cursor);

      await server.start();
      assert.equal(await world.read(file), 'A');
      await server.stop();
      await server.start();
      assert.deepEqual(await world.namesIn(root), ['Sub/', 'a.txt'], 'kept connections are dead');
    });

    test('holds up nothing else while it is silent', async (t) => {
      const { root, server, editor, projects, ...world } = await startWithSource(t, protocol, {
        'a.txt': 'A',
      });
      const outside = await world.find(root, 'a.txt');
      server.freeze();
      let ended = 0;
      const stuck = [
        editor.send('GET', `/folders/${root.id}`),
        editor.send('PATCH', `/files/${outside.id}`, { name: 'b.txt' }),
      ].map((reply) => reply.finally(() => ended++));

      const cloud = await editor.upload(projects.id, 'cloud.txt');
      await editor.call('POST', '/sync', { folders: [{ id: root.id, revision: 0 }], fileIds: [] });
      const plans = await editor.call('POST', '/offline/plan', { fileIds: [outside.id, cloud.id] });
      assert.deepEqual(
        plans.files.map(({ parts }) => parts.length),
        [0, 1],
      );
      assert.equal(ended, 0);

      for (const reply of stuck) await assertRefused(reply, 503, 'repository_unreachable');
      server.thaw();
      await eventually(
        async () => (await editor.send('GET', `/folders/${root.id}`)).statusCode === 200,
      );
      assert.deepEqual(await world.namesIn(root), ['a.txt']);
    });
  });
}
