import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, dumpDatabase, listenTo, startCompany } from '../../__tests__/support';
import { clientOf, signIn } from '../../testing';

const management = '/admin/device-management';
const notEnrolled = 'Device not enrolled';

async function managedCompany(t, options) {
  const world = await startCompany(t, options);
  const { app, admin } = world;
  const issue = async (what) => (await admin.call('POST', `${management}/${what}`)).secret;
  const [token, key] = [await issue('enrolment-token'), await issue('mdm-key')];

  async function device(owner, config = {}) {
    const session = await signIn(app, owner, { report: false });
    const report = (facts) =>
      session.call('POST', '/devices/report', { platform: 'ios', deviceUid: 'any', ...facts });
    await report(config);
    /** Null if the device is let in, which content and compliance must agree on. */
    async function reason() {
      const verdict = await session.get('/devices/me/compliance');
      const { statusCode } = await session.send('GET', '/overview');
      assert.equal(statusCode, verdict.reason === null ? 200 : 403);
      return verdict.reason;
    }
    const byAdmin = (what, body) =>
      admin.call('PUT', `/admin/devices/${session.deviceId}/${what}`, body);
    return { ...session, report, reason, byAdmin };
  }

  const mdm = (serial, owner, report = {}, bearer = key) =>
    clientOf(app, bearer).send('PUT', `/mdm/devices/${serial}`, {
      ...{ email: owner.email, enrolled: true, compliance: 'compliant' },
      ...report,
    });
  const demand = (requireEnrolment = true, by = admin) =>
    by.call('PATCH', management, { requireEnrolment });
  return { ...world, token, key, issue, device, mdm, demand };
}

test('requiring enrolment blocks unenrolled devices at once, by push', async (t) => {
  const { origin, member, token, device, demand } = await managedCompany(t, { listen: true });
  const own = await device(member);
  const guessing = await device(member, { enrolmentToken: 'guessed' });
  const managed = await device(member, { enrolmentToken: token });
  assert.equal(await own.reason(), null);

  const next = await listenTo(origin, { 'satchel-device-token': own.deviceToken });
  await demand();
  while ((await next()) !== 'data: compliance');
  assert.equal(await own.reason(), notEnrolled);
  assert.equal(await guessing.reason(), notEnrolled);
  assert.equal(await managed.reason(), null);
  assert.equal(await (await device(member)).reason(), notEnrolled);
  assert.equal((await member.send('GET', '/overview')).statusCode, 200);

  await demand(false);
  assert.equal(await own.reason(), null);
});

test('a token enrols until the device loses it or it is revoked', async (t) => {
  const { admin, member, token, issue, device, demand } = await managedCompany(t);
  await demand();
  const old = { enrolmentToken: token };
  const [staying, leaving] = [await device(member, old), await device(member, old)];
  await leaving.report({});
  assert.equal(await leaving.reason(), notEnrolled);

  const next = { enrolmentToken: await issue('enrolment-token') };
  await staying.report(old);
  assert.equal(await staying.reason(), null);
  await leaving.report(old);
  assert.equal(await leaving.reason(), notEnrolled);
  await leaving.report(next);
  assert.equal(await leaving.reason(), null);

  await admin.call('DELETE', `${management}/enrolment-token`);
  for (const [phone, config] of [
    [staying, old],
    [leaving, next],
  ]) {
    assert.equal(await phone.reason(), notEnrolled);
    await phone.report(config);
    assert.equal(await phone.reason(), notEnrolled);
  }
});

test('an administrator enrols a device by hand, until it is wiped', async (t) => {
  const { app, admin, member, device, demand } = await managedCompany(t);
  await demand();
  const browser = await device(member);
  await browser.byAdmin('enrolment', { enrolled: true });
  await browser.report({});
  assert.equal(await browser.reason(), null);
  assert.equal((await browser.byAdmin('enrolment', { enrolled: false })).reason, notEnrolled);

  await browser.byAdmin('enrolment', { enrolled: true });
  await admin.call('POST', `/admin/devices/${browser.deviceId}/wipe`);
  const again = await signIn(app, member, { deviceUid: browser.deviceUid });
  assert.equal((await again.get('/devices/me/compliance')).reason, notEnrolled);
});

test('administrators do not shut themselves out', async (t) => {
  const { admin, token, device, demand } = await managedCompany(t);
  const browser = await device(admin);
  await demand(true, browser);
  assert.equal(await browser.reason(), null);
  const phone = await device(admin, { enrolmentToken: token });
  await phone.call('DELETE', `${management}/enrolment-token`);
  assert.equal(await phone.reason(), null);
});

test("the MDM enrols its owner's device, before or after the sign-in", async (t) => {
  const { member, editor, token, device, mdm, demand } = await managedCompany(t);
  await demand();
  assert.deepEqual((await mdm('early', { email: member.email.toUpperCase() })).json().devices, []);
  assert.equal(await (await device(member, { serial: ' EARLY ' })).reason(), null);
  assert.equal(await (await device(editor, { serial: 'EARLY' })).reason(), notEnrolled);

  const phone = await device(member, { serial: 'LATE' });
  assert.equal(await phone.reason(), notEnrolled);
  assert.deepEqual((await mdm('LATE', member)).json().devices, [
    { deviceId: phone.deviceId, compliance: 'compliant', reason: null },
  ]);

  await mdm('LATE', member, { enrolled: false });
  await phone.report({ serial: 'EARLY', enrolmentToken: token });
  await phone.byAdmin('enrolment', { enrolled: true });
  assert.equal(await phone.reason(), notEnrolled);
});

