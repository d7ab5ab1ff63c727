import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Listing, Overview } from '../../../contract/browsing';
import { fileKinds, kindOf } from '../../../contract/file-kinds';
import type { FileItem, Policy } from '../../../contract/model';
import { defaultPolicy } from '../../../contract/protocol';
import type { Plans } from '../../../contract/sync';
import { signIn, startBackend, type Backend, type Client } from '../../testing';
import { eventually } from '../../testing/eventually';
import { seedDemo } from '../seed';

let backend: Backend;
const clients: Record<string, Client> = {};

before(async () => {
  backend = await startBackend();
  for (const account of await seedDemo(backend.context)) {
    clients[account.email] = await signIn(backend.app, { org: 'demo', ...account });
  }
});
after(() => backend.close());

test('each demo user starts with empty smart views, an empty home and the company folder', async () => {
  for (const [name, grant] of Object.entries({ admin: 'owner', editor: 'edit', member: 'view' })) {
    const home = await clients[`${name}@demo.example`].get<Overview>('/overview');
    assert.deepEqual([home.recent, home.favourites, home.shared, home.new].flat(), []);
    assert.equal(home.user.role, name === 'admin' ? 'admin' : 'member');
    const [personal, company] = home.roots;
    assert.deepEqual([personal.itemCount, company.name, company.grant], [0, 'Company', grant]);
  }
});

test('the demo policy differs from the default only in needing no passcode', async () => {
  const policy = await clients['member@demo.example'].get<Policy>('/policy');
  assert.deepEqual(policy, { ...defaultPolicy, id: policy.id, passcodeRequired: false });
});

test('the demo files reach every viewer, and every part of them can be made', async () => {
  const member = clients['member@demo.example'];
  const folders = (await member.get<Overview>('/overview')).roots;
  const files: FileItem[] = [];
  for (const { id } of folders) {
    const listing = await member.get<Listing>(`/folders/${id}`);
    folders.push(...listing.folders);
    files.push(...listing.files);
  }
  assert.deepEqual(
    new Set(files.map(({ mimeType }) => kindOf(mimeType))),
    new Set(fileKinds.filter((kind) => kind !== 'other')),
  );
  const plan = () =>
    member.call<Plans>('POST', '/offline/plan', { fileIds: files.map(({ id }) => id) });
  await eventually(async () => (await plan()).files.every(({ pending }) => !pending));
  assert.deepEqual(
    (await plan()).files.flatMap(({ refusals }) => refusals),
    [],
  );
});
