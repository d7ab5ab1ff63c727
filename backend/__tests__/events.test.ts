import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../testing';
import { listenTo, shareWith, startCompany } from './support';

test('a device hears of what concerns it, and of nothing else', async (t) => {
  const { app, origin, admin, editor, member, projects, allow } = await startCompany(t, {
    listen: true,
  });
  const device = await signIn(app, member);
  const next = await listenTo(origin, { 'satchel-device-token': device.deviceToken });
  const personal = await editor.upload(editor.homeFolderId, 'personal');
  const editorsNext = await listenTo(origin, { authorization: `Bearer ${editor.token}` });
  await editor.upload(editor.homeFolderId, 'unheard');
  assert.equal(await editorsNext(), 'data: changes');

  const flag = (compliance) =>
    admin.call('PUT', `/admin/devices/${device.deviceId}/compliance`, { compliance });
  for (const [push, cause] of [
    ['compliance', () => flag('noncompliant')],
    ['compliance', () => flag('compliant')],
    ['changes', () => editor.upload(projects.id, 'a')],
    ['changes', () => shareWith(editor, personal, member)],
    ['changes', () => editor.uploadVersion(personal, 'b')],
    ['changes', () => admin.call('PATCH', '/policy', { allowCopy: true })],
    ['changes', () => allow(projects, member, null)],
    ['compliance', () => admin.call('POST', `/admin/devices/${device.deviceId}/wipe`)],
  ]) {
    await cause();
    assert.equal(await next(), `data: ${push}`, String(cause));
  }
});
