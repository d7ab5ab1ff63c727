import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eventsPerStretch } from '../activity/feed';
import { samplePdf } from '../demo/samples';
import { days } from '../durations';
import { clientOf } from '../testing';
import { allPages, assertRefused, dumpDatabase, namesOf, shareWith, startCompany } from './support';

async function start(t) {
  const world = await startCompany(t);
  const outsider = await world.addUser(world.organisation, 'outsider');
  const file = await world.editor.upload(world.projects.id, 'Tender (Zoë).txt', 'Our price');
  const inDays = (count) => new Date(world.clock.now + days(count)).toISOString();
  world.clock.now += 1000;
  return { ...world, outsider, file, inDays };
}

const feedOf = async (user) => (await user.get('/activity')).events;
const say = (user, file, body, rest = {}) =>
  user.send('POST', `/files/${file.id}/comments`, { body, ...rest });

test('colleagues and groups are found by name or address, in one organisation alone', async (t) => {
  const { admin, editor, addOrganisation } = await start(t);
  await addOrganisation('other');
  await admin.call('POST', '/admin/groups', { name: 'Équipe 100%' });
  const find = async (query) => namesOf((await editor.get(`/colleagues?${query}`)).colleagues);
  assert.deepEqual(await find('only=users'), ['admin', 'member', 'outsider']);
  assert.deepEqual(await find('q=EQUIPE'), ['Équipe 100%']);
  assert.deepEqual(await find('q=%25'), ['Équipe 100%']);
  assert.deepEqual(await find('q=member@'), ['member']);
});

test('shares in force are listed to those who may share, and members to owners', async (t) => {
  const { admin, editor, member, outsider, file, projects, clock, inDays } = await start(t);
  const group = await admin.call('POST', '/admin/groups', { name: 'Buyers' });
  await shareWith(editor, file, outsider, { expiresAt: inDays(1) });
  clock.now++;
  const { id } = await shareWith(editor, file, group);
  const path = `/files/${file.id}/shares`;
  const listed = async () => (await admin.get(path)).shares.map(({ recipient }) => recipient.name);
  assert.deepEqual(await listed(), ['Buyers', 'outsider']);
  for (const user of [member, outsider])
    await assertRefused(user.send('GET', path), 403, 'forbidden');
  clock.now += days(1);
  await admin.call('DELETE', `/shares/${id}`);
  assert.deepEqual(await listed(), []);

  const { members } = await admin.get(`/folders/${projects.id}/members`);
  assert.deepEqual(
    members.map(({ colleague, permission }) => `${colleague.name} ${permission}`),
    ['editor edit', 'member view'],
  );
});

for (const ending of ['expiry', 'revocation']) {
  test(`${ending} closes every way to a shared file at once`, async (t) => {
    const { editor, outsider, projects, clock, inDays } = await start(t);
    const file = await editor.upload(
      projects.id,
      'Zebra.pdf',
      await samplePdf('Zebra', [{ heading: 'Zebra', paragraphs: [] }]),
    );
    const { id } = await shareWith(editor, file, outsider, { expiresAt: inDays(1) });
    await say(editor, file, 'Zebra stripes', { mentions: [outsider.id] });
    const parts = ['', '/content', '/preview.pdf', '/thumbnail', '/versions', '/comments'];
    const ask = () =>
      Promise.all(parts.map((part) => outsider.send('GET', `/files/${file.id}${part}`)));
    const lists = ['/search?q=zebra', '/activity', '/overview'];
    const naming = async () => {
      const replies = await Promise.all(lists.map((url) => outsider.send('GET', url)));
      return replies.filter(({ body }) => body.includes('Zebra') || body.includes(file.id)).length;
    };
    for (const { statusCode, body } of await ask()) assert.ok(statusCode < 300, body);
    assert.equal(await naming(), lists.length);

    if (ending === 'expiry') clock.now += days(1);
    else await editor.call('DELETE', `/shares/${id}`);
    for (const reply of await ask()) await assertRefused(reply, 404, 'not_found');
    await assertRefused(say(outsider, file, 'Still here?'), 404, 'not_found');
    assert.equal(await naming(), 0);
  });
}

test('an external link needs the policy, the right to share and a near expiry', async (t) => {
  const { app, context, admin, editor, member, file, inDays } = await start(t);
  const link = (user, expiresAt) => user.send('POST', `/files/${file.id}/links`, { expiresAt });
  await assertRefused(link(editor, inDays(1)), 403, 'forbidden');
  await admin.call('PATCH', '/policy', { allowExternalLinks: true });
  await assertRefused(link(member, inDays(1)), 403, 'forbidden');
  for (const expiresAt of [null, inDays(-1), inDays(100)]) {
    await assertRefused(link(editor, expiresAt), 400, 'invalid_request');
  }

  const { pathname } = new URL((await link(editor, inDays(1))).json().url);
  const { body, headers } = await clientOf(app).send('GET', pathname);
  assert.equal(body, 'Our price');
  assert.equal(
    decodeURIComponent(headers['content-disposition']),
    "attachment; filename*=UTF-8''Tender (Zoë).txt",
  );
  const secret = pathname.split('/').at(-1);
  assert.equal(Buffer.from(secret, 'base64url').length, 32);
  assert.ok(!JSON.stringify(await dumpDatabase(context)).includes(secret));
  const { shares, links } = await editor.get(`/files/${file.id}/shares`);
  assert.deepEqual([shares, links.map(({ sharedByName }) => sharedByName)], [[], ['editor']]);
});

