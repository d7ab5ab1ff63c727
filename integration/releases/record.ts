// Writes VERSION.zip: a small server data folder and a device's container, as this release stores
// them. Run once for each release: `node --import tsx integration/releases/record.ts`.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { zipSync } from 'fflate';
import { openContext } from '../../backend/context';
import { createServer } from '../../backend/server';
import { provisioner } from '../../backend/testing/organisations';
import { version } from '../../package.json';
import { filesUnder } from '../../scripts/lib/files';
import { addTeam, assertReads, chosenFile, folderItem, keep, until } from '../support/world';
import { longManual } from './stored';

async function fillServer({ admin, member, company, folder, setGrant, share }) {
  await setGrant(folder, 'edit');
  const manual = await admin.upload(folder.id, 'Manual.txt', 'first');
  await admin.uploadVersion(manual, longManual);
  await admin.call('PATCH', `/files/${manual.id}`, { tags: ['pumps'] });
  await admin.call('POST', `/files/${manual.id}/comments`, {
    body: 'Read it',
    mentions: [member.id],
  });
  const notes = await admin.upload(folder.id, 'Übersicht 見積.txt', 'notes');
  const tender = await admin.upload(company.id, 'Tender.txt', 'tender');
  await share(tender);
  const deleted = await admin.upload(company.id, 'Old.txt', 'old');
  await admin.call('DELETE', `/files/${deleted.id}`);
  return { manual: manual.id, notes: notes.id, tender: tender.id, deleted: deleted.id };
}

async function fillDevice({ device, member, folder }, ids) {
  await device.launch();
  await device.signIn();
  const { workspace } = device;
  await workspace.sync();
  await keep(device, folderItem(folder));
  await assertReads(device, { id: ids.tender }, 'tender');
  await until('it is cached', () => device.disk.keysIn('cache').length > 1);
  const editor = await workspace.editing.open(ids.notes, 'en');
  await editor.keep({ texts: { text: 'draft' }, marks: [] });
  device.setConnection('none');
  await workspace.setFavourite({ kind: 'file', id: ids.manual }, true);
  await workspace.uploads.add(member.homeFolderId, chosenFile('Unsent.txt', Buffer.from('unsent')));
  await workspace.settings.setItem('sorting', 'date');
  await device.container.stop();
}

async function record() {
  process.env.SATCHEL_PREVIEWS = 'on-demand';
  const dataDir = await mkdtemp(path.join(tmpdir(), 'satchel-release-'));
  const context = await openContext({ dataDir });
  const app = await createServer(context);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const backend = { app, origin, ...provisioner(context, app) };
  const team = await addTeam({ backend, time: Date });
  const ids = await fillServer(team);
  await fillDevice(team, ids);
  await app.close();
  await context.db.destroy();

  const { admin, member, folder, device } = team;
  const facts = { at: Date.now(), origin, admin, member, ids: { ...ids, folder: folder.id } };
  const entries = { 'facts.json': Buffer.from(JSON.stringify(facts)) };
  for (const file of await filesUnder(dataDir))
    entries[`server/${path.relative(dataDir, file)}`] = await readFile(file);
  for (const [key, bytes] of device.disk.records) entries[`shelf/${key}`] = bytes;
  for (const [key, text] of device.disk.values) entries[`values/${key}`] = Buffer.from(text);
  await writeFile(path.join(__dirname, `${version}.zip`), zipSync(entries), { flag: 'wx' });
  await rm(dataDir, { recursive: true });
}

void record();
