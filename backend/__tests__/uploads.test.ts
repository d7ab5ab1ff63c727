import assert from 'node:assert/strict';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { test } from 'node:test';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { bytesPerMb } from '../../contract/protocol';
import { samplePdf } from '../demo/samples';
import { days } from '../durations';
import { tidy } from '../housekeeping';
import { withNewBlob } from '../storage/new-blob';
import { creationHeaders, tusHeaders } from '../testing';
import { assertRefused, namesOf, startCompany } from './support';

const fileIdOf = (reply) => reply.headers['satchel-file-id'];
const contentOf = async (client, id) =>
  (await client.send('GET', `/files/${id}/content`)).rawPayload;

async function begin(client, metadata, size, first) {
  const created = await client.send('POST', '/files', first, creationHeaders(metadata, size));
  const url = created.headers.location;
  return {
    created,
    url,
    head: () => client.send('HEAD', url, undefined, tusHeaders),
    patch: (offset, bytes) =>
      client.send('PATCH', url, bytes, { ...tusHeaders, 'upload-offset': String(offset) }),
  };
}

test('an upload in pieces ends as one file, and repeating any step is harmless', async (t) => {
  const { editor, projects } = await startCompany(t);
  const metadata = { folderId: projects.id, name: 'notes.txt', uploadId: randomUUID() };
  const upload = await begin(editor, metadata, 10, 'abcd');
  assert.deepEqual([upload.created.statusCode, fileIdOf(upload.created)], [201, undefined]);
  await upload.patch(4, 'efg');
  const repeated = await begin(editor, metadata, 10, 'abcd');
  assert.deepEqual([repeated.url, repeated.created.headers['upload-offset']], [upload.url, '7']);
  await assertRefused(upload.patch(4, 'efg'), 409, 'version_conflict');

  const id = fileIdOf(await upload.patch(7, 'hij'));
  assert.equal(String(await contentOf(editor, id)), 'abcdefghij');
  assert.equal(fileIdOf(await upload.head()), id);
  assert.equal(fileIdOf((await begin(editor, metadata, 10, 'abcd')).created), id);
  await editor.send('DELETE', upload.url, undefined, tusHeaders);
  assert.equal(String(await contentOf(editor, id)), 'abcdefghij');
  assert.deepEqual(namesOf((await editor.get(`/folders/${projects.id}`)).files), ['notes.txt']);
  await assertRefused(editor.sendFile({ ...metadata, name: 'other' }, 'x'), 409, 'already_exists');
});

test('simultaneous uploads: one id makes one file, one name ten, and one base one winner', async (t) => {
  const { countBlobs, editor, projects } = await startCompany(t);
  const tenTimes = (send) => Promise.all(Array.from({ length: 10 }, (_, index) => send(index)));
  const metadata = { folderId: projects.id, name: 'once', uploadId: randomUUID() };
  assert.equal(
    new Set((await tenTimes(() => editor.sendFile(metadata, 'x'))).map(fileIdOf)).size,
    1,
  );

  const files = await tenTimes((index) =>
    editor.upload(projects.id, index % 2 ? 'a.txt' : 'A.TXT'),
  );
  const names = namesOf(files).map((name) => name.toLowerCase());
  assert.equal(new Set(names).size, 10);
  assert.ok(names.includes('a.txt') && names.includes('a (10).txt'));

  const base = { fileId: files[0].id, baseVersion: 1 };
  const saves = await tenTimes((index) => editor.sendFile(base, `save ${index}`));
  assert.deepEqual(saves.map((save) => save.statusCode).sort(), [201, ...Array(9).fill(409)]);
  const winner = saves.findIndex((save) => save.statusCode === 201);
  assert.equal(String(await contentOf(editor, base.fileId)), `save ${winner}`);
  assert.equal(await countBlobs(), 12);
});

test('an empty file uploads, and the type comes from the content before the name', async (t) => {
  const { editor, projects } = await startCompany(t);
  const empty = await editor.upload(projects.id, 'empty.txt', '');
  assert.equal((await contentOf(editor, empty.id)).length, 0);
  const pdf = await editor.upload(
    projects.id,
    'scan.jpg',
    await samplePdf('Scan', [{ heading: 'A', paragraphs: [] }]),
  );
  assert.equal(pdf.mimeType, 'application/pdf');
  const table = await editor.upload(projects.id, 'table.txt', 'a,b\n');
  assert.equal(
    (await editor.call('PATCH', `/files/${table.id}`, { name: 'table.CSV' })).mimeType,
    'text/csv',
  );
});

test('permission and size are checked again at the finish', async (t) => {
  const { countBlobs, admin, editor, member, projects, allow } = await startCompany(t);
  const metadata = { folderId: projects.id, name: 'late' };
  await assertRefused(member.sendFile(metadata, 'x'), 403, 'forbidden');

  const large = await begin(editor, metadata, bytesPerMb + 1, Buffer.alloc(bytesPerMb));
  await admin.call('PATCH', '/policy', { maxUploadMb: 1 });
  await assertRefused(large.patch(bytesPerMb, 'x'), 413, 'file_too_large');
  const small = await begin(editor, metadata, 2, 'x');
  await allow(projects, editor, 'view');
  await assertRefused(small.patch(1, 'x'), 403, 'forbidden');
  assert.deepEqual((await admin.get(`/folders/${projects.id}`)).files, []);
  assert.equal(await countBlobs(), 0);
});

