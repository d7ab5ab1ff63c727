import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { sampleDocx, sampleZip } from '../demo/samples';
import { clientOf, creationHeaders, signIn, tusHeaders } from '../testing';
import { dumpDatabase, shareWith, startCompany } from './support';

const marker = 'zebracrossing';

/** The only routes that may answer someone who has no token. */
const open = [
  'GET /health',
  'GET /openapi.json',
  'GET /org/{code}',
  'GET /auth/authorize',
  'POST /auth/authorize',
  'GET /auth/provider',
  'GET /auth/callback/{id}',
  'POST /auth/token',
  'POST /auth/refresh',
  'GET /links/{secret}',
];
/** The only routes that may answer a blocked device. */
const forBlockedDevices = [
  'POST /devices/report',
  'GET /devices/me/compliance',
  'GET /devices/me/policy',
  'GET /devices/me/events',
  'POST /auth/sign-out',
];
/** Routes that answer any signed-in user, leaving out what that user may not see. */
const filtered = [
  'GET /me',
  'GET /policy',
  'GET /overview',
  'GET /deleted',
  'GET /search',
  'GET /colleagues',
  'GET /activity',
  'POST /activity/seen',
  'GET /changes',
  'POST /sync',
  'POST /recent',
  'POST /offline/plan',
  'POST /sources/check',
  'OPTIONS /files',
];
/** These answer an administrator about their own organisation. */
const ownOrganisation = [
  'GET /admin/devices',
  'GET /admin/users',
  'POST /admin/users',
  'GET /admin/folders',
  'GET /admin/assignments',
  'GET /admin/actions',
  'GET /admin/groups',
  'POST /admin/groups',
  'GET /admin/gateways',
  'POST /admin/gateways',
  'GET /admin/repositories',
  'POST /admin/repositories',
  'POST /admin/repositories/test',
  'PATCH /policy',
  'GET /admin/provider',
  'PUT /admin/provider',
  'DELETE /admin/provider',
  'GET /admin/device-management',
  'PATCH /admin/device-management',
  'POST /admin/device-management/enrolment-token',
  'DELETE /admin/device-management/enrolment-token',
  'POST /admin/device-management/mdm-key',
  'DELETE /admin/device-management/mdm-key',
];
/** Any signed-in user may try this, and a try is counted. */
const ownAccount = ['POST /me/password'];
/** These take a key of their own, and no user's token. */
const keyed = ['PUT /mdm/devices/{serial}'];
const isAdminRoute = (route) => / \/admin\/|PATCH \/policy/.test(route);
const webApp = ['GET /', 'GET /app', 'GET /app/*', 'GET /*'];

