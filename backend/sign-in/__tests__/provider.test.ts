import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { test } from 'node:test';
import { phoneRedirectUri } from '../../../contract/protocol';
import { assertRefused, dumpDatabase, startCompany } from '../../__tests__/support';
import { minutes } from '../../durations';
import { createServer } from '../../server';
import { authorizeUrl, clientOf, obtainCode, submitSignIn } from '../../testing';
import { texts } from '../page/texts';
import { issueScriptToken } from '../sessions';
import { startProvider } from './provider';
import { postForm } from './support';

const { providerFailed, noAccount } = texts.en;

async function companyWithProvider(t, configuration = {}) {
  const [log, clock] = [[], { ahead: 0 }];
  const world = await startCompany(t, {
    now: () => Date.now() + clock.ahead,
    log: { level: 'info', stream: { write: (line) => log.push(line) } },
  });
  const { app, admin, member } = world;
  const { redirectUri } = await admin.get('/admin/provider');
  const provider = await startProvider([redirectUri], configuration);
  t.after(provider.close);
  provider.people.mia = { email: member.email.toUpperCase(), email_verified: true };
  const configure = (changes = {}) =>
    admin.send('PUT', '/admin/provider', { ...provider.settings, ...changes });
  assert.equal((await configure()).statusCode, 200);

  const leave = () => app.inject(authorizeUrl('acme', 'v').replace('authorize', 'provider'));
  const away = async (subject, jar?) =>
    provider.visit((await leave()).headers.location, subject, jar);
  const back = (url, node = app) => node.inject(url.pathname + url.search);

  /** The id of the user who is signed in, or the text of the refusal. */
  async function outcomeOf(reply) {
    assert.deepEqual(reply.cookies, []);
    if (reply.statusCode !== 303) return /role="alert">([^<]+)/.exec(reply.body)[1];
    const answer = new URL(reply.headers.location).searchParams;
    assert.equal(answer.get('state'), 'state');
    const session = await clientOf(app).call('POST', '/auth/token', {
      ...{ code: answer.get('code'), codeVerifier: 'v', redirectUri: phoneRedirectUri },
      ...{ deviceUid: 'phone', platform: 'ios' },
    });
    return session.userId;
  }
  const enter = async (subject, jar?) => outcomeOf(await back(await away(subject, jar)));
  const byPassword = async (who) =>
    (await submitSignIn(app, authorizeUrl('acme', 'v'), who)).statusCode === 303;
  const steps = { leave, away, back, outcomeOf, enter, byPassword };
  return { ...world, ...steps, log, clock, provider, configure };
}

test('a sign-in goes through the provider, which asks for credentials every time', async (t) => {
  const { member, provider, enter, log } = await companyWithProvider(t);
  const jar = new Map();
  assert.equal(await enter('mia', jar), member.id);
  assert.ok(jar.has('_session'));
  assert.equal(await enter('mia', jar), member.id);
  assert.equal(provider.asked, 2);

  provider.staleSeconds = 3600;
  assert.equal(await enter('mia'), providerFailed);
  assert.match(log.join(''), /did not ask for credentials again/);
  assert.equal(await enter(''), providerFailed);
  assert.match(log.join(''), /access_denied/);
});

test('claims may come in the ID token, and the secret may go in a header', async (t) => {
  const { member, enter } = await companyWithProvider(t, {
    conformIdTokenClaims: false,
    clientAuthMethods: ['client_secret_basic'],
  });
  assert.equal(await enter('mia'), member.id);
});

test('an account is linked by a verified address, and then by its subject alone', async (t) => {
  const { admin, member, editor, provider, configure, enter } = await companyWithProvider(t);
  Object.assign(provider.people, {
    unverified: { email: editor.email, email_verified: false },
    unstated: { email: editor.email },
    stranger: { email: 'stranger@acme.example', email_verified: true },
    heir: { email: member.email, email_verified: true },
  });
  for (const subject of ['unverified', 'unstated', 'stranger', 'nameless']) {
    assert.equal(await enter(subject), noAccount, subject);
  }
  assert.equal(await enter('mia'), member.id);
  assert.equal(await enter('heir'), noAccount);
  provider.people.mia.email = admin.email;
  assert.equal(await enter('mia'), member.id);

  await configure({ trustAddresses: true, clientSecret: undefined });
  assert.equal(await enter('unverified'), noAccount);
  assert.equal(await enter('unstated'), editor.id);
  assert.equal(await enter('heir'), noAccount);
  await admin.call('DELETE', `/admin/users/${member.id}/provider-account`);
  assert.equal(await enter('heir'), member.id);
});

test("a link is recorded, voids a member's temporary password, and ends with the address", async (t) => {
  const { app, context, admin, provider, configure, enter } = await companyWithProvider(t);
  await configure({ allowPasswords: true });
  const zoe = await admin.call('POST', '/admin/users', { email: 'borrowed@acme.example' });
  provider.people.borrower = { email: zoe.email, email_verified: true };
  assert.equal(await enter('borrower'), zoe.id);
  const [{ topic, verb, subject }] = (await admin.get('/admin/actions')).actions;
  assert.deepEqual([topic, verb, subject], ['provider', 'added', zoe.email]);
  assert.match((await postForm(app, zoe)).body, /is not correct/);

  await admin.call('PATCH', `/admin/users/${zoe.id}`, { email: 'zoe@acme.example' });
  assert.equal(await enter('borrower'), noAccount);
  const { devices, sessions } = await dumpDatabase(context);
  const { id } = devices.find(({ userId }) => userId === zoe.id);
  assert.equal(sessions.find(({ deviceId }) => deviceId === id).state, 'ended');
});