test("the MDM's flag and the administrator's do not clear each other", async (t) => {
  const { member, device, mdm } = await managedCompany(t);
  const phone = await device(member, { serial: 'A1' });
  const outdated = { compliance: 'noncompliant', reason: 'Update the system' };
  await mdm('A1', member, outdated);
  await phone.byAdmin('compliance', { compliance: 'compliant' });
  await phone.report({ serial: null });
  await phone.report({ serial: 'B2' });
  assert.equal(await phone.reason(), 'Update the system');

  const reinstalled = await device(member);
  assert.equal(await reinstalled.reason(), 'Another of your devices is blocked');
  await phone.byAdmin('compliance', { compliance: 'noncompliant', reason: 'Lost' });
  await mdm('A1', member);
  assert.equal(await phone.reason(), 'Lost');
  assert.equal(await reinstalled.reason(), 'Another of your devices is blocked');

  await mdm('A1', member, outdated);
  await phone.byAdmin('compliance', { compliance: 'compliant' });
  await mdm('A1', member);
  assert.deepEqual([await phone.reason(), await reinstalled.reason()], [null, null]);
});

test('the key reaches one organisation, until it is replaced or revoked', async (t) => {
  const { admin, member, token, addOrganisation, issue, device, mdm } = await managedCompany(t);
  const phone = await device(member, { serial: 'A1' });
  const foreign = await device((await addOrganisation('other')).member, { serial: 'A1' });
  await mdm('A1', member, { compliance: 'noncompliant' });
  assert.equal(await foreign.reason(), null);

  const replacement = await issue('mdm-key');
  await assertRefused(mdm('A1', member), 401, 'unauthenticated');
  await assertRefused(mdm('A1', member, {}, token), 401, 'unauthenticated');
  assert.equal((await mdm('B2', member, {}, replacement)).statusCode, 200);
  assert.equal(await phone.reason(), 'Blocked by your administrator');

  await admin.call('DELETE', `${management}/mdm-key`);
  await assertRefused(mdm('A1', member, {}, replacement), 401, 'unauthenticated');
  assert.equal(await phone.reason(), null);
});

test('the token and the key are stored as hashes, and every change is recorded', async (t) => {
  const { context, admin, member, token, key, device, demand } = await managedCompany(t);
  await (await device(member, { enrolmentToken: token })).byAdmin('enrolment', { enrolled: true });
  const at = '2030-01-01T00:00:00.000Z';
  assert.deepEqual(await demand(), {
    requireEnrolment: true,
    enrolmentTokenCreatedAt: at,
    mdmKeyCreatedAt: at,
  });
  const dump = await dumpDatabase(context);
  const everything = JSON.stringify([dump, await admin.get('/admin/devices')]);
  assert.ok(!everything.includes(token) && !everything.includes(key));
  assert.deepEqual(dump.adminActions.map(({ topic, verb }) => `${topic} ${verb}`).sort(), [
    'device changed',
    'enrolment changed',
    'enrolmentToken added',
    'mdmKey added',
  ]);
});

test("the MDM's enrolment follows a change of address", async (t) => {
  const { admin, member, device, mdm, demand } = await managedCompany(t);
  await demand();
  await mdm('A1', member);
  const phone = await device(member, { serial: 'A1' });
  await admin.call('PATCH', `/admin/users/${member.id}`, { email: 'married@acme.example' });
  assert.equal((await phone.report({ serial: 'A1' })).compliance, 'compliant');
});

test('a wipe is confirmed at once only where the device has signed out', async (t) => {
  const { admin, member, device } = await managedCompany(t);
  const [gone, lost] = [await device(member), await device(member)];
  async function confirmedAfterWipe({ deviceId }) {
    await admin.call('POST', `/admin/devices/${deviceId}/wipe`);
    const { devices } = await admin.get('/admin/devices');
    return devices.find(({ id }) => id === deviceId).wipeConfirmedAt !== null;
  }
  await gone.call('POST', '/auth/sign-out');
  for (let round = 0; round < 2; round++) {
    assert.deepEqual(
      [await confirmedAfterWipe(gone), await confirmedAfterWipe(lost)],
      [true, false],
    );
  }
});

test("an ended session's report gets its verdict and changes nothing", async (t) => {
  const { app, context, admin, member, device } = await managedCompany(t);
  const phone = await device(member, { serial: 'A1' });
  await phone.byAdmin('compliance', { compliance: 'noncompliant', reason: 'Lost' });
  await admin.call('POST', `/admin/users/${member.id}/password`);
  const before = await dumpDatabase(context);
  const report = { platform: 'ios', deviceUid: 'any', serial: 'B2', rooted: true };
  const headers = { 'satchel-device-token': phone.deviceToken };
  const reply = await clientOf(app).send('POST', '/devices/report', report, headers);
  assert.deepEqual(reply.json(), {
    deviceId: phone.deviceId,
    compliance: 'noncompliant',
    reason: 'Lost',
  });
  assert.deepEqual(await dumpDatabase(context), before);
});
