import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { assertRefused, namesOf } from '../../__tests__/support';
import { days } from '../../durations';
import { tidy } from '../../housekeeping';
import { eventually } from '../../testing/eventually';
import { stopSources } from '../node-state';
import { failureOf } from '../sources/rclone-failures';
import { startWithSource } from './support';

/** A real WebDAV server behind a relay. `link.meddle(request, reply, pass)` may take a request over. */
async function behindRelay(t, files, meddle = null) {
  const world = await startWithSource(t, 'webdav', files, { unattached: true });
  const link = { meddle };
  const relay = createServer((request, reply) => {
    const { method, url: path, headers } = request;
    const pass = (
      take = (answer) => answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    ) =>
      request.pipe(
        forward({ host: '127.0.0.1', port: world.server.port, method, path, headers }, take).on(
          'error',
          () => reply.destroy(),
        ),
      );
    if (!link.meddle?.(request, reply, pass)) pass();
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  t.after(() => relay.close().closeAllConnections());
  const attached = await world.attach({ baseUrl: `http://127.0.0.1:${relay.address().port}/dav` });
  return { ...world, ...attached, link };
}

test('a link lost between two renames loses no file', async (t) => {
  const { root, editor, link, server, ...world } = await behindRelay(t, { 'a.txt': 'one' });
  const file = await world.find(root, 'a.txt');
  async function cutAtFirstMove(send) {
    link.meddle = ({ method }, reply, pass) =>
      method === 'MOVE' && pass((answer) => answer.resume() && reply.destroy());
    await assertRefused(send(), 503, 'repository_unreachable');
    link.meddle = null;
    assert.match((await world.namesOnDisk()).join(), /^\.satchel-aside-[^,]*$/);
  }
  const replace = () => editor.sendFile({ fileId: file.id, baseVersion: 1 }, 'two');

  await cutAtFirstMove(() => editor.send('PATCH', `/files/${file.id}`, { name: 'A.txt' }));
  assert.equal((await world.find(root, 'a.txt')).id, file.id);
  await cutAtFirstMove(replace);
  assert.equal((await replace()).statusCode, 201);
  assert.deepEqual([await world.namesOnDisk(), await world.onDisk('a.txt')], [['a.txt'], 'two']);

  await cutAtFirstMove(() => editor.sendFile({ fileId: file.id, baseVersion: 2 }, 'three'));
  await server.put('a.txt', 'made meanwhile');
  const [recovered, current] = await world.namesIn(root);
  assert.match(recovered, /^a \(recovered \w+\)\.txt$/);
  assert.deepEqual(
    [await world.onDisk(recovered), await world.onDisk(current)],
    ['two', 'made meanwhile'],
  );
});

test('a node that stops first ends the write that it has begun', async (t) => {
  const { root, editor, link, context, ...world } = await behindRelay(t, { 'a.txt': 'one' });
  const file = await world.find(root, 'a.txt');
  let stopping;
  link.meddle = ({ method }) => void (method === 'MOVE' && (stopping ??= stopSources(context)));
  const reply = await editor.sendFile({ fileId: file.id, baseVersion: 1 }, 'two');
  await stopping;
  assert.equal(reply.statusCode, 201, reply.body);
  assert.deepEqual([await world.namesOnDisk(), await world.onDisk('a.txt')], [['a.txt'], 'two']);
});

test('a closed or broken folder stops neither the scan nor the other folders', async (t) => {
  const files = { 'Broken/x.txt': '', 'Closed/y.txt': '', 'Open/Deep/found.txt': '' };
  const { root, editor, repository, ...world } = await behindRelay(t, files, ({ url }, reply) => {
    const status = { '/dav/Broken/': 502, '/dav/Closed/': 401 }[url];
    return status && reply.writeHead(status).end();
  });
  assert.deepEqual(namesOf((await editor.get('/search?q=txt')).files), ['found.txt']);
  const { scannedAt, problem } = await world.entryOf(repository);
  assert.deepEqual([Boolean(scannedAt), problem], [true, 'repository_unreachable']);
  const closed = await world.find(root, 'Closed');
  await assertRefused(editor.send('GET', `/folders/${closed.id}`), 424, 'repository_refused');
  assert.deepEqual(await world.namesIn(root), ['Broken/', 'Closed/', 'Open/']);
});

test('the server fetches no file over the limit, and purges what a source has replaced', async (t) => {
  const files = { 'a.txt': 'one', large: Buffer.alloc(5_000_000) };
  const { root, admin, editor, server, context, clock, ...world } = await startWithSource(
    t,
    'webdav',
    files,
  );
  await admin.call('PATCH', '/policy', { maxUploadMb: 1 });
  const [file, large] = [await world.find(root, 'a.txt'), await world.find(root, 'large')];
  const refusal = await eventually(async () => {
    const [plan] = (await editor.call('POST', '/offline/plan', { fileIds: [large.id] })).files;
    return plan.refusals[0];
  });
  assert.equal(refusal.code, 'file_too_large');
  assert.equal((await world.read(large)).length, 5_000_000);

  await world.read(file);
  await server.put('a.txt', 'second');
  await world.read(file);
  await editor.call('POST', `/files/${file.id}/versions/${file.currentVersionId}/restore`);
  const after = async (count) => {
    clock.now += days(count);
    await tidy(context);
    return [
      (await editor.get(`/files/${file.id}/versions`)).versions.length,
      await world.countBlobs(),
    ];
  };
  assert.deepEqual(await after(29), [3, 2]);
  assert.deepEqual(await after(2), [1, 1]);
  assert.equal(await world.read(file), 'one');
});

test("rclone's fault with signed SMB is named, and the file is not", async () => {
  const error =
    'Update ReadFrom failed: write secret.txt: invalid response error: signing required';
  const { code, message } = await failureOf(Readable.from([JSON.stringify({ error })]));
  assert.equal(code, 'repository_refused');
  assert.match(message, /requires signing\. Install smbclient/);
  assert.doesNotMatch(message, /secret/);
});
