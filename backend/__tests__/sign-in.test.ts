import assert from 'node:assert/strict';
import { test } from 'node:test';
import { languages } from '../../contract/protocol';
import { days, minutes } from '../durations';
import { texts } from '../sign-in/page/texts';
import { authorizeUrl, clientOf, obtainCode, signIn, submitSignIn } from '../testing';
import { assertRefused, dumpDatabase, startCompany } from './support';

const refresh = (app, { refreshToken, refreshProof }, headers) =>
  clientOf(app).send('POST', '/auth/refresh', { refreshToken, refreshProof }, headers);
const signOut = (app, { deviceToken }, headers) =>
  clientOf(app).send('POST', '/auth/sign-out', undefined, {
    'satchel-device-token': deviceToken,
    ...headers,
  });
const cookieOf = ({ cookies: [{ name, value }] }) => ({ cookie: `${name}=${value}` });

test('the page speaks each language, keeps no cookie and shows input as text', async (t) => {
  const { app } = await startCompany(t);
  const page = (lang) => app.inject(authorizeUrl('acme', 'v', { lang }));
  for (const language of languages) {
    assert.deepEqual(Object.keys(texts[language]), Object.keys(texts.en));
    const { body, cookies } = await page(language);
    assert.ok(body.includes(`lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"`));
    assert.ok(body.includes(`<button>${texts[language].signIn}</button>`));
    assert.ok(body.includes('<bdi>acme</bdi>'));
    assert.deepEqual(cookies, []);
  }
  for (const [tag, language] of Object.entries({
    'de-AT': 'de',
    'zh-TW': 'zh-Hant',
    pt: 'pt-BR',
    fi: 'en',
    '"><': 'en',
  })) {
    assert.ok((await page(tag)).body.includes(`<html lang="${language}"`), tag);
  }
  const email = '"><b>x';
  const again = await submitSignIn(app, authorizeUrl('acme', 'v'), { email, password: 'no' });
  assert.ok(again.body.includes('value="&#34;&#62;&#60;b&#62;x"'));
  assert.match(again.headers['content-security-policy'], /form-action 'self' satchel:/);
});

test('only the exact redirect addresses are served', async (t) => {
  const status = async ({ app }, host, redirect_uri) =>
    (await app.inject({ url: authorizeUrl('acme', 'v', { redirect_uri }), headers: { host } }))
      .statusCode;
  const local = await startCompany(t);
  assert.equal(await status(local, 'localhost:81', 'http://127.0.0.1:81/app/signed-in'), 200);
  assert.equal(await status(local, '127.0.0.1:81', 'http://localhost:81/app/signed-in'), 200);
  for (const uri of [
    'http://localhost:82/app/signed-in',
    'http://localhost:81/app/signed-in/',
    'http://localhost:81/app/signed-in?x',
    'satchel://other',
  ]) {
    assert.equal(await status(local, 'localhost:81', uri), 400, uri);
  }
  assert.equal(await status(local, 'other.example', 'http://other.example/app/signed-in'), 400);

  const hosted = await startCompany(t, { publicUrl: new URL('https://files.example') });
  assert.equal(await status(hosted, 'localhost', 'https://files.example/app/signed-in'), 200);
  assert.equal(await status(hosted, 'localhost', 'http://localhost/app/signed-in'), 400);
  assert.equal(
    (await signIn(hosted.app, hosted.member, { platform: 'web' })).cookies[0].secure,
    true,
  );
});

test('a code needs its verifier and redirect, works once, and expires', async (t) => {
  const { app, clock, member } = await startCompany(t);
  const redeem = (code) =>
    clientOf(app).send('POST', '/auth/token', { ...code, deviceUid: 'a', platform: 'ios' });
  for (const wrong of [{ codeVerifier: 'other' }, { redirectUri: 'satchel://other' }]) {
    await assertRefused(
      redeem({ ...(await obtainCode(app, member)), ...wrong }),
      400,
      'sign_in_failed',
    );
  }
  const code = await obtainCode(app, { ...member, email: ` ${member.email.toUpperCase()} ` });
  assert.equal((await redeem(code)).json().userId, member.id);
  await assertRefused(redeem(code), 400, 'sign_in_failed');
  const late = await obtainCode(app, member);
  clock.now += minutes(5);
  await assertRefused(redeem(late), 400, 'sign_in_failed');
});