async function prepare(t) {
  const registered = new Set();
  const webDir = await mkdtemp(join(tmpdir(), 'satchel-web-'));
  t.after(() => rm(webDir, { recursive: true }));
  await writeFile(join(webDir, 'index.html'), '');
  const onRoute = ({ method, url }) => {
    for (const verb of [method].flat()) registered.add(`${verb} ${url.replace(/:(\w+)/g, '{$1}')}`);
  };
  const world = await startCompany(t, { onRoute, webDir });
  const { app, admin, editor, member, projects } = world;

  const secrets = await world.folder(projects, `${marker} folder`);
  const entry = Buffer.from(await sampleDocx(marker, []));
  const zip = await sampleZip({ [`${marker}.docx`]: entry });
  const file = await editor.upload(secrets.id, `${marker}.zip`, zip);
  const deleted = await editor.upload(secrets.id, `${marker} deleted.txt`);
  await editor.call('DELETE', `/files/${deleted.id}`);
  const creation = creationHeaders({ folderId: secrets.id, name: marker }, 10);
  const upload = await editor.send('POST', '/files', undefined, creation);

  const idByPrefix = {
    '/auth/callback/': world.organisation.id,
    '/files/': file.id,
    '/folders/': secrets.id,
    '/uploads/': upload.headers.location.split('/').at(-1),
    '/shares/': (await shareWith(editor, file, member)).id,
    '/admin/devices/': (await member.get('/devices/me/compliance')).deviceId,
    '/admin/users/': member.id,
    '/admin/repositories/': projects.repositoryId,
    '/admin/gateways/': (await admin.call('POST', '/admin/gateways', { name: 'Office' })).id,
    '/admin/groups/': (await admin.call('POST', '/admin/groups', { name: 'Buyers' })).id,
  };
  const checksum = createHash('sha256').update(entry).digest('hex');
  const parameters = { checksum, part: 'preview.pdf', principalId: member.id, userId: member.id };
  Object.assign(parameters, { editId: randomUUID(), versionId: file.currentVersionId, page: 1 });
  const version = { fileId: file.id, versionId: file.currentVersionId };
  const report = { platform: 'ios', deviceUid: 'phone' };
  const inputs = {
    'GET /search': { query: `?q=${marker}` },
    'GET /changes': { query: '?cursor=1' },
    'POST /sync': { body: { folders: [{ id: secrets.id, revision: 0 }], fileIds: [file.id] } },
    'POST /recent': { body: { opened: [{ fileId: file.id, at: '2030-01-01T00:00:00Z' }] } },
    'POST /offline/plan': { body: { fileIds: [file.id] } },
    'POST /offline/bundle': { body: { items: [{ ...version, part: 'content' }] } },
    'POST /sources/check': { body: { folderIds: [secrets.id], fileIds: [file.id] } },
    'PATCH /admin/repositories/{id}': { body: { name: 'x' } },
    'POST /folders': { body: { parentId: secrets.id, name: 'x' } },
    'PATCH /folders/{id}': { body: { name: 'x' } },
    'PATCH /files/{id}': { body: { name: 'x' } },
    'PATCH /policy': { body: { allowCopy: true } },
    'PUT /folders/{id}/members/{principalId}': { body: { permission: 'owner' } },
    'POST /files/{id}/shares': { body: { recipientId: member.id, permission: 'edit' } },
    'POST /files/{id}/links': { body: { expiresAt: '2030-01-02T00:00:00Z' } },
    'POST /files/{id}/comments': { body: { body: 'x' } },
    'POST /files/{id}/derive': {
      query: '?name=a.docx&part=preview.pdf',
      body: entry,
      headers: { 'content-type': 'application/octet-stream' },
    },
    'PUT /files/{id}/edits/{editId}': { body: {} },
    'POST /files/{id}/edits/{editId}/save': { body: { sequence: 1 } },
    'POST /files': { headers: creation },
    'HEAD /uploads/{id}': { headers: tusHeaders },
    'DELETE /uploads/{id}': { headers: tusHeaders },
    'POST /uploads/{id}': { headers: { ...tusHeaders, 'x-http-method-override': 'HEAD' } },
    'PATCH /uploads/{id}': { body: 'x', headers: { ...tusHeaders, 'upload-offset': 0 } },
    'POST /devices/report': { body: report },
    'PUT /admin/devices/{id}/compliance': { body: { compliance: 'noncompliant' } },
    'PUT /admin/devices/{id}/enrolment': { body: { enrolled: true } },
    'POST /admin/gateways': { body: { name: 'x' } },
    'POST /admin/groups': { body: { name: 'x' } },
    'PATCH /admin/groups/{id}': { body: { name: 'x' } },
    'PATCH /admin/users/{id}': { body: { role: 'admin' } },
  };

  function ask(client, route) {
    const [method, path] = route.split(' ');
    const id = Object.entries(idByPrefix).find(([prefix]) => path.startsWith(prefix))?.[1];
    const url = path.replace(/\{(\w+)\}/g, (_, name) => {
      const value = { id, code: 'acme', serial: 'A1', secret: 'guessed', ...parameters }[name];
      assert.ok(value, `Give this test a real value for ${name} in ${route}.`);
      return value;
    });
    const { query = '', body, headers } = inputs[route] ?? inputs[`GET ${path}`] ?? {};
    return client.send(method, url + query, body, headers);
  }

  const { paths } = await clientOf(app).get('/openapi.json');
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const hidden = [marker, file.id, secrets.id, deleted.id, file.currentVersionId];
  return { ...world, registered, documented, ask, hidden };
}

