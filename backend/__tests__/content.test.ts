import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, startCompany } from './support';

test('content is served by range and ETag', async (t) => {
  const { editor, member, projects } = await startCompany(t);
  const bytes = randomBytes(3_000_000);
  const file = await editor.upload(projects.id, 'a.bin', bytes);
  const get = (headers, method = 'GET') =>
    member.send(method, `/files/${file.id}/content`, undefined, headers);
  const { etag } = (await get()).headers;

  const spans = {
    '0-0': [0, 1],
    '5-2500000': [5, 2_500_001],
    '2999990-': [2_999_990],
    '-7': [2_999_993],
    '-9999999': [0],
    '10-99999999': [10],
  };
  for (const [range, [start, end = bytes.length]] of Object.entries(spans)) {
    const { statusCode, headers, rawPayload } = await get({
      range: `bytes=${range}`,
      'if-range': etag,
    });
    assert.deepEqual(
      [statusCode, headers['content-range']],
      [206, `bytes ${start}-${end - 1}/3000000`],
    );
    assert.ok(rawPayload.equals(bytes.subarray(start, end)), range);
    assert.equal(headers['cache-control'], 'no-store');
  }
  await assertRefused(get({ range: 'bytes=3000000-' }), 416, 'range_not_satisfiable');
  assert.equal(
    (await get({ range: 'bytes=0-1', 'if-range': '"old"' })).rawPayload.length,
    bytes.length,
  );
  assert.equal((await get({ 'if-none-match': etag })).statusCode, 304);
  const head = await get({}, 'HEAD');
  assert.deepEqual([Number(head.headers['content-length']), head.body], [bytes.length, '']);
});

test("an earlier version is served, but not another file's", async (t) => {
  const { editor, member, projects } = await startCompany(t);
  const file = await editor.upload(projects.id, 'a.txt', 'one');
  assert.equal((await editor.uploadVersion(file, 'two')).version, 2);
  const get = (version) => member.send('GET', `/files/${file.id}/content?version=${version}`);
  assert.equal((await get(file.currentVersionId)).body, 'one');
  const personal = await editor.upload(editor.homeFolderId, 'diary.txt');
  await assertRefused(get(personal.currentVersionId), 404, 'not_found');
});

test('a stored page is never served as active content', async (t) => {
  const { editor, projects } = await startCompany(t);
  const page = await editor.upload(projects.id, 'page.html', '<html><script>1</script></html>');
  const { headers } = await editor.send('GET', `/files/${page.id}/content`);
  assert.equal(headers['content-disposition'], 'attachment');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['content-security-policy'], /default-src 'none'; sandbox/);
});
