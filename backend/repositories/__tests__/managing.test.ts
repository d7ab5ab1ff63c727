import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { assertRefused, dumpDatabase, namesOf, startCompany } from '../../__tests__/support';
import { startTestGateway } from '../../gateway/testing';
import { tidy } from '../../housekeeping';
import { seal, unseal } from '../../secrets';
import { cleanAddress } from '../sources/address';
import { protocols, startWithSource } from './support';

const route = '/admin/repositories';

test('an address is stored in one form, and a bad one is refused without being repeated', () => {
  assert.equal(cleanAddress(' HTTPS://Dav.Example:443/a b// '), 'https://dav.example/a%20b');
  assert.equal(cleanAddress('\\\\Files\\Team #1\\100%'), 'smb://files/Team%20%231/100%25');
  const bad = [
    '',
    'host/share',
    'ftp://h/x',
    'smb://host',
    'https://h/a#b',
    'https://u:hunter2@h/',
  ];
  for (const typed of bad) {
    assert.throws(
      () => cleanAddress(typed),
      ({ code, message }) => code === 'repository_address_invalid' && !message.includes('hunter2'),
    );
  }
});

test('a sealed secret opens only with its key and for its purpose', () => {
  const [ours, theirs] = [1, 2].map((byte) => ({ secretKey: Buffer.alloc(32, byte) }));
  const sealed = seal(ours, 'one', 'pässword');
  assert.equal(unseal(ours, 'one', sealed), 'pässword');
  assert.throws(() => unseal(ours, 'two', sealed), { code: 'secret_unreadable' });
  assert.throws(() => unseal(theirs, 'one', sealed), { code: 'secret_unreadable' });
});

test('a cloud repository is added, renamed, and removed only once it is empty', async (t) => {
  const { admin, context } = await startCompany(t);
  const { id, rootFolderId } = await admin.call('POST', route, { kind: 'cloud', name: ' Legal ' });
  await assertRefused(
    admin.send('POST', route, { kind: 'cloud', name: 'LEGAL' }),
    409,
    'already_exists',
  );
  await assertRefused(
    admin.send('PATCH', `${route}/${id}`, { needsVpn: true }),
    400,
    'invalid_request',
  );
  await admin.call('PATCH', `${route}/${id}`, { name: 'Law' });
  assert.deepEqual(namesOf((await admin.get(route)).repositories), ['Company', 'Law']);
  assert.ok(namesOf((await admin.get('/overview')).roots).includes('Law'));

  const file = await admin.upload(rootFolderId, 'contract.txt');
  await assertRefused(admin.send('DELETE', `${route}/${id}`), 409, 'repository_not_empty');
  await admin.call('DELETE', `/files/${file.id}`);
  await admin.call('DELETE', `${route}/${id}`);
  await tidy(context);
  assert.deepEqual(namesOf((await admin.get(route)).repositories), ['Company']);
});

for (const protocol of protocols) {
  test(`${protocol}: a connection test names the cause`, async (t) => {
    const options = { unattached: true, listen: true };
    const { admin, server, origin } = await startWithSource(t, protocol, { 'a.txt': '' }, options);
    const { baseUrl } = server.connection;
    const tried = (changes) =>
      admin.send('POST', `${route}/test`, { ...server.connection, ...changes });

    assert.deepEqual((await tried()).json(), { itemCount: 1 });
    await assertRefused(tried({ password: 'wrong' }), 424, 'repository_sign_in_refused');
    for (const wrong of [`${baseUrl}/absent`, `${baseUrl}x`, `${baseUrl}/a.txt`]) {
      await assertRefused(tried({ baseUrl: wrong }), 424, 'repository_not_found');
    }
    await assertRefused(tried({ needsVpn: true }), 503, 'tunnel_down');
    const gateway = await startTestGateway({ origin, admin, allow: [`127.0.0.1:${server.port}`] });
    try {
      assert.deepEqual((await tried({ needsVpn: true })).json(), { itemCount: 1 });
      await server.stop();
      await assertRefused(tried(), 503, 'repository_unreachable');
      await assertRefused(tried({ needsVpn: true }), 503, 'repository_unreachable');
    } finally {
      await gateway.stop();
    }
  });

  test(`${protocol}: the password stays secret, and goes to no other address`, async (t) => {
    const { admin, server, repository, root, context, ...world } = await startWithSource(
      t,
      protocol,
      { 'a.txt': '' },
    );
    const { password, baseUrl, username } = server.connection;
    const url = `${route}/${repository.id}`;
    const shown = [
      await dumpDatabase(context),
      await admin.get(route),
      await admin.get('/admin/actions'),
    ];
    shown.push(execFileSync('ps', ['-Aww', '-o', 'args']).toString());
    assert.ok(!JSON.stringify(shown).includes(/[\da-f]{18}/.exec(password)[0]));
    assert.equal(repository.hasPassword, true);

    const lent = { repositoryId: repository.id, baseUrl, username };
    assert.deepEqual(await admin.call('POST', `${route}/test`, lent), { itemCount: 1 });
    for (const change of [{ baseUrl: `${baseUrl}/x` }, { needsVpn: true }, { username: 'other' }]) {
      const needed = (reply) => assertRefused(reply, 400, 'repository_password_needed');
      await needed(admin.send('PATCH', url, change));
      await needed(admin.send('POST', `${route}/test`, { ...lent, ...change }));
    }
    await admin.call('PATCH', url, { name: 'Old archive', baseUrl: `${baseUrl}/`, username });
    assert.deepEqual(await world.namesIn(root), ['a.txt']);

    await admin.call('PATCH', url, { password: 'wrong' });
    await assertRefused(
      admin.send('GET', `/folders/${root.id}`),
      424,
      'repository_sign_in_refused',
    );
    await admin.call('PATCH', url, { baseUrl: `${baseUrl}/absent`, password });
    await assertRefused(admin.send('GET', `/folders/${root.id}`), 424, 'repository_not_found');
    assert.deepEqual(await world.namesIn(root, '&source=skip'), ['a.txt']);
  });
}

test('removing a repository deletes our copies, and nothing at its source', async (t) => {
  const files = { 'a.txt': 'A', 'Sub/b.txt': 'B' };
  const { admin, editor, repository, root, context, ...world } = await startWithSource(
    t,
    'webdav',
    files,
  );
  const file = await world.find(root, 'a.txt');
  await world.read(file);
  await admin.call('DELETE', `${route}/${repository.id}`);
  await assertRefused(editor.send('GET', `/files/${file.id}/content`), 404, 'not_found');
  assert.deepEqual((await editor.get('/search?q=txt')).files, []);
  await tidy(context);
  const { repositories, files: rows } = await dumpDatabase(context);
  assert.ok(!repositories.some(({ id }) => id === repository.id));
  assert.deepEqual([rows, await world.countBlobs()], [[], 0]);
  assert.deepEqual([await world.onDisk('a.txt'), await world.onDisk('Sub/b.txt')], ['A', 'B']);
});