test('a full disk is named, and the upload carries on once there is room', async (t) => {
  const { context, editor, projects } = await startCompany(t);
  const upload = await begin(editor, { folderId: projects.id, name: 'a' }, 4, 'ab');
  const { append } = context.blobs;
  t.mock.method(process.stderr, 'write', () => true);
  t.mock.method(
    context.blobs,
    'append',
    async (key, offset) => {
      await append(key, offset, [Buffer.from('c')]);
      throw Object.assign(new Error('full'), { code: 'ENOSPC' });
    },
    { times: 1 },
  );
  await assertRefused(upload.patch(2, 'cd'), 507, 'server_storage_full');
  assert.equal((await upload.head()).headers['upload-offset'], '2');
  assert.equal(String(await contentOf(editor, fileIdOf(await upload.patch(2, 'cd')))), 'abcd');
});

test('a server that is out of open files says that it is busy', async (t) => {
  const { context, editor, projects } = await startCompany(t);
  const failure = Object.assign(new Error('too many open files'), { code: 'EMFILE' });
  t.mock.method(context.blobs, 'append', () => Promise.reject(failure), { times: 1 });
  const sent = editor.sendFile({ folderId: projects.id, name: 'a.txt' }, 'a');
  await assertRefused(sent, 503, 'server_busy');
  assert.equal((await editor.upload(projects.id, 'a.txt', 'a')).name, 'a.txt');
});

test('a small file leaves no bytes behind when it is refused, or a crash comes before its commit', async (t) => {
  const { context, countBlobs, clock, editor, member, projects } = await startCompany(t);
  const refused = member.sendFile({ folderId: projects.id, name: 'refused.txt' }, 'no');
  await assertRefused(refused, 403, 'forbidden');
  assert.equal(await countBlobs(), 0);

  await new Promise((crash) =>
    withNewBlob(context, (key) =>
      context.blobs.append(key, 0, [Buffer.from('lost')]).then(() => new Promise(crash)),
    ),
  );
  const kept = await editor.upload(projects.id, 'kept.txt', 'kept');
  await tidy(context);
  assert.equal(await countBlobs(), 2);
  clock.now += days(2);
  await tidy(context);
  assert.equal(await countBlobs(), 1);
  assert.equal((await editor.send('GET', `/files/${kept.id}/content`)).body, 'kept');
});

test('an abandoned upload is cleaned up', async (t) => {
  const { context, countBlobs, clock, editor, projects } = await startCompany(t);
  const metadata = { folderId: projects.id, name: 'a' };
  const [ended, left, slow] = await Promise.all(
    [1, 2, 3].map(() => begin(editor, metadata, 9, 'x')),
  );
  await editor.send('DELETE', ended.url, undefined, tusHeaders);
  assert.equal(await countBlobs(), 2);
  clock.now += days(6);
  await slow.patch(1, 'x');
  clock.now += days(2);
  await tidy(context);
  assert.deepEqual([(await left.head()).statusCode, (await slow.head()).statusCode], [404, 200]);
  assert.equal(await countBlobs(), 1);
});

for (const fate of ['cut', 'left hanging']) {
  test(`an upload that is ${fate} in mid-request resumes, and downloads whole`, async (t) => {
    const { context, origin, editor, projects } = await startCompany(t, { listen: true });
    const bytes = randomBytes(5 * bytesPerMb + 17);
    const upload = await begin(editor, { folderId: projects.id, name: 'a.bin' }, bytes.length);
    const authorization = `Bearer ${editor.token}`;
    const at = (offset) => ({
      method: 'PATCH',
      headers: { ...tusHeaders, authorization, 'upload-offset': offset },
    });

    // A slow disk, on which the first write is still going when the next request comes.
    const { append } = context.blobs;
    let [arrived, ended] = [0, false];
    async function* slowly(chunks) {
      for await (const chunk of chunks) {
        yield chunk;
        arrived += chunk.length;
      }
      ended = true;
      await setTimeout(200);
    }
    const slowAppend = (key, from, chunks) => append(key, from, slowly(chunks));
    t.mock.method(context.blobs, 'append', slowAppend, { times: 1 });

    const outgoing = request(origin + upload.url, at(0)).on('error', () => {});
    await new Promise((resolve) => outgoing.write(bytes.subarray(0, 50_000), resolve));
    while (arrived === 0) await setImmediate();
    if (fate === 'cut') {
      outgoing.destroy();
      while (!ended) await setImmediate();
    }
    const offset = Number((await upload.head()).headers['upload-offset']);
    outgoing.destroy();
    assert.equal(offset, arrived);

    const misplaced = await fetch(origin + upload.url, {
      ...at(offset + 1),
      body: bytes.subarray(offset + 1),
    });
    assert.equal((await misplaced.json()).code, 'version_conflict');
    const done = await fetch(origin + upload.url, { ...at(offset), body: bytes.subarray(offset) });
    const url = `${origin}/files/${done.headers.get('satchel-file-id')}/content`;
    const download = await fetch(url, { headers: { authorization } });
    assert.ok(bytes.equals(Buffer.from(await download.arrayBuffer())));
    assert.equal(
      download.headers.get('etag'),
      `"${createHash('sha256').update(bytes).digest('hex')}"`,
    );
  });
}
