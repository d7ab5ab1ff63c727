// Each zip here holds what a release stored. None may ever be changed or removed.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { openContext } from '../../backend/context';
import { historyOf } from '../../backend/editing/__tests__/support';
import { createServer } from '../../backend/server';
import { clientOf, signIn } from '../../backend/testing';
import { createDevice } from '../support/device';
import { assertReads, byName, restartOffline, until } from '../support/world';
import { longManual } from './stored';

const namesOf = (files) => files.map(({ name }) => name);

async function unpack(t, zip) {
  const entries = Object.entries(unzipSync(await readFile(path.join(__dirname, zip))));
  const under = (prefix) =>
    entries
      .filter(([name]) => name.startsWith(prefix))
      .map(([name, bytes]) => [name.slice(prefix.length), Buffer.from(bytes)]);
  const facts = JSON.parse(under('facts.json')[0][1]);
  const dataDir = await mkdtemp(path.join(tmpdir(), 'satchel-release-'));
  for (const [name, bytes] of under('server/')) {
    await mkdir(path.dirname(path.join(dataDir, name)), { recursive: true });
    await writeFile(path.join(dataDir, name), bytes);
  }

  process.env.SATCHEL_PREVIEWS = 'on-demand';
  const since = Date.now() - facts.at;
  const time = { now: () => Date.now() - since };
  const context = await openContext({ dataDir, now: time.now });
  const app = await createServer(context);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const device = createDevice({ backend: { app, origin }, time }, facts.member);
  device.movedFrom = facts.origin;
  for (const [key, bytes] of under('shelf/')) device.disk.records.set(key, new Uint8Array(bytes));
  for (const [key, text] of under('values/')) device.disk.values.set(key, String(text));
  t.after(async () => {
    device.kill();
    await app.close();
    await context.db.destroy();
    await rm(dataDir, { recursive: true, maxRetries: 5 });
  });
  const [admin, member] = [facts.admin, facts.member].map(({ token }) => clientOf(app, token));
  return { facts, ids: facts.ids, app, device, admin, member };
}

const zips = readdirSync(__dirname).filter((name) => name.endsWith('.zip'));
assert.notDeepEqual(zips, []);

for (const zip of zips) {
  test(`the server data in ${zip} opens whole`, async (t) => {
    const { facts, ids, app, admin, member } = await unpack(t, zip);
    assert.ok((await signIn(app, facts.member)).sessionToken);
    assert.deepEqual(await historyOf(member, ids.manual), [longManual, 'first']);
    assert.deepEqual(namesOf((await member.get('/search?q=pumps')).files), ['Manual.txt']);
    assert.deepEqual(namesOf((await member.get('/overview')).shared), ['Tender.txt']);
    assert.equal((await member.get(`/folders/${ids.folder}`)).folder.grant, 'edit');
    assert.equal((await member.get(`/files/${ids.manual}/comments`)).comments[0].body, 'Read it');
    assert.ok((await member.get('/activity')).events.some(({ mentionsMe }) => mentionsMe));
    await admin.call('POST', `/files/${ids.deleted}/restore`);
    assert.deepEqual(await historyOf(admin, ids.deleted), ['old']);
  });

  test(`the container in ${zip} opens whole offline, and then sends what it holds`, async (t) => {
    const { facts, ids, device, member } = await unpack(t, zip);
    await restartOffline(device);
    const { workspace } = device;
    const { files } = await workspace.folder(ids.folder, byName);
    assert.deepEqual(namesOf(files), ['Manual.txt', 'Übersicht 見積.txt']);
    assert.deepEqual(namesOf((await workspace.search({ q: '見積' })).files), [files[1].name]);
    await assertReads(device, { id: ids.manual }, longManual);
    await assertReads(device, { id: ids.tender }, 'tender');
    assert.equal(await workspace.settings.getItem('sorting'), 'date');

    device.setConnection('unmetered');
    const home = () => member.get(`/folders/${facts.member.homeFolderId}`);
    await until('the upload is sent', async () => (await home()).files.length > 0);
    assert.deepEqual(await historyOf(member, (await home()).files[0].id), ['unsent']);
    await workspace.sync();
    assert.deepEqual(namesOf((await member.get('/overview')).favourites), ['Manual.txt']);
    assert.deepEqual((await workspace.editing.open(ids.notes, 'en')).draft.texts, {
      text: 'draft',
    });
    assert.equal(device.credentialsAsked, 0);
  });
}
