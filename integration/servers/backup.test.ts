import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { namesOf, shareWith } from '../../backend/__tests__/support';
import { backUp } from '../../backend/backup/back-up';
import { checkBackup, restore } from '../../backend/backup/restore';
import { carriedTables } from '../../backend/backup/tables';
import { contentOf, historyOf, versionsOf } from '../../backend/editing/__tests__/support';
import { tidy } from '../../backend/housekeeping';
import { openBucket } from '../../backend/storage/bucket';
import { addBareFiles, creationHeaders, tusHeaders } from '../../backend/testing';
import { startSharedStorage } from '../../scripts/partners/shared-storage';
import { createDevice } from '../support/device';
import * as world from '../support/world';
import { install } from './installation';

const { assertReads, byName, folderItem, keep, mib, noise, restartOffline, until } = world;

let partners;
before(async () => (partners = await startSharedStorage()));
after(() => partners.dispose());

const kinds = { SQLite: () => undefined, PostgreSQL: () => partners };
const refusal = (running) => running.then(assert.fail, ({ stderr }) => stderr);

async function startCompany(t, storage) {
  const installation = await install(t, storage);
  const node = await installation.addNode();
  const people = await installation.addOrganisation(node);
  await node.start();
  const { admin, member, company } = people;
  const folder = await admin.call('POST', '/folders', { parentId: company.id, name: 'Plans' });
  await admin.call('PUT', `/folders/${folder.id}/members/${member.id}`, { permission: 'view' });
  return {
    ...installation,
    ...people,
    node,
    folder,
    file: join(installation.folder, 'backup.tar'),
  };
}

/** Restores into new storage, which then answers at the old server's address. */
async function replace(t, source, storage) {
  const target = await install(t, storage, await source.secretKey());
  await target.satchel(['restore', source.file]);
  // What a backup from several nodes leaves to the operator.
  if (source.shared && !storage) {
    await writeFile(join(target.dataDir, 'secret.key'), source.shared.secretKey);
  }
  await source.node.kill();
  const node = await target.addNode(source.node.port);
  await node.start();
  return { ...target, node, file: join(target.folder, 'backup.tar') };
}

/** Every row but for what a restore restarts, and what asking changes. */
async function rowsOf(installation) {
  const { db } = await installation.open();
  const dump = {};
  for (const table of await carriedTables(db)) {
    if (['changes', 'departures', 'uploads'].includes(table)) continue;
    const rows = await db.selectFrom(table).selectAll().execute();
    const kept = (row) =>
      Object.entries(row).filter(([name]) => !/^(log[A-Z]|revision)/.test(name));
    dump[table] = rows.map((row) => JSON.stringify(kept(row))).sort();
  }
  return dump;
}

test('every file, version and grant moves from SQLite to PostgreSQL and back', async (t) => {
  const source = await startCompany(t);
  const { admin, editor, member, folder } = source;
  const large = noise(9 * mib + 1);
  const film = await admin.upload(folder.id, 'film.bin', large);
  const empty = await admin.upload(folder.id, 'empty.txt', '');
  const plan = await admin.uploadVersion(
    await admin.upload(folder.id, 'Größe 😀.txt', 'one'),
    'two',
  );
  const oldest = (await versionsOf(admin, plan.id)).at(-1);
  await admin.call('POST', `/files/${plan.id}/versions/${oldest.id}/restore`);
  await shareWith(admin, plan, editor);
  await admin.call('POST', `/files/${plan.id}/comments`, { body: 'A "quote" and a \\' });
  const deleted = await admin.upload(folder.id, 'deleted.txt');
  await admin.call('DELETE', `/files/${deleted.id}`);
  // A parent that is newer than its child, and more rows than one entry holds.
  const parent = await admin.call('POST', '/folders', { parentId: source.company.id, name: 'New' });
  await admin.call('PATCH', `/folders/${folder.id}`, { parentId: parent.id });
  const bare = Array.from({ length: 1200 }, (_, n) => ({ folderId: parent.id, name: `bare ${n}` }));
  await addBareFiles(await source.open(), admin, bare);
  const creation = creationHeaders({ folderId: folder.id, name: 'unfinished' }, 2);
  const unfinished = (await admin.send('POST', '/files', 'a', creation)).headers.location;
  const rows = await rowsOf(source);

  let current = source;
  for (const storage of [partners, undefined]) {
    await current.satchel(['backup', current.file]);
    assert.equal((await stat(current.file)).mode & 0o077, 0);
    current = await replace(t, current, storage);
    assert.deepEqual(await rowsOf(current), rows);
    assert.ok(large.equals(await contentOf(member, film.id)));
    assert.equal((await contentOf(member, empty.id)).length, 0);
    assert.deepEqual(await historyOf(editor, plan.id), ['one', 'two', 'one']);
    assert.equal((await editor.send('GET', `/files/${film.id}`)).statusCode, 404);
    assert.deepEqual(namesOf((await member.get('/search?q=grosse')).files), [plan.name]);
    assert.equal((await admin.send('HEAD', unfinished, undefined, tusHeaders)).statusCode, 404);
  }
  await admin.call('POST', `/files/${deleted.id}/restore`);
  assert.equal(String(await contentOf(member, deleted.id)), 'deleted.txt');
});

