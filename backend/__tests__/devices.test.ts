import assert from 'node:assert/strict';
import { test } from 'node:test';
import { complianceReasons } from '../../contract/protocol';
import { days } from '../durations';
import { clientOf, signIn } from '../testing';
import { assertRefused, startCompany } from './support';

const setCompliance = (admin, { deviceId }, compliance, reason) =>
  admin.call('PUT', `/admin/devices/${deviceId}/compliance`, { compliance, reason });
const reasonOf = async (device) => (await device.get('/devices/me/compliance')).reason;
const recordOf = async (admin, { deviceId }) =>
  (await admin.get('/admin/devices')).devices.find(({ id }) => id === deviceId);
const byDeviceToken = (app, { deviceToken }, method, url, body) =>
  clientOf(app).send(method, url, body, { 'satchel-device-token': deviceToken });

test('a device gets content only once it has reported, and not while rooted', async (t) => {
  const { app, admin, member } = await startCompany(t);
  const device = await signIn(app, member, { report: false });
  assert.equal((await device.get('/devices/me/compliance')).compliance, 'unknown');
  await assertRefused(device.send('GET', '/me'), 403, 'device_noncompliant');

  const report = (facts) =>
    byDeviceToken(app, device, 'POST', '/devices/report', {
      platform: 'ios',
      deviceUid: 'x',
      ...facts,
    });
  assert.equal((await report({ rooted: true })).json().reason, 'Policy: rooted device');
  assert.equal((await setCompliance(admin, device, 'compliant')).compliance, 'noncompliant');
  assert.equal((await report({ ssid: 'Site', serial: null })).json().compliance, 'compliant');
  assert.equal((await device.get('/me')).id, member.id);

  const record = await recordOf(admin, device);
  assert.deepEqual(
    [record.ssid, record.serial, record.imei, record.compliance],
    ['Site', null, null, 'compliant'],
  );
  assert.ok(!JSON.stringify(record).includes(device.recoverySecret));

  await signIn(app, member, { deviceUid: device.deviceUid });
  await assertRefused(report({}), 401, 'unauthenticated');
});

test('a flag survives signing in again, and holds back new devices until it is cleared', async (t) => {
  const { app, admin, member } = await startCompany(t);
  const [lost, known] = [await signIn(app, member), await signIn(app, member)];
  await setCompliance(admin, lost, 'noncompliant', 'Reported lost');
  const again = await signIn(app, member, { deviceUid: lost.deviceUid });
  const [fresh, replacement] = [await signIn(app, member), await signIn(app, member)];
  assert.equal(await reasonOf(again), 'Reported lost');
  assert.equal(await reasonOf(known), null);
  assert.equal(await reasonOf(fresh), complianceReasons.otherDeviceFlagged);

  await setCompliance(admin, replacement, 'compliant');
  assert.deepEqual(
    [await reasonOf(replacement), await reasonOf(fresh)],
    [null, complianceReasons.otherDeviceFlagged],
  );
  await setCompliance(admin, lost, 'compliant');
  assert.deepEqual([await reasonOf(again), await reasonOf(fresh)], [null, null]);
});

test("a script's token can be blocked like any device", async (t) => {
  const { admin, member } = await startCompany(t);
  await setCompliance(admin, await member.get('/devices/me/compliance'), 'noncompliant');
  await assertRefused(member.send('GET', '/me'), 403, 'device_noncompliant');
  assert.equal(await reasonOf(member), complianceReasons.flagged);
});

test('a wipe reaches every token, however dead, and is confirmed by signing out', async (t) => {
  const { app, clock, admin, member } = await startCompany(t);
  const revoked = await signIn(app, member);
  const expired = await signIn(app, member, { deviceUid: revoked.deviceUid });
  clock.now += days(100);
  await admin.call('POST', `/admin/devices/${revoked.deviceId}/wipe`);

  for (const session of [revoked, expired]) {
    await assertRefused(session.send('GET', '/me'), 401, 'device_wiped');
    const { refreshToken, refreshProof } = session;
    await assertRefused(
      clientOf(app).send('POST', '/auth/refresh', { refreshToken, refreshProof }),
      401,
      'device_wiped',
    );
    for (const url of ['/devices/me/compliance', '/devices/me/policy', '/devices/me/events']) {
      await assertRefused(byDeviceToken(app, session, 'GET', url), 401, 'device_wiped');
    }
  }
  assert.equal((await recordOf(admin, expired)).wipeConfirmedAt, null);
  assert.equal((await byDeviceToken(app, expired, 'POST', '/auth/sign-out')).statusCode, 204);
  assert.equal((await recordOf(admin, expired)).wipeConfirmedAt, new Date(clock.now).toISOString());

  const anew = await signIn(app, member, { deviceUid: revoked.deviceUid });
  assert.notEqual(anew.recoverySecret, expired.recoverySecret);
  assert.equal((await anew.get('/me')).id, member.id);
});

test('a locked device learns of a policy change by its device token', async (t) => {
  const { app, clock, admin, member } = await startCompany(t);
  const device = await signIn(app, member);
  clock.now += days(1);
  const policy = await admin.call('PATCH', '/policy', { allowOffline: false });
  assert.deepEqual((await byDeviceToken(app, device, 'GET', '/devices/me/policy')).json(), policy);
});