test('a disabled user stays out, whichever way they come', async (t) => {
  const { app, context, member, configure, enter, byPassword } = await companyWithProvider(t);
  const setDisabled = (disabled) =>
    context.db.updateTable('users').set({ disabled }).where('id', '=', member.id).execute();
  await configure({ allowPasswords: true });
  await setDisabled(1);
  assert.equal(await enter('mia'), noAccount);
  await setDisabled(0);
  assert.equal(await enter('mia'), member.id);
  const exchange = { ...(await obtainCode(app, member)), deviceUid: 'phone', platform: 'ios' };

  await setDisabled(1);
  assert.equal(await enter('mia'), noAccount);
  assert.equal(await byPassword(member), false);
  await assertRefused(clientOf(app).send('POST', '/auth/token', exchange), 400, 'sign_in_failed');
  await assert.rejects(issueScriptToken(context, member), /disabled/);
});

test('a reply counts once, for its own sign-in and organisation, and not for long', async (t) => {
  const { member, clock, addOrganisation, provider, leave, away, back, outcomeOf } =
    await companyWithProvider(t);
  const refused = async (url) => assert.equal(await outcomeOf(await back(url)), providerFailed);
  const changed = (url, name, value) => {
    const copy = new URL(url);
    copy.searchParams.set(name, value);
    return copy;
  };
  const reply = await away('mia');
  await refused(changed(reply, 'state', 'made-up'));
  await refused(changed(await away('mia'), 'code', (await away('mia')).searchParams.get('code')));
  await refused(changed(await away('mia'), 'iss', 'https://another.example'));
  const otherNonce = changed((await leave()).headers.location, 'nonce', 'another');
  await refused(await provider.visit(otherNonce.href, 'mia'));
  const other = await addOrganisation('other');
  await refused({ pathname: `/auth/callback/${other.organisation.id}`, search: reply.search });

  assert.equal(await outcomeOf(await back(reply)), member.id);
  await refused(reply);
  const late = await away('mia');
  clock.ahead = minutes(31);
  await refused(late);
});

test('one node finishes the sign-in that another began', async (t) => {
  const { context, member, away, back, outcomeOf } = await companyWithProvider(t);
  const second = await createServer(context);
  const reply = await back(await away('mia'), second);
  await second.close();
  assert.equal(await outcomeOf(reply), member.id);
});

test('with the provider down, administrators still get in and can let members in', async (t) => {
  const { app, admin, member, provider, leave, outcomeOf, byPassword } =
    await companyWithProvider(t);
  await provider.close();
  assert.match((await app.inject(authorizeUrl('acme', 'v'))).body, /href="\/auth\/provider\?/);
  assert.equal(await outcomeOf(await leave()), providerFailed);
  assert.deepEqual([await byPassword(admin), await byPassword(member)], [true, false]);
  await admin.call('DELETE', '/admin/provider');
  assert.equal(await byPassword(member), true);
  assert.doesNotMatch((await app.inject(authorizeUrl('acme', 'v'))).body, /href="\/auth/);
});

test('the secret is never stored in the clear, sent back, logged or lent to another', async (t) => {
  const { context, admin, member, provider, configure, enter, log } = await companyWithProvider(t);
  const { clientSecret, issuer } = provider.settings;
  const another = await startProvider([(await admin.get('/admin/provider')).redirectUri]);
  t.after(another.close);
  for (const change of [{ issuer: another.settings.issuer }, { clientId: 'another' }]) {
    await assertRefused(
      configure({ ...change, clientSecret: undefined }),
      400,
      'provider_secret_needed',
    );
  }
  const pasted = await configure({ issuer: ` ${issuer}/.well-known/openid-configuration ` });
  assert.equal(pasted.json().provider.issuer, issuer);
  assert.equal(await enter('mia'), member.id);
  const seen = [pasted.body, await admin.get('/admin/provider'), await dumpDatabase(context)];

  await configure({ clientSecret: `${clientSecret} mistyped` });
  assert.equal(await enter('mia'), providerFailed);
  assert.match(log.join(''), /invalid_client/);
  assert.ok(!JSON.stringify([seen, log]).includes('0123456789'));
});

test('an issuer that is not a sound provider is not saved', async (t) => {
  const { admin, provider, configure } = await companyWithProvider(t);
  let answer;
  const impostor = createHttpServer((_, response) =>
    response.setHeader('content-type', 'application/json').end(answer),
  );
  await once(impostor.listen(0, '127.0.0.1'), 'listening');
  t.after(() => impostor.close().closeAllConnections());
  const issuer = `http://127.0.0.1:${impostor.address().port}`;
  const endpoints = { authorization_endpoint: issuer, token_endpoint: issuer, jwks_uri: issuer };
  for (const document of [
    'inside words',
    { issuer },
    { ...endpoints, issuer: provider.settings.issuer },
    { ...endpoints, issuer, authorization_endpoint: 'javascript:alert(1)' },
  ]) {
    answer = typeof document === 'string' ? document : JSON.stringify(document);
    const reply = await configure({ issuer });
    await assertRefused(reply, 424, 'provider_unavailable');
    assert.doesNotMatch(reply.body, /inside/);
  }
  await assertRefused(configure({ issuer: 'no address' }), 424, 'provider_unavailable');
  assert.equal((await admin.get('/admin/provider')).provider.issuer, provider.settings.issuer);
});