for (const [kind, storage] of Object.entries(kinds)) {
  test(`on ${kind}, a backup under writes is one moment, and devices ahead of it come out right`, async (t) => {
    const source = await startCompany(t, storage());
    const { admin, member, folder, node } = source;
    const busy = await admin.call('POST', '/folders', {
      parentId: source.company.id,
      name: 'Busy',
    });
    const plan = await admin.upload(folder.id, 'plan.txt', 'before');
    const spare = await admin.upload(folder.id, 'spare.txt');
    const device = createDevice({ backend: node, time: { now: Date.now } }, member);
    t.after(device.kill);
    await device.launch();
    await device.signIn();
    await device.workspace.sync();
    await keep(device, folderItem(folder));

    let [writing, count] = [true, 0];
    const backingUp = source.satchel(['backup', source.file]).finally(() => (writing = false));
    while (writing) await admin.upload(busy.id, `${count++}`);
    await backingUp;

    async function holds(contents) {
      let files;
      await until('the device lists what the server has', async () => {
        await device.workspace.sync();
        ({ files } = await device.workspace.folder(folder.id, byName));
        return String(namesOf(files)) === String(Object.keys(contents));
      });
      await until('the copies are current', () =>
        files.every(
          (file) => device.workspace.offline.stateOf(world.fileItem(file)).state === 'available',
        ),
      );
      await restartOffline(device);
      for (const file of files) await assertReads(device, file, contents[file.name]);
    }
    await admin.uploadVersion(plan, 'lost');
    await admin.upload(folder.id, 'lost.txt');
    await admin.call('DELETE', `/files/${spare.id}`);
    await holds({ 'lost.txt': 'lost.txt', 'plan.txt': 'lost' });
    const { cursor } = await admin.get('/changes');

    await replace(t, source, storage());
    const { files, folder: restored } = await admin.get(`/folders/${busy.id}?limit=10000`);
    assert.deepEqual(
      namesOf(files),
      Array.from({ length: restored.itemCount }, (_, n) => `${n}`),
    );
    for (const { id, name } of files.slice(-5))
      assert.equal(String(await contentOf(admin, id)), name);
    // Enough for a log that merely went on to pass the device's position.
    await admin.upload(folder.id, 'new.txt');
    for (let more = restored.itemCount; more < count + 10; more++)
      await admin.upload(busy.id, `${more}`);
    assert.equal((await admin.get(`/changes?cursor=${cursor}`)).everything, true);
    device.setConnection('unmetered');
    await holds({ 'new.txt': 'new.txt', 'plan.txt': 'before', 'spare.txt': 'spare.txt' });
  });

  test(`on ${kind}, a file purged during a backup is in it, and restore overwrites nothing`, async (t) => {
    const source = await startCompany(t, storage());
    const { admin, folder, file } = source;
    const doomed = await admin.upload(folder.id, 'doomed.txt');
    const context = await source.open();
    const sourceOf = context.blobs.source;
    t.mock.method(context.blobs, 'source', (key) => ({
      async read(start, length) {
        await context.db.updateTable('files').set({ deletedAt: 0 }).execute();
        await tidy(context);
        return sourceOf(key).read(start, length);
      },
    }));
    const keyFile = source.shared ? undefined : join(source.dataDir, 'secret.key');
    assert.deepEqual(await backUp(context, file, keyFile), { blobs: 1, damaged: [] });
    await tidy(context);
    const due = context.db.selectFrom('discardedBlobs').where('sparedUntil', '=', 0);
    assert.deepEqual(await due.selectAll().execute(), []);

    const rows = await rowsOf(source);
    assert.match(await refusal(source.satchel(['restore', file])), /Satchel data here already/);
    assert.match(await refusal(source.satchel(['backup', file])), /exists already/);
    const astray = join(`${file}.d`, 'backup.tar');
    assert.match(await refusal(source.satchel(['backup', astray])), /folder .* does not exist/);
    assert.deepEqual(await rowsOf(source), rows);

    // A restore that is cut leaves no rows, and can be run again.
    const target = await install(t, storage(), await source.secretKey());
    const cut = await target.open();
    t.mock.method(cut, 'now', () => assert.fail('cut'));
    await assert.rejects(restore(cut, await checkBackup(file)), /cut/);
    await target.satchel(['restore', file]);
    const node = await target.addNode();
    await node.start();
    assert.equal(String(await contentOf(node.as(admin), doomed.id)), 'doomed.txt');
  });
}

