import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, listenTo, shareWith, startCompany } from '../../__tests__/support';
import { choosePassword } from '../../sign-in/__tests__/support';
import { issueScriptToken } from '../../sign-in/sessions';
import { authorizeUrl, clientOf, obtainCode, signIn, submitSignIn } from '../../testing';

const change = (admin, user, patch) => admin.send('PATCH', `/admin/users/${user.id}`, patch);

async function signsIn(app, credentials) {
  const reply = await submitSignIn(app, authorizeUrl('acme', 'verifier'), credentials);
  return String(reply.headers.location).includes('code=');
}

const refresh = (app, { refreshToken, refreshProof }) =>
  clientOf(app).send('POST', '/auth/refresh', { refreshToken, refreshProof });

test('an added user replaces the password shown, and can be renamed and promoted', async (t) => {
  const { app, admin, member } = await startCompany(t);
  const typed = { email: ' Zoe@Acme.example ', displayName: ' Zoe\u0301\n Kay ' };
  const zoe = await admin.call('POST', '/admin/users', typed);
  assert.deepEqual([zoe.email, zoe.displayName], ['zoe@acme.example', 'Zoé Kay']);
  const password = await choosePassword(app, zoe);
  const device = await signIn(app, { ...zoe, password, org: 'acme' });
  assert.equal((await device.get(`/folders/${zoe.homeFolderId}`)).folder.grant, 'owner');
  await assertRefused(device.send('GET', '/admin/users'), 403, 'forbidden');

  const { cursor } = await device.get('/changes');
  await change(admin, zoe, { displayName: 'Zoe Lund', email: 'lund@acme.example', role: 'admin' });
  assert.equal((await device.get(`/changes?cursor=${cursor}`)).overview, true);
  const { users } = await device.get('/admin/users?q=LUND');
  assert.deepEqual(
    Object.keys(users[0]).sort(),
    [...Object.keys(await device.get('/me')), 'disabled'].sort(),
  );
  assert.deepEqual([users[0].displayName, users[0].email], ['Zoe Lund', 'lund@acme.example']);

  const add = (email) => admin.send('POST', '/admin/users', { email });
  await assertRefused(add('MEMBER@acme.example'), 409, 'already_exists');
  await assertRefused(add('no address'), 400, 'email_invalid');
  await assertRefused(change(admin, zoe, { email: member.email }), 409, 'already_exists');
  await assertRefused(change(admin, zoe, { passwordHash: 'x' }), 400, 'invalid_request');
});

test('disabling a user ends their tokens, streams, codes, shares and links at once', async (t) => {
  const { app, context, origin, admin, editor, member, projects } = await startCompany(t, {
    listen: true,
  });
  await admin.call('PATCH', '/policy', { allowExternalLinks: true });
  const file = await editor.upload(editor.homeFolderId, 'notes.txt');
  const kept = await editor.upload(projects.id, 'plan.txt');
  await shareWith(editor, file, member);
  const expiry = { expiresAt: '2030-01-02T00:00:00Z' };
  const link = new URL((await editor.call('POST', `/files/${file.id}/links`, expiry)).url).pathname;
  assert.equal((await clientOf(app).send('GET', link)).statusCode, 200);
  const phone = await signIn(app, editor);
  const code = await obtainCode(app, editor);
  const next = await listenTo(origin, { 'satchel-device-token': phone.deviceToken });
  const { cursor } = await member.get('/changes');

  assert.equal((await change(admin, editor, { disabled: true })).json().disabled, true);
  await assertRefused(editor.send('GET', '/me'), 401, 'device_wiped');
  await assertRefused(phone.send('GET', `/files/${kept.id}`), 401, 'device_wiped');
  await assertRefused(refresh(app, phone), 401, 'device_wiped');
  const heard = [];
  for (let push; (push = await next()) !== undefined;) heard.push(push);
  assert.ok(heard.includes('data: compliance'));
  const exchange = { ...code, deviceUid: 'late', platform: 'ios' };
  assert.ok((await clientOf(app).send('POST', '/auth/token', exchange)).statusCode >= 400);
  assert.equal(await signsIn(app, editor), false);
  await assert.rejects(issueScriptToken(context, editor));
  await assertRefused(member.send('GET', `/files/${file.id}`), 404, 'not_found');
  assert.equal((await member.get(`/changes?cursor=${cursor}`)).everything, true);
  await assertRefused(clientOf(app).send('GET', link), 404, 'not_found');
  assert.deepEqual((await member.get('/colleagues?q=editor')).colleagues, []);
  assert.equal((await member.get(`/files/${kept.id}`)).name, 'plan.txt');

  await change(admin, editor, { disabled: false });
  await assertRefused(phone.send('GET', '/me'), 401, 'device_wiped');
  await assertRefused(member.send('GET', `/files/${file.id}`), 404, 'not_found');
  const again = await signIn(app, editor, { deviceUid: phone.deviceUid });
  assert.equal((await again.get(`/files/${file.id}`)).name, 'notes.txt');
  assert.equal((await again.get(`/folders/${projects.id}`)).folder.grant, 'edit');
});

