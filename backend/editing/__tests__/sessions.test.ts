import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, namesOf, shareWith, startCompany } from '../../__tests__/support';
import { samplePdf } from '../../demo/samples';
import { days } from '../../durations';
import { tidy } from '../../housekeeping';
import { contentOf, edit, historyOf, tryToEdit, versionsOf } from './support';

const saying = (text, more = {}) => ({ texts: { text }, ...more });

test('editing sessions', async (t) => {
  const { context, countBlobs, clock, admin, editor, member, projects, ...world } =
    await startCompany(t);
  const newFile = async (name, content = 'base') => {
    const folder = await world.folder(projects, name);
    const names = async () => namesOf((await admin.get(`/folders/${folder.id}`)).files);
    return { ...(await editor.upload(folder.id, name, content)), names };
  };

  await t.test('of ten simultaneous saves on one base, exactly one wins', async () => {
    const file = await newFile('race.txt');
    const sessions = [];
    while (sessions.length < 10) sessions.push(await edit(editor, file));
    const blobs = await countBlobs();
    const replies = await Promise.all(sessions.map(({ send }, n) => send(saying(`save ${n}`))));
    const statuses = replies.map(({ statusCode }) => statusCode);
    assert.deepEqual(statuses.toSorted(), [200, ...Array(9).fill(409)]);
    assert.deepEqual(await historyOf(editor, file.id), [`save ${statuses.indexOf(200)}`, 'base']);
    assert.equal(await countBlobs(), blobs + 1);
  });

  await t.test(
    'a repeated, a second and a late save make no duplicate and no conflict',
    async () => {
      const file = await newFile('quick.txt');
      const { save, url } = await edit(editor, file);
      const twice = await Promise.all([save(saying('one')), save(saying('one'))]);
      assert.deepEqual(twice, Array(2).fill({ fileId: file.id, name: 'quick.txt', version: 2 }));
      assert.equal((await save(saying('one'))).version, 2);
      assert.equal((await save(saying('two'))).version, 3);
      assert.equal((await save(saying('late', { sequence: 1 }))).version, 3);
      assert.deepEqual(await historyOf(editor, file.id), ['two', 'one', 'base']);

      await Promise.all([save(saying('three')), save(saying('four'))]);
      assert.equal(String(await contentOf(editor, file.id)), 'four');
      const resumed = await editor.call('PUT', url, {});
      assert.deepEqual(
        [resumed.baseVersion, resumed.document.text, resumed.sequence],
        [1, 'base', 7],
      );
    },
  );

  await t.test('keeping both makes one copy, and overwriting keeps the other version', async () => {
    const file = await newFile('plan.txt');
    const [first, second, third] = [
      await edit(admin, file),
      await edit(editor, file),
      await edit(editor, file),
    ];
    await first.save(saying('first'));
    await assertRefused(second.send(saying('second')), 409, 'version_conflict');
    const copy = await second.save(saying('second', { onConflict: 'keepBoth' }));
    assert.deepEqual(await second.save(saying('second', { onConflict: 'keepBoth' })), copy);
    await second.save(saying('second, and more'));
    await third.save(saying('third', { onConflict: 'overwrite' }));

    assert.deepEqual((await file.names()).sort(), ['plan (conflict).txt', 'plan.txt']);
    assert.deepEqual(await historyOf(member, copy.fileId), ['second, and more', 'second']);
    assert.deepEqual(await historyOf(member, file.id), ['third', 'first', 'base']);
  });

  await t.test('an uploaded replacement has the same two choices', async () => {
    const file = await newFile('form.txt');
    await admin.uploadVersion(file, 'first');
    const replace = (client, text, choice = {}) =>
      client.sendFile({ fileId: file.id, baseVersion: 1, ...choice }, text);
    await assertRefused(replace(editor, 'x'), 409, 'version_conflict');
    await assertRefused(replace(member, 'x', { onConflict: 'overwrite' }), 403, 'forbidden');
    const kept = await replace(editor, 'second', { onConflict: 'keepBoth' });
    await replace(editor, 'third', { onConflict: 'overwrite' });

    assert.deepEqual((await file.names()).sort(), ['form (conflict).txt', 'form.txt']);
    assert.deepEqual(await historyOf(editor, kept.headers['satchel-file-id']), ['second']);
    assert.deepEqual(await historyOf(editor, file.id), ['third', 'first', 'base']);
  });

  await t.test('a session needs the right to edit at every step, and is private', async () => {
    const file = await newFile('rights.txt');
    await assertRefused(tryToEdit(member, file), 403, 'forbidden');
    await world.allow({ ...projects, id: file.folderId }, member, 'edit');
    const { url, send } = await edit(member, file);
    const body = saying('x', { sequence: 1 });
    await assertRefused(editor.send('POST', `${url}/save`, body), 404, 'not_found');
    await world.allow({ ...projects, id: file.folderId }, member, null);
    await assertRefused(send(saying('x', { onConflict: 'overwrite' })), 403, 'forbidden');
    assert.deepEqual(await historyOf(editor, file.id), ['base']);
  });

  await t.test("a share's editor keeps both as versions, and adds no file", async () => {
    const file = await newFile('lent.txt');
    const guest = await world.addUser(world.organisation, 'borrower');
    await shareWith(editor, file, guest, { permission: 'edit' });
    const session = await edit(guest, file);
    await editor.uploadVersion(file, 'first');
    const kept = await session.save(saying('second', { onConflict: 'keepBoth' }));
    assert.deepEqual(kept, { fileId: file.id, name: 'lent.txt', version: 3 });
    assert.deepEqual(await session.save(saying('second')), kept);
    const replace = (base) => guest.sendFile({ fileId: file.id, ...base }, 'third');
    await assertRefused(replace({ baseVersion: 9 }), 409, 'version_conflict');
    await replace({ baseVersion: 1, onConflict: 'keepBoth' });
    const history = ['first', 'third', 'first', 'second', 'first', 'base'];
    assert.deepEqual(await historyOf(guest, file.id), history);
    assert.deepEqual(await file.names(), ['lent.txt']);
  });

  for (const ending of ['revocation', 'expiry']) {
    await t.test(`${ending} closes versions and sessions at once`, async () => {
      const pdf = await samplePdf('A', [{ heading: 'B', paragraphs: [] }]);
      const file = await newFile(`${ending}.pdf`, pdf);
      const guest = await world.addUser(world.organisation, ending);
      const expiresAt = new Date(clock.now + 60_000).toISOString();
      const share = await shareWith(editor, file, guest, { permission: 'edit', expiresAt });
      const { url } = await edit(guest, file);
      const version = `/files/${file.id}/versions/${file.currentVersionId}`;
      const requests = [
        ['GET', `/files/${file.id}/versions`],
        ['GET', version],
        ['GET', `/files/${file.id}/content?version=${file.currentVersionId}`],
        ['POST', `${version}/restore`],
        ['PUT', url, {}],
        ['GET', `${url}/pages/1`],
        ['POST', `${url}/save`, { sequence: 1 }],
      ];
      for (const request of requests) assert.equal((await guest.send(...request)).statusCode, 200);
      if (ending === 'expiry') clock.now += 60_000;
      else await editor.call('DELETE', `/shares/${share.id}`);
      for (const request of requests) await assertRefused(guest.send(...request), 404, 'not_found');
    });
  }

  await t.test('a restored version is a new one, once, and is purged with its file', async () => {
    const blobs = await countBlobs();
    const file = await newFile('old.txt');
    await admin.uploadVersion(file, 'newer');
    const restore = `/files/${file.id}/versions/${file.currentVersionId}/restore`;
    await assertRefused(member.send('POST', restore), 403, 'forbidden');
    assert.equal((await editor.call('POST', restore)).version, 3);
    assert.equal((await editor.call('POST', restore)).version, 3);
    assert.deepEqual(await historyOf(member, file.id), ['base', 'newer', 'base']);
    const authors = (await versionsOf(member, file.id)).map(({ authorName }) => authorName);
    assert.deepEqual(authors, ['editor', 'admin', 'editor']);
    const other = await newFile('other.txt');
    await assertRefused(editor.send('POST', restore.replace(file.id, other.id)), 404, 'not_found');

    await editor.call('DELETE', `/files/${file.id}`);
    clock.now += days(31);
    await tidy(context);
    assert.equal(await countBlobs(), blobs + 1);
  });

  await t.test('a draft that outlives its session starts again from its own base', async () => {
    const file = await newFile('slow.txt');
    const { url, versionId, send } = await edit(editor, file);
    await admin.uploadVersion(file, 'newer');
    clock.now += days(91);
    await tidy(context);
    await assertRefused(send(saying('mine')), 404, 'not_found');
    assert.equal((await editor.call('PUT', url, { versionId })).document.text, 'base');
    await assertRefused(send(saying('mine')), 409, 'version_conflict');
  });

  await t.test('a long history comes in pages', async () => {
    let file = await newFile('long.txt');
    while (file.version < 101) file = await editor.uploadVersion(file, `${file.version}`);
    const first = await member.get(`/files/${file.id}/versions`);
    const last = await member.get(`/files/${file.id}/versions?cursor=${first.next}`);
    assert.deepEqual([first.versions[0].number, first.versions.length], [101, 100]);
    assert.deepEqual([last.versions.map(({ number }) => number), last.next], [[1], null]);
  });
});
