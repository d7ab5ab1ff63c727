import assert from 'node:assert/strict';
import { test } from 'node:test';
import { days } from '../durations';
import { assertRefused, idsOf, namesOf, shareWith, startCompany } from './support';

const membersUrl = (folder, who) => `/folders/${folder.id}/members/${who.id}`;

test('the highest of direct, group and inherited grants wins', async (t) => {
  const { admin, member, company, projects, folder } = await startCompany(t);
  const inner = await folder(projects, 'Inner');
  const grantOn = async ({ id }) => (await member.get(`/folders/${id}`)).folder.grant;
  const group = await admin.call('POST', '/admin/groups', { name: 'Site' });
  await admin.call('PUT', membersUrl(projects, group), { permission: 'edit' });
  await admin.call('PUT', membersUrl(inner, member), { permission: 'view' });
  assert.equal(await grantOn(inner), 'view');
  await admin.call('PUT', `/admin/groups/${group.id}/members/${member.id}`);
  assert.equal(await grantOn(inner), 'edit');
  assert.deepEqual((await admin.get('/admin/groups')).groups, [{ ...group, memberCount: 1 }]);
  await admin.call('DELETE', `/admin/groups/${group.id}`);
  assert.equal(await grantOn(inner), 'view');

  const { path } = await member.get(`/folders/${inner.id}`);
  assert.deepEqual([namesOf(path), path[0].parentId], [['Projects'], null]);
  await assertRefused(member.send('GET', `/folders/${company.id}`), 404, 'not_found');
});

test('what may be seen but not changed is forbidden', async (t) => {
  const { editor, member, projects, folder } = await startCompany(t);
  const [file, inner] = [await editor.upload(projects.id, 'a'), await folder(projects, 'Inner')];
  for (const [method, url, body] of [
    ['PATCH', `/files/${file.id}`, { name: 'b' }],
    ['PATCH', `/files/${file.id}`, { tags: ['b'] }],
    ['PATCH', `/files/${file.id}`, { folderId: member.homeFolderId }],
    ['DELETE', `/files/${file.id}`],
    ['POST', `/files/${file.id}/shares`, { recipientId: member.id, permission: 'edit' }],
    ['POST', '/folders', { parentId: projects.id, name: 'b' }],
    ['PATCH', `/folders/${inner.id}`, { name: 'b' }],
    ['DELETE', `/folders/${inner.id}`],
    ['PUT', membersUrl(inner, member), { permission: 'owner' }],
  ]) {
    await assertRefused(member.send(method, url, body), 403, 'forbidden');
  }
  await assertRefused(member.sendFile({ fileId: file.id, baseVersion: 1 }, 'x'), 403, 'forbidden');
  await assertRefused(editor.send('DELETE', `/folders/${projects.id}`), 403, 'forbidden');
});

test("an administrator manages company folders, but opens nobody's personal files", async (t) => {
  const world = await startCompany(t);
  const { member, projects } = world;
  const second = await world.addUser(world.organisation, 'second', 'admin');
  const diary = await member.upload(member.homeFolderId, 'diary');
  const home = { id: member.homeFolderId };
  await assertRefused(second.send('GET', `/files/${diary.id}`), 404, 'not_found');
  await assertRefused(
    second.send('PUT', membersUrl(home, second), { permission: 'view' }),
    404,
    'not_found',
  );
  await assertRefused(member.send('DELETE', membersUrl(home, member)), 403, 'forbidden');

  await second.call('DELETE', membersUrl(projects, member));
  await assertRefused(member.send('GET', `/folders/${projects.id}`), 404, 'not_found');
  const outsider = (await world.addOrganisation('other')).member;
  await assertRefused(
    second.send('PUT', membersUrl(projects, outsider), { permission: 'view' }),
    404,
    'not_found',
  );
  await assertRefused(
    member.send('POST', `/files/${diary.id}/shares`, {
      recipientId: outsider.id,
      permission: 'view',
    }),
    404,
    'not_found',
  );
});

