import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { allPages, assertRefused, namesOf, startCompany } from '../../__tests__/support';
import { inBatches } from '../../db/batches';
import { identityColumns } from '../../directory/users';

/** Copies of a user and their device, which spares hashing a password for each. */
async function addCrowd({ db }, model, count) {
  const user = await db.selectFrom('users').selectAll().where('id', '=', model.id).execute();
  const device = await db
    .selectFrom('devices')
    .selectAll()
    .where('userId', '=', model.id)
    .execute();
  await inBatches(Array(count).keys(), async (numbers) => {
    const users = numbers.map((number) => ({
      ...user[0],
      ...identityColumns({ email: `p${number}@acme.example`, displayName: `Person ${number}` }),
      id: randomUUID(),
    }));
    const devices = users.map(({ id }, index) => ({
      ...device[0],
      id: randomUUID(),
      userId: id,
      serial: `SN-${numbers[index]}-X`,
    }));
    await db.insertInto('users').values(users).execute();
    await db.insertInto('devices').values(devices.slice(0, 500)).execute();
    await db.insertInto('devices').values(devices.slice(500)).execute();
    return [];
  });
}

test('10,000 users and devices come in pages, and are found by any word', async (t) => {
  const { context, admin, member, editor } = await startCompany(t);
  await addCrowd(context, member, 10_000);
  for (const list of ['users', 'devices']) {
    assert.equal((await admin.get(`/admin/${list}`))[list].length, 50);
    const rows = (await allPages(admin, `/admin/${list}?limit=200`)).flatMap((page) => page[list]);
    assert.equal(rows.length, 10_003);
    assert.equal(new Set(rows.map(({ id }) => id)).size, 10_003);
  }

  const found = async (list, query) =>
    (await admin.get(`/admin/${list}?${new URLSearchParams(query)}`))[list].map(
      ({ email }) => email,
    );
  assert.deepEqual(await found('users', { q: '9876 PÉRSON' }), ['p9876@acme.example']);
  assert.deepEqual(await found('devices', { q: 'sn-4321-x' }), ['p4321@acme.example']);
  for (const q of ['%', 'p_1', '!', "'"]) assert.deepEqual(await found('users', { q }), []);

  const { deviceId } = await editor.get('/devices/me/compliance');
  await admin.call('PUT', `/admin/devices/${deviceId}/compliance`, { compliance: 'noncompliant' });
  await admin.call('PATCH', `/admin/users/${member.id}`, { disabled: true });
  assert.deepEqual(await found('devices', { only: 'noncompliant' }), [editor.email]);
  assert.deepEqual(await found('users', { only: 'disabled' }), [member.email]);
  assert.deepEqual(await found('users', { only: 'administrators' }), [admin.email]);

  const { next } = await admin.get('/admin/users');
  await assertRefused(admin.send('GET', `/admin/groups?cursor=${next}`), 400, 'invalid_request');
});

test('groups are renamed, and listed with their members', async (t) => {
  const { admin, member } = await startCompany(t);
  const add = (name) => admin.call('POST', '/admin/groups', { name });
  const [buyers, site] = [await add('Buyers'), await add('Site')];
  const rename = (name) => admin.send('PATCH', `/admin/groups/${site.id}`, { name });
  await assertRefused(rename('BUYERS'), 409, 'already_exists');
  assert.equal((await rename('SITE')).statusCode, 200);
  await rename('Équipe');
  await admin.call('PUT', `/admin/groups/${site.id}/members/${member.id}`);
  const nested = admin.send('PUT', `/admin/groups/${site.id}/members/${buyers.id}`);
  await assertRefused(nested, 404, 'not_found');

  const wanted = [{ id: site.id, name: 'Équipe', memberCount: 1 }];
  assert.deepEqual((await admin.get('/admin/groups?q=equi')).groups, wanted);
  assert.deepEqual((await admin.get(`/admin/groups?userId=${member.id}`)).groups, wanted);
  const { users } = await admin.get(`/admin/users?groupId=${site.id}`);
  assert.deepEqual(
    users.map(({ id }) => id),
    [member.id],
  );
});

test('the role shows and assigns company folders, and opens no file', async (t) => {
  const world = await startCompany(t);
  const { editor, member, company, projects, folder, allow } = world;
  const admin = await world.addUser(world.organisation, 'second', 'admin');
  const [, tower] = [await folder(projects, 'Tower 10'), await folder(projects, 'Tower 2')];
  const file = await editor.upload(tower.id, 'plan.txt');
  const diary = await editor.call('POST', '/folders', { parentId: editor.homeFolderId, name: 'x' });
  await allow({ ...diary, orgId: editor.orgId }, member, 'view');

  assert.deepEqual(namesOf((await admin.get('/admin/folders')).folders), ['Company']);
  assert.deepEqual((await admin.get(`/admin/folders?parentId=${company.id}`)).folders, [
    { id: projects.id, name: 'Projects', memberCount: 2 },
  ]);
  const below = `/admin/folders?parentId=${projects.id}`;
  const pages = await allPages(admin, `${below}&limit=1`);
  assert.deepEqual(
    pages.flatMap(({ folders }) => namesOf(folders)),
    ['Tower 2', 'Tower 10'],
  );
  assert.deepEqual(namesOf((await admin.get(`${below}&q=tower%201`)).folders), ['Tower 10']);

  await admin.call('PUT', `/folders/${tower.id}/members/${member.id}`, { permission: 'edit' });
  const assigned = async (query) =>
    (await allPages(admin, `/admin/assignments?limit=1&${query}`))
      .flatMap(({ assignments }) => assignments)
      .map((each) => `${each.folderPath.join('/')} ${each.colleague.name} ${each.permission}`);
  assert.deepEqual(await assigned(`principalId=${member.id}`), [
    'Company/Projects member view',
    'Company/Projects/Tower 2 member edit',
  ]);
  assert.deepEqual(await assigned(`folderId=${projects.id}`), [
    'Company/Projects editor edit',
    'Company/Projects member view',
  ]);
  assert.deepEqual(await assigned(`folderId=${diary.id}`), []);

  for (const reply of [
    admin.send('GET', `/files/${file.id}`),
    admin.send('GET', `/admin/folders?parentId=${editor.homeFolderId}`),
    admin.send('PUT', `/folders/${diary.id}/members/${admin.id}`, { permission: 'view' }),
    (await world.addOrganisation('other')).admin.send('GET', below),
  ]) {
    await assertRefused(reply, 404, 'not_found');
  }
});
