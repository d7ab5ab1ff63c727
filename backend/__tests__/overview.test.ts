import assert from 'node:assert/strict';
import { test } from 'node:test';
import { days } from '../durations';
import { signIn } from '../testing';
import { namesOf, shareWith, startCompany } from './support';

const open = (client, at, ...files) =>
  client.call('POST', '/recent', {
    opened: files.map(({ id }) => ({ fileId: id, at: new Date(at).toISOString() })),
  });

test('a new user has empty smart views, and their outermost folders', async (t) => {
  const world = await startCompany(t);
  const { clock, editor, projects, folder, allow } = world;
  await editor.upload(projects.id, 'earlier');
  clock.now += 1;
  const newcomer = await world.addUser(world.organisation, 'newcomer');
  await allow(projects, newcomer, 'view');
  await allow(await folder(projects, 'Inner'), newcomer, 'edit');
  const { user, roots, repositories, unseenMentions, ...views } = await newcomer.get('/overview');
  assert.deepEqual([Object.values(views).flat(), unseenMentions], [[], 0]);
  assert.deepEqual([roots[0].id, namesOf(roots)], [user.homeFolderId, ['My files', 'Projects']]);
  assert.deepEqual(namesOf(repositories), ['My files', 'Company']);
});

test('New holds what others changed in the last 14 days, until it is opened', async (t) => {
  const { clock, editor, member, projects } = await startCompany(t);
  const fresh = async (client) => namesOf((await client.get('/overview')).new);
  const first = await editor.upload(projects.id, 'first');
  await editor.upload(editor.homeFolderId, 'private');
  clock.now += days(1);
  await shareWith(editor, await editor.upload(editor.homeFolderId, 'shared'), member);
  assert.deepEqual([await fresh(member), await fresh(editor)], [['shared', 'first'], []]);
  await open(member, clock.now, first);
  assert.deepEqual(await fresh(member), ['shared']);
  clock.now += days(1);
  await editor.uploadVersion(first, 'changed');
  assert.deepEqual(await fresh(member), ['first', 'shared']);
  clock.now += days(13.5);
  assert.deepEqual(await fresh(member), ['first']);
});

test('Recent and Favourites follow the user, and lose what the user loses', async (t) => {
  const { app, clock, editor, member, projects, allow } = await startCompany(t);
  const [theirs, own] = [
    await editor.upload(projects.id, 'theirs'),
    await member.upload(member.homeFolderId, 'own'),
  ];
  await open(member, clock.now + days(900), own);
  clock.now += 1000;
  await open(member, clock.now, theirs);
  await open(member, clock.now - days(1), theirs);
  for (const url of [
    `/files/${theirs.id}`,
    `/files/${own.id}`,
    `/files/${own.id}`,
    `/folders/${projects.id}`,
  ]) {
    await member.call('PUT', `${url}/favourite`);
  }
  const phone = await signIn(app, member);
  const views = async () => {
    const { recent, favourites, favouriteFolders } = await phone.get('/overview');
    return [recent, favourites, favouriteFolders].map(namesOf);
  };
  assert.deepEqual(await views(), [['theirs', 'own'], ['own', 'theirs'], ['Projects']]);
  await member.call('DELETE', `/files/${own.id}/favourite`);
  await allow(projects, member, null);
  assert.deepEqual(await views(), [['own'], [], []]);
});