test('ten failures hold an account back from that address for 15 minutes', async (t) => {
  const { app, clock, member, editor } = await startCompany(t);
  const url = authorizeUrl('acme', 'v');
  const status = async (credentials) => (await submitSignIn(app, url, credentials)).statusCode;
  const guesses = Array.from({ length: 12 }, () => status({ ...member, password: 'guess' }));
  assert.deepEqual((await Promise.all(guesses)).sort(), [...Array(10).fill(400), 429, 429]);
  assert.equal(await status(member), 429);
  assert.equal(await status(editor), 303);
  const { email, password } = member;
  const elsewhere = {
    method: 'POST',
    url,
    payload: { email, password },
    remoteAddress: '127.0.0.2',
  };
  assert.equal((await app.inject(elsewhere)).statusCode, 303);
  clock.now += minutes(15);
  assert.equal(await status(member), 303);
});

test('a session token expires, and refreshing survives lost replies', async (t) => {
  const { app, context, clock, member } = await startCompany(t);
  const first = await signIn(app, member);
  clock.now += minutes(15);
  await assertRefused(first.send('GET', '/me'), 401, 'unauthenticated');
  await assertRefused(refresh(app, { ...first, refreshProof: 'wrong' }), 401, 'session_ended');

  await refresh(app, first);
  await refresh(app, first);
  const second = { ...first, ...(await refresh(app, first)).json() };
  assert.equal(second.recoverySecret, first.recoverySecret);
  assert.equal((await clientOf(app, second.sessionToken).get('/me')).id, member.id);
  const stored = JSON.stringify(await dumpDatabase(context));
  for (const secret of [
    second.sessionToken,
    second.refreshToken,
    second.refreshProof,
    second.deviceToken,
    member.password,
  ]) {
    assert.ok(!stored.includes(secret));
  }

  const third = { ...first, ...(await refresh(app, second)).json() };
  await assertRefused(refresh(app, first), 401, 'session_ended');
  await assertRefused(refresh(app, third), 401, 'session_ended');
  await assertRefused(clientOf(app, third.sessionToken).send('GET', '/me'), 401, 'unauthenticated');
});

test('the recovery secret outlives an expired session, but not a sign-out', async (t) => {
  const { app, clock, member, editor } = await startCompany(t);
  const phone = { deviceUid: 'phone' };
  const first = await signIn(app, member, phone);
  assert.equal(Buffer.from(first.recoverySecret, 'base64').length, 32);
  clock.now += days(60);
  await assertRefused(refresh(app, first), 401, 'session_ended');
  const asked = await clientOf(app).send('GET', '/devices/me/compliance', undefined, {
    'satchel-device-token': first.deviceToken,
  });
  assert.equal(asked.json().compliance, 'compliant');

  const second = await signIn(app, member, phone);
  assert.deepEqual(
    [second.deviceId, second.recoverySecret],
    [first.deviceId, first.recoverySecret],
  );
  assert.notEqual((await signIn(app, editor, phone)).recoverySecret, first.recoverySecret);
  await signOut(app, first);
  assert.equal((await refresh(app, second)).json().recoverySecret, first.recoverySecret);

  const third = await signIn(app, member, phone);
  await assertRefused(second.send('GET', '/me'), 401, 'unauthenticated');
  assert.equal((await third.send('POST', '/auth/sign-out')).statusCode, 204);
  assert.equal((await signOut(app, third)).statusCode, 204);
  await assertRefused(third.send('GET', '/me'), 401, 'unauthenticated');
  await assertRefused(refresh(app, third), 401, 'session_ended');
  assert.notEqual((await signIn(app, member, phone)).recoverySecret, first.recoverySecret);
});

test("a browser's refresh token stays in a cookie that only its own sign-out clears", async (t) => {
  const { app, member } = await startCompany(t);
  const browser = { platform: 'web', deviceUid: 'browser' };
  const earlier = await signIn(app, member, browser);
  const session = await signIn(app, member, browser);
  const [{ httpOnly, sameSite, path }] = session.cookies;
  assert.deepEqual(
    [session.refreshToken, httpOnly, sameSite, path],
    [null, true, 'Strict', '/auth'],
  );
  await assertRefused(refresh(app, session), 401, 'session_ended');

  const renewed = await refresh(app, session, cookieOf(session));
  assert.equal(renewed.json().refreshToken, null);
  assert.notDeepEqual(cookieOf(renewed), cookieOf(session));
  assert.deepEqual((await signOut(app, earlier, cookieOf(renewed))).cookies, []);
  assert.equal((await signOut(app, session, cookieOf(renewed))).cookies[0].value, '');
});