test('a move that changes who has access needs the owner of the source', async (t) => {
  const { admin, editor, member, projects, folder } = await startCompany(t);
  const [inner, sibling] = [await folder(projects, 'Inner'), await folder(projects, 'Sibling')];
  const file = await editor.upload(projects.id, 'a');
  await editor.call('PATCH', `/files/${file.id}`, { folderId: inner.id });
  await editor.call('PATCH', `/folders/${inner.id}`, { parentId: sibling.id });
  await assertRefused(
    editor.send('PATCH', `/files/${file.id}`, { folderId: editor.homeFolderId }),
    403,
    'forbidden',
  );
  await assertRefused(
    editor.send('PATCH', `/folders/${inner.id}`, { parentId: editor.homeFolderId }),
    403,
    'forbidden',
  );

  const moved = await admin.call('PATCH', `/folders/${sibling.id}`, {
    parentId: admin.homeFolderId,
  });
  assert.notEqual(moved.repositoryId, projects.repositoryId);
  assert.equal((await admin.get(`/files/${file.id}`)).repositoryId, moved.repositoryId);
  await assertRefused(member.send('GET', `/files/${file.id}`), 404, 'not_found');
});

test('a share opens one file, until it expires or is revoked, and is not passed on', async (t) => {
  const { clock, admin, editor, member } = await startCompany(t);
  const file = await editor.upload(editor.homeFolderId, 'offer.txt');
  const reach = async () => [
    (await member.send('GET', `/files/${file.id}/content`)).statusCode,
    idsOf((await member.get('/overview')).shared),
    idsOf((await member.get('/search?q=offer')).files),
  ];
  const [open, closed] = [
    [200, [file.id], [file.id]],
    [404, [], []],
  ];

  await shareWith(editor, file, member, { expiresAt: new Date(clock.now + days(1)).toISOString() });
  assert.deepEqual(await reach(), open);
  const { grant, folderName } = await member.get(`/files/${file.id}`);
  assert.deepEqual([grant, folderName], [null, null]);
  clock.now += days(1);
  assert.deepEqual(await reach(), closed);

  const share = await shareWith(editor, file, member, {
    permission: 'edit',
    expiresAt: '9999-12-31T23:59:59-10:00',
  });
  assert.equal((await member.uploadVersion(file, 'new')).version, 2);
  assert.deepEqual((await member.call('PATCH', `/files/${file.id}`, { tags: ['x', 'x'] })).tags, [
    'x',
  ]);
  await assertRefused(
    member.send('PATCH', `/files/${file.id}`, { name: 'mine' }),
    403,
    'forbidden',
  );
  await assertRefused(
    member.send('POST', `/files/${file.id}/shares`, { recipientId: admin.id, permission: 'view' }),
    403,
    'forbidden',
  );
  await editor.call('DELETE', `/shares/${share.id}`);
  assert.deepEqual(await reach(), closed);
});

test('a share ends for good when its maker loses the grant, by any road', async (t) => {
  const world = await startCompany(t);
  const { admin, editor, company, projects, folder, allow } = world;
  const guest = await world.addUser(world.organisation, 'guest');
  const roads = {
    demotion: () => allow(projects, editor, 'view'),
    'file move': (file) => admin.call('PATCH', `/files/${file.id}`, { folderId: company.id }),
    'folder move': (file) =>
      admin.call('PATCH', `/folders/${file.folderId}`, { parentId: company.id }),
  };
  for (const [road, take] of Object.entries(roads)) {
    const file = await editor.upload((await folder(projects, road)).id, 'a');
    await shareWith(editor, file, guest);
    const { cursor } = await guest.get('/changes');
    await take(file);
    assert.equal((await guest.get(`/changes?cursor=${cursor}`)).everything, true, road);
    await allow(projects, editor, 'edit');
    await assertRefused(guest.send('GET', `/files/${file.id}`), 404, 'not_found');
  }
});
