import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bytesPerMb } from '../../contract/protocol';
import { authorizeUrl, clientOf, creationHeaders, submitSignIn } from '../testing';
import { assertRefused, dumpDatabase, startCompany } from './support';

const json = { 'content-type': 'application/json' };

test('bad input gets a clear error and changes nothing', async (t) => {
  const { app, context, countBlobs, admin, editor, projects, folder } = await startCompany(t);
  const file = await editor.upload(projects.id, 'plan.txt');
  const inner = await folder(projects, 'Inner');
  const state = async () => ({
    rows: await dumpDatabase(context, ['signInAttempts']),
    blobs: await countBlobs(),
  });
  const before = await state();
  const harmless = (name, check) =>
    t.test(name, async () => {
      await check();
      assert.deepEqual(await state(), before);
    });

  await harmless('an unknown organisation code', async () => {
    for (const code of ['nowhere', 'x', 'x'.repeat(500), "a'%25"]) {
      await assertRefused(clientOf(app).send('GET', `/org/${code}`), 404, 'organisation_not_found');
    }
    assert.equal((await clientOf(app).get('/org/%20ACME%20')).code, 'acme');
  });

  await harmless('a wrong password, or an unknown user', async () => {
    for (const email of [editor.email, 'nobody@acme.example']) {
      const reply = await submitSignIn(app, authorizeUrl('acme', 'v'), { email, password: 'no' });
      assert.equal(reply.statusCode, 400);
      assert.match(reply.body, /role="alert">The email or password is not correct/);
    }
  });

  await harmless('a bad name', async () => {
    const codes = {
      '': 'name_empty',
      '  ': 'name_empty',
      '..': 'name_reserved',
      ['x'.repeat(256)]: 'name_too_long',
      ...Object.fromEntries(
        [...'/\\:*?"<>|\0\n'].map((sign) => [`a${sign}b`, 'name_forbidden_character']),
      ),
    };
    for (const [name, code] of Object.entries(codes)) {
      await assertRefused(
        editor.send('POST', '/folders', { parentId: projects.id, name }),
        400,
        code,
      );
      await assertRefused(editor.send('PATCH', `/folders/${inner.id}`, { name }), 400, code);
      await assertRefused(editor.send('PATCH', `/files/${file.id}`, { name }), 400, code);
      await assertRefused(editor.sendFile({ folderId: projects.id, name }, 'x'), 400, code);
    }
  });

  await harmless('text with U+0000, which PostgreSQL cannot hold', async () => {
    const comment = editor.send('POST', `/files/${file.id}/comments`, { body: 'a\0b' });
    await assertRefused(comment, 400, 'invalid_request');
    const tags = editor.send('PATCH', `/files/${file.id}`, { tags: ['a\0b'] });
    await assertRefused(tags, 400, 'invalid_request');
  });

  await harmless('an oversize file', async () => {
    const headers = creationHeaders({ folderId: projects.id, name: 'a' }, 500 * bytesPerMb + 1);
    const reply = await editor.send('POST', '/files', 'x', headers);
    await assertRefused(reply, 413, 'file_too_large');
    assert.equal(reply.json().message, 'File exceeds the size limit.');
  });

  await harmless('malformed or oversize JSON', async () => {
    await assertRefused(editor.send('POST', '/folders', '{"name":', json), 400, 'malformed_json');
    await assertRefused(editor.send('POST', '/folders', '', json), 400, 'invalid_request');
    await assertRefused(editor.send('POST', '/folders', '[]', json), 400, 'invalid_request');
    const huge = { parentId: projects.id, name: 'x'.repeat(bytesPerMb) };
    await assertRefused(editor.send('POST', '/folders', huge), 413, 'request_too_large');
  });

  await harmless('a field out of range or misspelt, which the message names', async () => {
    for (const patch of [{ offlineMaxDays: 31 }, { allowCopy: 'yes' }, { alowCopy: true }]) {
      const reply = await admin.send('PATCH', '/policy', patch);
      await assertRefused(reply, 400, 'invalid_request');
      assert.match(reply.json().message, new RegExp(Object.keys(patch)[0]));
    }
    for (const query of ['limit=10001', 'sort=colour', 'cursor=nonsense']) {
      await assertRefused(
        editor.send('GET', `/folders/${projects.id}?${query}`),
        400,
        'invalid_request',
      );
    }
    await assertRefused(editor.send('GET', '/search?q=a'), 400, 'invalid_request');
  });

  await harmless('an address that names nothing', async () => {
    for (const url of ['/files/nonsense', '/folders/1', '/no/such/route']) {
      await assertRefused(editor.send('GET', url), 404, 'not_found');
    }
    const undecodable = await editor.send('GET', '/files/%E0%A4%A');
    await assertRefused(undecodable, 400, 'invalid_request');
    assert.equal(undecodable.headers['cache-control'], 'no-store');
  });

  await harmless('an upload that does not say what it is', async () => {
    await assertRefused(editor.send('POST', '/files', { name: 'a' }), 400, 'invalid_request');
    await assertRefused(editor.sendFile({ name: 'a' }, 'x'), 400, 'invalid_request');
  });

  await harmless('an upload with more bytes than it declares', async () => {
    const headers = creationHeaders({ folderId: projects.id, name: 'a' }, 2);
    await assertRefused(editor.send('POST', '/files', 'four', headers), 413, 'request_too_large');
  });
});
