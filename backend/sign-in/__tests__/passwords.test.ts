import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startCompany } from '../../__tests__/support';
import { setPassword } from '../../directory/users';
import { clientOf, obtainCode } from '../../testing';
import { choosePassword, postForm } from './support';

test('a password that an administrator has seen opens only the choice of another', async (t) => {
  const { app, admin, member } = await startCompany(t);
  const added = await admin.call('POST', '/admin/users', { email: 'zoe@acme.example' });
  const reset = { ...member, ...(await admin.call('POST', `/admin/users/${member.id}/password`)) };
  for (const user of [added, reset]) {
    const asked = await postForm(app, user);
    assert.equal(asked.statusCode, 200);
    assert.match(asked.body, /name="newPassword"/);
    for (const [newPassword, repeated] of [
      ['short', 'short'],
      ['a long password', 'a long passwort'],
      [user.password, user.password],
    ]) {
      const refused = await postForm(app, user, { newPassword, repeated });
      assert.match(refused.body, /role="alert">Enter the same new password twice/);
    }
    const guess = { newPassword: 'a long password', repeated: 'a long password' };
    assert.match(
      (await postForm(app, { ...user, password: 'wrong' }, guess)).body,
      /is not correct/,
    );

    const password = await choosePassword(app, user);
    assert.match((await postForm(app, user)).body, /is not correct/);
    assert.equal((await postForm(app, { ...user, password })).statusCode, 303);
    const [{ topic, verb, subject }] = (await admin.get('/admin/actions')).actions;
    assert.deepEqual([topic, verb, subject], ['password', 'changed', user.email]);
  }
});

test('a code that outlives its password starts no session', async (t) => {
  const { app, context, member } = await startCompany(t);
  const exchange = { ...(await obtainCode(app, member)), deviceUid: 'phone', platform: 'ios' };
  // This leaves the code in place, as a reset does that commits while the old password is checked.
  await setPassword(context, member.id, 'another password');
  await assertRefused(clientOf(app).send('POST', '/auth/token', exchange), 400, 'sign_in_failed');
});