test('a link dies with its expiry, the policy, its file and its maker’s grant', async (t) => {
  const { app, admin, editor, file, projects, allow, clock, inDays } = await start(t);
  const setPolicy = (allowExternalLinks) => admin.call('PATCH', '/policy', { allowExternalLinks });
  await setPolicy(true);
  const endings = {
    expiry: () => (clock.now += days(1)),
    revocation: ({ id }) => admin.call('DELETE', `/shares/${id}`),
    policy: () => setPolicy(false).then(() => setPolicy(true)),
    grant: () => allow(projects, editor, 'view').then(() => allow(projects, editor, 'edit')),
    deletion: () => editor.call('DELETE', `/files/${file.id}`),
  };
  for (const [cause, end] of Object.entries(endings)) {
    const link = await editor.call('POST', `/files/${file.id}/links`, { expiresAt: inDays(1) });
    const status = async () => (await app.inject(new URL(link.url).pathname)).statusCode;
    assert.equal(await status(), 200, cause);
    await end(link);
    assert.equal(await status(), 404, cause);
  }
});

test('a comment has 1 to 2,000 characters, is kept as typed, and is added once', async (t) => {
  const { editor, member, file, clock } = await start(t);
  for (const body of ['', ' \n ', 'x'.repeat(2001)]) {
    await assertRefused(say(member, file, body), 400, 'invalid_request');
  }
  await assertRefused(say(member, file, 'Hi', { mentions: [randomUUID()] }), 404, 'not_found');
  const bodies = ['😀'.repeat(2000), '<b>"bold"</b>\n\'); --', 'x'];
  for (const body of bodies) {
    const id = randomUUID();
    clock.now++;
    for (let tries = 0; tries < 2; tries++)
      assert.equal((await say(member, file, body, { id })).statusCode, 201);
    await assertRefused(say(editor, file, body, { id }), 409, 'already_exists');
  }
  const pages = await allPages(editor, `/files/${file.id}/comments?limit=2`);
  assert.deepEqual(
    pages.map(({ comments }) => comments.map(({ body }) => body)),
    [[bodies[2], bodies[1]], [bodies[0]]],
  );
});

test('a mentioned colleague is told, gains no access and learns nothing of the file', async (t) => {
  const { editor, member, outsider, file } = await start(t);
  const { cursor } = await outsider.get('/changes');
  const sent = await say(editor, file, 'Secret', { mentions: [member.id, outsider.id, member.id] });
  assert.deepEqual(sent.json().mentionNames, ['member', 'outsider']);

  const [told] = await feedOf(member);
  assert.deepEqual([told.mentionsMe, told.fileId, told.summary], [true, file.id, file.name]);
  const [feed, changes, overview] = await Promise.all(
    ['/activity', `/changes?cursor=${cursor}`, '/overview'].map(outsider.get),
  );
  assert.deepEqual(
    [feed.events.map(({ actorName, mentionsMe }) => [actorName, mentionsMe]), changes.overview],
    [[['editor', true]], true],
  );
  const known = JSON.stringify([feed, changes, overview]);
  for (const secret of [file.id, file.folderId, 'Tender', 'Secret'])
    assert.ok(!known.includes(secret));
  await assertRefused(outsider.send('GET', `/files/${file.id}/comments`), 404, 'not_found');

  await outsider.call('POST', '/activity/seen');
  const unseen = async (user) => (await user.get('/overview')).unseenMentions;
  assert.deepEqual(
    [overview.unseenMentions, await unseen(outsider), await unseen(member)],
    [1, 0, 1],
  );
});

test('the feed has all eight kinds, newest first, and only what the user may see', async (t) => {
  const { admin, editor, member, outsider, file, projects, folder, clock } = await start(t);
  const archive = await folder(projects, 'Archive');
  const path = `/files/${file.id}`;
  const deeds = {
    newVersion: () => editor.uploadVersion(file, 'A better price'),
    rename: () => editor.call('PATCH', path, { name: 'Offer.txt' }),
    share: () => shareWith(editor, file, outsider),
    comment: () => say(member, file, 'Good'),
    move: () => editor.call('PATCH', path, { folderId: archive.id }),
    delete: async () => {
      await editor.call('DELETE', path);
      const [{ summary, fileId }] = await feedOf(member);
      assert.deepEqual([summary, fileId, await feedOf(outsider)], ['Offer.txt', null, []]);
    },
    restore: () => editor.call('POST', `${path}/restore`),
  };
  for (const deed of Object.values(deeds)) await deed().then(() => clock.now++);
  await editor.upload(editor.homeFolderId, 'Private.txt');

  const kinds = ['upload', ...Object.keys(deeds)].reverse();
  const events = (await allPages(member, '/activity?limit=3')).flatMap((page) => page.events);
  assert.deepEqual(
    events.map(({ kind, fileId }) => [kind, fileId]),
    kinds.map((kind) => [kind, file.id]),
  );
  assert.equal((await feedOf(admin)).length, kinds.length);
  assert.deepEqual(
    (await feedOf(outsider)).map(({ kind }) => kind),
    kinds.slice(0, kinds.indexOf('share') + 1),
  );
});