test('the last administrator stays, and a disabled one does not count', async (t) => {
  const { admin, editor } = await startCompany(t);
  await change(admin, editor, { role: 'admin', disabled: true });
  for (const patch of [{ role: 'member' }, { disabled: true }]) {
    await assertRefused(change(admin, admin, patch), 409, 'last_administrator');
  }
  assert.deepEqual((await admin.get('/admin/actions?q=admin@')).actions.length, 2);
  await change(admin, editor, { disabled: false });
  assert.equal((await change(admin, admin, { role: 'member' })).statusCode, 200);
  await assertRefused(admin.send('GET', '/admin/users'), 403, 'forbidden');
});

for (const patch of [{ role: 'member' }, { disabled: true }]) {
  for (const whom of ['themselves', 'each other']) {
    test(`of two administrators who give ${whom} ${JSON.stringify(patch)} at once, one stays`, async (t) => {
      const { admin, editor } = await startCompany(t);
      await change(admin, editor, { role: 'admin' });
      const targets = whom === 'themselves' ? [admin, editor] : [editor, admin];
      const replies = await Promise.all([
        change(admin, targets[0], patch),
        change(editor, targets[1], patch),
      ]);
      assert.equal(replies.filter(({ statusCode }) => statusCode === 200).length, 1);
      const lists = await Promise.all(
        [admin, editor].map((who) => who.send('GET', '/admin/users')),
      );
      assert.equal(lists.filter(({ statusCode }) => statusCode === 200).length, 1);
    });
  }
}

test("changing a password keeps this device and ends the user's other sessions", async (t) => {
  const { app, member, editor } = await startCompany(t);
  const [phone, tablet] = [await signIn(app, member), await signIn(app, member)];
  const code = await obtainCode(app, member);
  const password = 'correct horse battery';
  const ask = (body) => phone.send('POST', '/me/password', body);
  await assertRefused(ask({ current: 'a wrong guess', password }), 400, 'password_wrong');
  await assertRefused(ask({ current: member.password, password: 'short' }), 400, 'invalid_request');
  assert.equal((await tablet.get('/me')).id, member.id);

  assert.equal((await ask({ current: member.password, password })).statusCode, 204);
  assert.equal((await refresh(app, phone)).statusCode, 200);
  assert.equal((await editor.get('/me')).id, editor.id);
  for (const other of [tablet, member]) {
    await assertRefused(other.send('GET', '/me'), 401, 'unauthenticated');
  }
  await assertRefused(refresh(app, tablet), 401, 'session_ended');
  const exchange = { ...code, deviceUid: 'late', platform: 'ios' };
  await assertRefused(clientOf(app).send('POST', '/auth/token', exchange), 400, 'sign_in_failed');
  assert.equal(await signsIn(app, member), false);
  assert.equal(await signsIn(app, { ...member, password }), true);
});

test('guesses at the current password run out', async (t) => {
  const { member } = await startCompany(t);
  const ask = (current) =>
    member.send('POST', '/me/password', { current, password: 'ten letters' });
  await Promise.all(Array.from({ length: 10 }, () => ask('a wrong guess')));
  await assertRefused(ask(member.password), 429, 'too_many_attempts');
});

test("a reset gives a new password and ends the user's sessions", async (t) => {
  const { app, admin, member } = await startCompany(t);
  const phone = await signIn(app, member);
  const { password } = await admin.call('POST', `/admin/users/${member.id}/password`);
  await assertRefused(refresh(app, phone), 401, 'session_ended');
  assert.equal(await signsIn(app, member), false);
  const chosen = await choosePassword(app, { ...member, password });
  assert.equal(await signsIn(app, { ...member, password: chosen }), true);
});
