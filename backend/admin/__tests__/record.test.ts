import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allPages, dumpDatabase, startCompany } from '../../__tests__/support';
import { startProvider } from '../../sign-in/__tests__/provider';

test('every admin route that changes something is recorded, with no secret', async (t) => {
  const unvisited = new Set();
  function onRoute({ method, url, config }) {
    if (config?.admits !== 'admin' || ['GET', 'HEAD'].includes(method)) return;
    unvisited.add(`${method} ${url}`);
  }
  const { context, admin, editor, member, projects } = await startCompany(t, { onRoute });
  const provider = await startProvider(['http://localhost/unused']);
  t.after(provider.close);
  const secrets = [provider.settings.clientSecret, 'first dav secret', 'second dav secret'];
  const expected = [];

  /** `ids` fill the route's parameters in order. */
  async function act(entry, route, ids = [], body = undefined) {
    const [method, path] = route.split(' ');
    const left = [...ids];
    const reply = await admin.call(
      method,
      path.replace(/:\w+/g, () => left.shift()),
      body,
    );
    secrets.push(...[reply?.password, reply?.secret, reply?.token].filter(Boolean));
    unvisited.delete(route);
    expected.unshift(entry);
    return reply;
  }

  await act('policy changed', 'PATCH /policy', [], { allowCopy: true });
  const email = 'zoe@acme.example';
  const zoe = await act(`user added ${email}`, 'POST /admin/users', [], { email });
  await act(`user changed ${email}`, 'PATCH /admin/users/:id', [zoe.id], { role: 'admin' });
  await act(`password renewed ${email}`, 'POST /admin/users/:id/password', [zoe.id]);
  await act(`provider removed ${email}`, 'DELETE /admin/users/:id/provider-account', [zoe.id]);
  await act(`user disabled ${email}`, 'PATCH /admin/users/:id', [zoe.id], { disabled: true });

  const { id } = await act('group added A', 'POST /admin/groups', [], { name: 'A' });
  await act('group changed A', 'PATCH /admin/groups/:id', [id], { name: 'B' });
  await act('groupMember added B', 'PUT /admin/groups/:id/members/:userId', [id, member.id]);
  await act('groupMember removed B', 'DELETE /admin/groups/:id/members/:userId', [id, member.id]);
  const grant = '/folders/:id/members/:principalId';
  const view = { permission: 'view' };
  await act('assignment added Company / Projects', `PUT ${grant}`, [projects.id, id], view);
  await act('assignment removed Company / Projects', `DELETE ${grant}`, [projects.id, id]);
  await act('group removed B', 'DELETE /admin/groups/:id', [id]);

  const { deviceId } = await editor.get('/devices/me/compliance');
  for (const [verb, route, body] of [
    ['flagged', 'PUT /admin/devices/:id/compliance', { compliance: 'noncompliant' }],
    ['cleared', 'PUT /admin/devices/:id/compliance', { compliance: 'compliant' }],
    ['changed', 'PUT /admin/devices/:id/enrolment', { enrolled: true }],
    ['wiped', 'POST /admin/devices/:id/wipe'],
  ]) {
    await act(`device ${verb} ${editor.email}`, route, [deviceId], body);
  }
  const management = '/admin/device-management';
  await act('enrolment changed', `PATCH ${management}`, [], { requireEnrolment: true });
  for (const [topic, path] of Object.entries({
    enrolmentToken: 'enrolment-token',
    mdmKey: 'mdm-key',
  })) {
    await act(`${topic} added`, `POST ${management}/${path}`);
    await act(`${topic} renewed`, `POST ${management}/${path}`);
    await act(`${topic} removed`, `DELETE ${management}/${path}`);
  }
  await act('provider added', 'PUT /admin/provider', [], provider.settings);
  await act('provider removed', 'DELETE /admin/provider');

  // Behind a gateway that is not there, so that nothing is dialled.
  const source = { kind: 'internal', name: 'Dav', baseUrl: 'https://dav.example/', needsVpn: true };
  const account = { username: 'satchel', password: secrets[1] };
  const dav = await act('repository added Dav', 'POST /admin/repositories', [], {
    ...source,
    ...account,
  });
  const password = secrets[2];
  await act('repository changed Dav', 'PATCH /admin/repositories/:id', [dav.id], { password });
  await act('repository removed Dav', 'DELETE /admin/repositories/:id', [dav.id]);
  const gateway = await act('gateway added HQ', 'POST /admin/gateways', [], { name: 'HQ' });
  await act('gateway removed HQ', 'DELETE /admin/gateways/:id', [gateway.id]);

  assert.deepEqual([...unvisited], ['POST /admin/repositories/test']);
  const actions = (await allPages(admin, '/admin/actions?limit=7')).flatMap((page) => page.actions);
  const entries = actions.map(({ topic, verb, subject }) => `${topic} ${verb} ${subject}`.trim());
  assert.deepEqual(entries, expected);
  assert.ok(actions.every(({ actorEmail }) => actorEmail === admin.email));
  assert.deepEqual(actions.at(-1).details, { allowCopy: true });
  const stored = JSON.stringify((await dumpDatabase(context)).adminActions).toLowerCase();
  assert.equal(secrets.length, 10);
  assert.deepEqual(
    secrets.filter((secret) => stored.includes(secret.toLowerCase())),
    [],
  );
});

test('a refused change, a personal folder and another organisation leave no entry', async (t) => {
  const { admin, member, addOrganisation } = await startCompany(t);
  await admin.send('PATCH', `/admin/users/${admin.id}`, { role: 'member' });
  const view = { permission: 'view' };
  await admin.call('PUT', `/folders/${admin.homeFolderId}/members/${member.id}`, view);
  await (await addOrganisation('other')).admin.call('PATCH', '/policy', { allowCopy: true });
  assert.deepEqual(await admin.get('/admin/actions'), { actions: [], next: null });
});