test('what is moved into a shared folder does not show its private past', async (t) => {
  const { editor, member, file, projects, clock } = await start(t);
  const home = editor.homeFolderId;
  const drafts = await editor.call('POST', '/folders', { parentId: home, name: 'Drafts' });
  const inner = await editor.upload(drafts.id, 'Layoffs 1.txt');
  const loose = await editor.upload(home, 'Layoffs 2.txt');
  await say(editor, loose, 'Thoughts?', { mentions: [member.id] });
  await editor.call('PATCH', `/folders/${drafts.id}`, { name: 'Layoffs' });
  await editor.call('PATCH', `/files/${inner.id}`, { name: 'Notes.txt' });
  await editor.call('PATCH', `/files/${loose.id}`, { name: 'Plan.txt' });
  await editor.call('PATCH', `/folders/${drafts.id}`, { name: 'Team' });
  clock.now++;
  await editor.call('PATCH', `/files/${loose.id}`, { folderId: projects.id });
  clock.now++;
  await editor.call('PATCH', `/folders/${drafts.id}`, { parentId: projects.id });
  assert.deepEqual(
    (await feedOf(member)).map(({ kind, summary }) => `${kind} ${summary}`),
    ['move Team', 'move Plan.txt', 'comment Plan.txt', `upload ${file.name}`],
  );
  assert.equal((await feedOf(editor)).length, 10);
});

/** Events about a private file, newer than all others. `among` may replace each thousandth. */
async function bury({ context, editor, clock, organisation }, among = (_made) => ({})) {
  const hidden = await editor.upload(editor.homeFolderId, 'Private.txt');
  const event = {
    orgId: organisation.id,
    actorId: editor.id,
    kind: 'comment',
    path: `${editor.homeFolderId}/`,
    fileId: hidden.id,
    summary: '',
  };
  for (let made = 0; made < eventsPerStretch * 2.2; made += 1000) {
    const rows = Array.from({ length: 1000 }, (_, at) => ({
      ...event,
      ...(at === 0 && among(made)),
      id: randomUUID(),
      createdAt: clock.now + made + Math.floor(at / 7),
    }));
    await context.db.insertInto('activityEvents').values(rows).execute();
  }
}

for (const [reach, itemCount] of Object.entries({ little: 1, much: eventsPerStretch })) {
  test(`the feed of a user who reaches ${reach} passes long stretches of hidden events`, async (t) => {
    const world = await start(t);
    const { context, member, file } = world;
    const folder = context.db.updateTable('folders').where('id', '=', file.folderId);
    await folder.set({ itemCount }).execute();
    const expected = [file.name];
    await bury(world, (made) => {
      expected.unshift(`${made}`);
      return { fileId: file.id, path: `${file.folderId}/`, summary: `${made}` };
    });
    const pages = await allPages(member, '/activity?limit=7');
    assert.deepEqual(
      pages.map(({ events }) => events.map(({ summary }) => summary)),
      [expected.slice(0, 7), expected.slice(7)],
    );
  });
}

test('a feed is the same when it lies under long stretches of hidden events', async (t) => {
  const world = await start(t);
  const { editor, member, outsider, projects, folder, clock } = world;
  const [shared, mentioned, moved] = await Promise.all(
    ['Shared.txt', 'Mentioned.txt', 'Moved.txt'].map((name) =>
      editor.upload(editor.homeFolderId, name),
    ),
  );
  clock.now += 1000;
  await editor.call('PATCH', `/files/${moved.id}`, { folderId: projects.id });
  await editor.call('PATCH', `/folders/${(await folder(projects, 'New')).id}`, { name: 'Bids' });
  await shareWith(editor, shared, member);
  const { id } = await shareWith(editor, mentioned, member);
  await say(editor, mentioned, 'Please look', { mentions: [member.id] });
  await editor.call('DELETE', `/shares/${id}`);
  const before = await feedOf(member);
  assert.deepEqual(before.map(({ kind, summary }) => `${kind} ${summary}`).sort(), [
    'comment ',
    'move Moved.txt',
    'rename Bids',
    'share Shared.txt',
    `upload ${world.file.name}`,
  ]);
  clock.now += 1000;
  await bury(world);
  assert.deepEqual(await feedOf(member), before);
  assert.deepEqual(await feedOf(outsider), []);
});