test('a backup that is cut or damaged anywhere is refused before anything is written', async (t) => {
  const { admin, folder, file, satchel } = await startCompany(t);
  await admin.upload(folder.id, 'a.bin', noise(3000));
  await satchel(['backup', file]);
  const whole = await readFile(file);
  // What follows the digest is the format's padding.
  const end = whole.findLastIndex((byte) => byte !== 0);
  const check = (bytes) => writeFile(file, bytes).then(() => checkBackup(file));
  for (let at = 0; at <= end; at += at % 512 ? 512 - (at % 512) : 7) {
    await assert.rejects(check(whole.subarray(0, at)), /cut short, damaged/, `cut at ${at}`);
    if (whole[at] === 0) continue;
    await assert.rejects(
      check(Buffer.from(whole).fill(whole[at] ^ 1, at, at + 1)),
      /damaged/,
      `byte ${at}`,
    );
  }
  const target = await install(t);
  assert.match(await refusal(target.satchel(['restore', file])), /cut short, damaged/);
  assert.equal(existsSync(target.dataDir), false);
});

test('the secret key comes along, and a restore under another one says so', async (t) => {
  const { file, satchel, dataDir } = await startCompany(t);
  await satchel(['backup', file]);
  const [same, other, used] = [
    await install(t),
    await install(t, partners),
    await install(t, partners),
  ];
  const key = await readFile(join(dataDir, 'secret.key'), 'utf8');
  await same.open();
  assert.equal((await same.satchel(['restore', file])).stderr, '');
  assert.equal(await readFile(join(same.dataDir, 'secret.key'), 'utf8'), key);
  assert.match((await other.satchel(['restore', file])).stderr, /another secret key/);

  await assert.rejects(other.open(), /another secret key/);
  await (await openBucket(other.shared.storeUrl)).put('taken', noise(1));
  const settings = { SATCHEL_STORE_URL: other.shared.storeUrl };
  assert.match(await refusal(used.satchel(['restore', file], settings)), /bucket holds objects/);
  assert.equal((await used.satchel(['restore', file], { SATCHEL_SECRET_KEY: key })).stderr, '');
});

test('no command goes on without the secret key, or makes a new one, until it is reset', async (t) => {
  const { satchel, dataDir, folder } = await install(t);
  const file = join(folder, 'backup.tar');
  const [key, another] = [randomUUID(), randomUUID()].map((text) => ({ SATCHEL_SECRET_KEY: text }));
  await satchel(['org', 'create', 'acme', 'Acme'], key);
  assert.match(await refusal(satchel(['backup', file])), /another secret key/);
  assert.match(await refusal(satchel(['serve', '--port', '0'], another)), /another secret key/);
  assert.deepEqual([existsSync(file), existsSync(join(dataDir, 'secret.key'))], [false, false]);
  await satchel(['key', 'reset'], another);
  await satchel(['backup', file], another);
});

test('a large file with a lost piece is named, and the rest is backed up', async (t) => {
  const { admin, folder, file, satchel, open, shared } = await startCompany(t, partners);
  await admin.upload(folder.id, 'holed.bin', noise(9 * mib));
  await admin.upload(folder.id, 'sound.bin', noise(2 * mib));
  const pieces = (await open()).db.selectFrom('blobPieces').selectAll().where('start', '>', 0);
  const { storageKey, objectId } = await pieces.orderBy('start').executeTakeFirstOrThrow();
  await (await openBucket(shared.storeUrl)).remove([`${storageKey}/${objectId}`]);
  assert.deepEqual((await refusal(satchel(['backup', file]))).match(/\w+\.bin/g), ['holed.bin']);
  await checkBackup(file);
});

test('files that the store has lost or altered are named, and the rest is backed up', async (t) => {
  const source = await startCompany(t);
  const { admin, folder, dataDir } = source;
  const sound = await admin.upload(folder.id, 'sound.txt');
  for (const name of ['lost.txt', 'altered.txt']) await admin.upload(folder.id, name);
  for (const path of await readdir(join(dataDir, 'blobs'), { recursive: true })) {
    const blob = join(dataDir, 'blobs', path);
    const content = path.length > 2 && (await readFile(blob, 'utf8'));
    if (content === 'lost.txt') await rm(blob);
    if (content === 'altered.txt') await writeFile(blob, 'ALTERED.TXT');
  }
  const report = await refusal(source.satchel(['backup', source.file]));
  assert.deepEqual(report.match(/\w+\.txt/g).sort(), ['altered.txt', 'lost.txt']);
  await replace(t, source);
  assert.equal(String(await contentOf(admin, sound.id)), 'sound.txt');
});