test('every route is closed to those who have no right to it', async (t) => {
  const world = await prepare(t);
  const { app, context, admin, editor, registered, documented, ask, hidden } = world;
  const asGet = (route) => route.replace(/^HEAD/, 'GET');
  const among = (list, route) => list.includes(route) || list.includes(asGet(route));
  const routes = [...registered].filter((route) => !among(webApp, route));

  await t.test('the OpenAPI document names every route but the web app', () => {
    assert.deepEqual(
      routes.filter((route) => !among(documented, route)),
      [],
    );
    assert.deepEqual(
      documented.filter((route) => !routes.includes(route)),
      [],
    );
    assert.ok(documented.includes('GET /files/{id}/preview.pdf'));
  });

  await t.test('the requests find the secrets when their owner sends them', async () => {
    for (const route of [
      'GET /search',
      'GET /deleted',
      'POST /sync',
      'GET /folders/{id}',
      'GET /files/{id}/content',
      'POST /offline/bundle',
    ]) {
      assert.match((await ask(editor, route)).body, new RegExp(marker), route);
    }
  });

  const blocked = await signIn(app, editor);
  const flag = { compliance: 'noncompliant' };
  const unreported = await signIn(app, admin, { report: false });
  const wiped = await signIn(app, admin);
  await admin.call('POST', `/admin/devices/${wiped.deviceId}/wipe`);
  await admin.call('PUT', `/admin/devices/${blocked.deviceId}/compliance`, flag);
  const { deviceToken } = await signIn(app, admin);
  const byDeviceToken = {
    send: (method, url, body, headers) =>
      clientOf(app).send(method, url, body, { ...headers, 'satchel-device-token': deviceToken }),
  };
  const stranger = await world.addUser(world.organisation, 'stranger');
  const dismissed = await world.addUser(world.organisation, 'dismissed', 'admin');
  await admin.call('PATCH', `/admin/users/${dismissed.id}`, { disabled: true });
  const foreigner = (await world.addOrganisation('other')).admin;

  const mdmKey = await admin.call('POST', '/admin/device-management/mdm-key');

  const intruders = {
    "the MDM's key": {
      client: clientOf(app, mdmKey.secret),
      refusal: 401,
      skips: ['POST /auth/sign-out', 'PUT /mdm/devices/{serial}'],
    },
    nobody: { client: clientOf(app), refusal: 401, skips: [] },
    'a made-up token': {
      client: clientOf(app, 'made-up'),
      refusal: 401,
      skips: ['POST /auth/sign-out'],
    },
    'a device token alone': { client: byDeviceToken, refusal: 401, skips: forBlockedDevices },
    'a wiped device': { client: wiped, refusal: 401, skips: ['POST /auth/sign-out'] },
    'a disabled administrator': { client: dismissed, refusal: 401, skips: ['POST /auth/sign-out'] },
    'a non-compliant device': { client: blocked, refusal: 403, skips: forBlockedDevices },
    'a device that has not reported': {
      client: unreported,
      refusal: 403,
      skips: forBlockedDevices,
    },
    'a user with no grant': {
      client: stranger,
      refusal: 404,
      skips: [...forBlockedDevices, ...ownAccount],
      answered: filtered,
    },
    "another organisation's administrator": {
      client: foreigner,
      refusal: 404,
      skips: [
        ...forBlockedDevices,
        ...ownAccount,
        ...ownOrganisation.filter((route) => !route.startsWith('GET')),
      ],
      answered: [...filtered, ...ownOrganisation],
    },
  };

  for (const [who, { client, refusal, skips, answered = [] }] of Object.entries(intruders)) {
    await t.test(who, async () => {
      const before = await dumpDatabase(context);
      for (const route of routes.filter((route) => !among(skips, route))) {
        const { statusCode, headers, body } = await ask(client, route);
        const said = `${route} gave ${statusCode} ${body.slice(0, 200)}`;
        assert.equal(headers['cache-control'], 'no-store', said);
        assert.ok(Number(headers['satchel-time']) > 0, said);
        for (const secret of hidden)
          assert.ok(!(body + JSON.stringify(headers)).includes(secret), said);
        if (among(open, route)) continue;
        if (among(keyed, route)) assert.equal(statusCode, 401, said);
        else if (among(answered, route)) assert.ok(statusCode < 300, said);
        else if (client === stranger && isAdminRoute(route)) assert.equal(statusCode, 403, said);
        else assert.equal(statusCode, refusal, said);
      }
      assert.deepEqual(await dumpDatabase(context), before);
    });
  }

  await t.test('a member is refused on every admin route, whatever they own', async () => {
    const owner = await world.addUser(world.organisation, 'owner');
    await world.allow(world.company, owner, 'owner');
    const adminRoutes = routes.filter(isAdminRoute);
    assert.ok(adminRoutes.includes('PATCH /admin/users/{id}'));
    const before = await dumpDatabase(context);
    for (const route of adminRoutes) assert.equal((await ask(owner, route)).statusCode, 403, route);
    assert.deepEqual(await dumpDatabase(context), before);
  });

  await t.test('what a blocked device may ask holds no content', async () => {
    for (const route of forBlockedDevices.filter((route) => !route.endsWith('events'))) {
      const { statusCode, headers, body } = await ask(blocked, route);
      assert.ok(statusCode < 300, route);
      assert.equal(headers['cache-control'], 'no-store');
      assert.ok(hidden.every((secret) => !body.includes(secret)));
    }
  });
});
