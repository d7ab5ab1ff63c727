import assert from 'node:assert/strict';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused, listenTo, namesOf } from '../../backend/__tests__/support';
import { sampleDocx, sampleZip } from '../../backend/demo/samples';
import { edit, historyOf } from '../../backend/editing/__tests__/support';
import { fetchPart } from '../../backend/previews/__tests__/harness';
import * as testing from '../../backend/testing';
import { eventually } from '../../backend/testing/eventually';
import { startSharedStorage } from '../../scripts/partners/shared-storage';
import { mib, noise } from '../support/world';
import { install } from './installation';

const { authorizeUrl, creationHeaders, signIn, submitSignIn, tusHeaders } = testing;
const at = (offset) => ({ ...tusHeaders, 'upload-offset': String(offset) });

test('two nodes', async (t) => {
  const partners = await startSharedStorage();
  t.after(partners.dispose);
  const installation = await install(t, partners);
  const [first, second] = [await installation.addNode(), await installation.addNode()];

  await t.test('start and migrate an empty database at once', async () => {
    await Promise.all([first.start(), second.start(), ...[1, 2, 3].map(installation.open)]);
    for (const node of [first, second]) {
      assert.deepEqual(await node.as({}).get('/health'), { status: 'ok' });
    }
  });

  const { admin, editor, member } = await installation.addOrganisation(first);
  const [here, there] = [first.as(admin), second.as(admin)];
  const either = (index) => (index % 2 ? here : there);
  const newFolder = () =>
    here.call('POST', '/folders', { parentId: admin.homeFolderId, name: 'f' });
  const { db } = await installation.open();

  /** Begins an upload on the first node, and leaves a request hanging there with a piece stored. */
  async function leaveHanging(bytes) {
    const metadata = { folderId: admin.homeFolderId, name: 'film.bin' };
    const creation = creationHeaders(metadata, bytes.length);
    const url = (await here.send('POST', '/files', bytes.subarray(0, mib), creation)).headers
      .location;
    const headers = { ...at(mib), authorization: `Bearer ${admin.token}` };
    const hanging = request(first.origin + url, { method: 'PATCH', headers }).on('error', () => {});
    const closed = new Promise((resolve) => hanging.on('close', resolve));
    hanging.on('response', (reply) => reply.resume()).write(bytes.subarray(mib, 7 * mib));
    const pieces = db
      .selectFrom('blobPieces')
      .innerJoin('uploads', 'uploads.storageKey', 'blobPieces.storageKey')
      .where('id', '=', url.split('/').at(-1));
    await eventually(() => pieces.select('start').where('start', '=', mib).executeTakeFirst());
    return { url, hanging, closed };
  }

  async function finishThere(url, bytes) {
    assert.equal(
      (await there.send('HEAD', url, undefined, tusHeaders)).headers['upload-offset'],
      `${mib}`,
    );
    const finished = await there.send('PATCH', url, bytes.subarray(mib), at(mib));
    return finished.headers['satchel-file-id'];
  }

  async function assertWhole(client, id, bytes) {
    const { rawPayload, headers } = await client.send('GET', `/files/${id}/content`);
    assert.deepEqual(
      [rawPayload.equals(bytes), headers.etag],
      [true, `"${hash('sha256', bytes)}"`],
    );
  }

  await t.test(
    'an upload begun on one finishes on the other after the first is killed',
    async () => {
      const bytes = noise(11 * mib + 5);
      const { url } = await leaveHanging(bytes);
      await first.kill();
      const id = await finishThere(url, bytes);
      await first.start();
      for (const client of [here, there]) await assertWhole(client, id, bytes);
      const range = { range: `bytes=${mib - 3}-${6 * mib}` };
      const { rawPayload } = await here.send('GET', `/files/${id}/content`, undefined, range);
      assert.ok(rawPayload.equals(bytes.subarray(mib - 3, 6 * mib + 1)));
    },
  );

  await t.test('a request that wakes up on one cannot alter what the other finished', async () => {
    const bytes = noise(11 * mib);
    const { url, hanging, closed } = await leaveHanging(bytes);
    const id = await finishThere(url, bytes);
    hanging.end(randomBytes(2 * mib));
    await closed;
    for (const client of [here, there]) await assertWhole(client, id, bytes);
    const { headers } = await here.send('HEAD', url, undefined, tusHeaders);
    assert.deepEqual(
      [headers['upload-offset'], headers['satchel-file-id']],
      [`${bytes.length}`, id],
    );
  });

  await t.test(
    'an upload that is ended on one while the other finishes it is whole or absent',
    async () => {
      const { id: folderId } = await newFolder();
      for (let round = 0; round < 15; round++) {
        const creation = creationHeaders({ folderId, name: 'raced' }, 2);
        const url = (await here.send('POST', '/files', 'a', creation)).headers.location;
        const finishing = here.send('PATCH', url, 'b', at(1));
        for (let wait = 0; wait < round % 5; wait++) await there.get('/me');
        await Promise.all([finishing, there.send('DELETE', url, undefined, tusHeaders)]);
      }
      for (const { id } of (await here.get(`/folders/${folderId}`)).files) {
        await assertWhole(there, id, Buffer.from('ab'));
      }
    },
  );

  await t.test('a device flagged on one is told and blocked through the other', async () => {
    const device = await signIn(first.app, member);
    const next = await listenTo(second.origin, { authorization: `Bearer ${device.sessionToken}` });
    const viaSecond = second.as({ token: device.sessionToken });
    await first.as(member).upload(member.homeFolderId, 'news.txt');
    assert.equal(await next(), 'data: changes');
    assert.deepEqual(namesOf((await viaSecond.get(`/folders/${member.homeFolderId}`)).files), [
      'news.txt',
    ]);

    const flag = { compliance: 'noncompliant', reason: 'Left on a train' };
    await here.call('PUT', `/admin/devices/${device.deviceId}/compliance`, flag);
    await assertRefused(
      viaSecond.send('GET', `/folders/${member.homeFolderId}`),
      403,
      'device_noncompliant',
    );
    while ((await next()) !== 'data: compliance');
  });

  await t.test('failed sign-ins count across both', async () => {
    const guess = ({ app }) =>
      submitSignIn(app, authorizeUrl('acme', 'v'), { ...editor, password: 'guess' });
    const replies = await Promise.all(
      Array.from({ length: 14 }, (_, n) => guess(n % 2 ? first : second)),
    );
    const statuses = replies.map(({ statusCode }) => statusCode).sort();
    assert.deepEqual(statuses, [...Array(10).fill(400), ...Array(4).fill(429)]);
  });

  await t.test(
    'sessions opened on one are saved through both, and one base has one winner',
    async () => {
      const file = await here.upload(admin.homeFolderId, 'minutes.txt', 'base');
      const sessions = await Promise.all(Array.from({ length: 8 }, () => edit(here, file)));
      const replies = await Promise.all(
        sessions.map(({ url }, n) =>
          either(n).send('POST', `${url}/save`, { sequence: 1, texts: { text: `save ${n}` } }),
        ),
      );
      const statuses = replies.map(({ statusCode }) => statusCode);
      assert.deepEqual(statuses.toSorted(), [200, ...Array(7).fill(409)]);
      assert.deepEqual(await historyOf(there, file.id), [`save ${statuses.indexOf(200)}`, 'base']);
    },
  );

  await t.test('two folders cannot be moved into each other at once', async () => {
    for (let round = 0; round < 10; round++) {
      const [a, b] = [await newFolder(), await newFolder()];
      const replies = await Promise.all([
        here.send('PATCH', `/folders/${a.id}`, { parentId: b.id }),
        there.send('PATCH', `/folders/${b.id}`, { parentId: a.id }),
      ]);
      assert.deepEqual(
        replies.map(({ statusCode }) => Math.floor(statusCode / 100)).sort(),
        [2, 4],
      );
    }
  });

  await t.test(
    'a cursor skips no commit, and no name is taken twice, while both write',
    async () => {
      const { id: folderId } = await newFolder();
      let { cursor } = await here.get('/changes');
      const [seen, made] = [new Set(), []];
      async function follow(turn) {
        const changes = await either(turn).get(`/changes?cursor=${cursor}`);
        assert.equal(changes.everything, false);
        for (const id of changes.fileIds) seen.add(id);
        ({ cursor } = changes);
      }
      let writing = true;
      const writers = Array.from({ length: 8 }, async (_, n) => {
        for (let count = 0; count < 6; count++) made.push(await either(n).upload(folderId, 'same'));
      });
      const written = Promise.all(writers).finally(() => (writing = false));
      for (let turn = 0; writing; turn++) await follow(turn);
      await written;
      await follow(0);
      assert.deepEqual([...seen].sort(), made.map(({ id }) => id).sort());
      assert.equal(new Set(namesOf(made)).size, 48);
      assert.equal((await there.get(`/folders/${folderId}`)).folder.itemCount, 48);
    },
  );

  await t.test('a preview that both make at once is the same bytes from either', async () => {
    const { id } = await here.upload(admin.homeFolderId, 'race.docx', sampleDocx('Race'));
    const [a, b] = await Promise.all(
      [here, there].map((node) => fetchPart(node, id, 'preview.pdf')),
    );
    assert.equal(a.statusCode, 200, a.body);
    assert.deepEqual([b.headers.etag, b.rawPayload], [a.headers.etag, a.rawPayload]);
  });

  await t.test('what one node plans for offline use, the other delivers', async () => {
    const letter = sampleDocx('Letter');
    const files = [
      await here.upload(admin.homeFolderId, 'letter.docx', letter),
      await here.upload(admin.homeFolderId, 'pack.zip', sampleZip({ 'letter.docx': letter })),
    ];
    const plans = await eventually(async () => {
      const reply = await here.call('POST', '/offline/plan', {
        fileIds: files.map(({ id }) => id),
      });
      return reply.files.every(({ pending }) => !pending) && reply.files;
    });
    const parts = plans.flatMap(({ parts, fileId, versionId }) =>
      parts.map((part) => ({ ...part, fileId, versionId })),
    );
    assert.equal(parts.filter(({ part }) => part.endsWith('preview.pdf')).length, 2);
    const items = parts.map(({ fileId, versionId, part }) => ({ fileId, versionId, part }));
    const { rawPayload } = await eventually(async () => {
      const reply = await there.send('POST', '/offline/bundle', { items });
      return reply.statusCode !== 404 && reply;
    });
    let offset = 0;
    for (const { sizeBytes, checksum, part } of parts) {
      assert.equal(
        hash('sha256', rawPayload.subarray(offset, (offset += sizeBytes))),
        checksum,
        part,
      );
    }
  });

  await t.test(
    "a stuck lock holds up its own organisation's writes, and nothing else",
    async () => {
      const other = await installation.addOrganisation(first, 'other');
      const waiters = async () =>
        (await sql`select pid from pg_locks where not granted`.execute(db)).rows.length;
      const stuck = await db.startTransaction().execute();
      await stuck
        .updateTable('organisations')
        .set({ name: 'x' })
        .where('code', '=', 'acme')
        .execute();
      const writes = Promise.all(Array.from({ length: 30 }, newFolder));
      try {
        await eventually(waiters);
        for (let turn = 0; turn < 5; turn++) await here.get(`/folders/${admin.homeFolderId}`);
        await other.admin.upload(other.admin.homeFolderId, 'free.txt');
        assert.equal(await waiters(), 1);
      } finally {
        await stuck.rollback().execute();
        await writes;
      }
    },
  );

  await t.test('a setting that is wrong is named at the start, without its secret', async () => {
    const { storeUrl, databaseUrl } = installation.shared;
    const secret = randomUUID();
    const withSecret = (url) => url.replace(/:\w+@/, `:${secret}@`);
    for (const [settings, message] of [
      [{ SATCHEL_STORE_URL: '' }, /--database-url and --store-url together/],
      [{ SATCHEL_SECRET_KEY: '' }, /--secret-key/],
      [{ SATCHEL_SECRET_KEY: secret }, /another secret key/],
      [{ SATCHEL_STORE_URL: `s3://${secret}` }, /--store-url .* Give https/],
      [
        { SATCHEL_STORE_URL: withSecret(storeUrl) },
        /store cannot be used: it refuses the access key/,
      ],
      [{ SATCHEL_STORE_URL: storeUrl.replace('/satchel/', '/absent/') }, /no bucket "absent"/],
      [{ SATCHEL_DATABASE_URL: withSecret(databaseUrl) }, /database cannot be used: password auth/],
    ]) {
      const { stderr } = await installation
        .satchel(['token', admin.email], settings)
        .then(assert.fail, (error) => error);
      assert.match(stderr, message);
      assert.ok(!stderr.includes(secret));
    }
  });
});
