import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { test } from 'node:test';
import type { PlatformName } from '../../../contract/devices';
import { pictureBytes } from '../../../contract/parts';
import { limits } from '../../../contract/protocol';
import type { FilePlan, Plans } from '../../../contract/sync';
import { sampleDocx, samplePdf, samplePicture, sampleWav, sampleZip } from '../../demo/samples';
import { previewBackend } from '../../previews/__tests__/harness';
import { sampleHeic } from '../../previews/__tests__/made-files';
import { signIn, type Client } from '../../testing';
import { eventually } from '../../testing/eventually';

const server = previewBackend();
const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const device = (platform: PlatformName) => signIn(server.backend.app, server.member, { platform });

const planOf = (client: Client, fileIds: string[]) =>
  eventually(async () => {
    const { files } = await client.call<Plans>('POST', '/offline/plan', { fileIds });
    return files.every(({ pending }) => !pending) && files;
  }) as Promise<FilePlan[]>;

const itemsOf = (plans: FilePlan[]) =>
  plans.flatMap(({ fileId, versionId, parts }) =>
    parts.map(({ part }) => ({ fileId, versionId, part })),
  );
const bundle = (client: Client, items: object[]) =>
  client.send('POST', '/offline/bundle', { items });

test('a plan holds what viewing needs on the platform, and a bundle holds those bytes', async () => {
  const letter = sampleDocx('Letter');
  const inZip = `entries/${sha256(letter)}/`;
  const ids = [
    await server.upload('empty.txt', ''),
    await server.upload('letter.docx', letter),
    await server.upload('photo.heic', sampleHeic()),
    await server.upload('chime.wav', sampleWav(1)),
    await server.upload(
      'pack.zip',
      sampleZip({ 'a.txt': 'a', 'inner.zip': sampleZip({ 'letter.docx': letter }) }),
    ),
  ];
  const expected = {
    web: ['', 'thumbnail preview.pdf', 'thumbnail rendition', 'traits', `${inZip}preview.pdf`],
    ios: [
      '',
      'thumbnail preview.pdf text',
      'thumbnail',
      'traits',
      `${inZip}preview.pdf ${inZip}text`,
    ],
  };
  for (const platform of ['web', 'ios'] as const) {
    const client = await device(platform);
    const plans = await planOf(client, ids);
    assert.deepEqual(
      plans.map(({ parts }) => parts.map(({ part }) => part).join(' ')),
      expected[platform].map((derived) => `content ${derived}`.trim()),
    );
    assert.deepEqual(
      plans.flatMap(({ refusals }) => refusals),
      [],
    );

    let rest = (await bundle(client, itemsOf(plans))).rawPayload;
    for (const { sizeBytes, checksum } of plans.flatMap(({ parts }) => parts)) {
      assert.equal(sha256(rest.subarray(0, sizeBytes)), checksum);
      rest = rest.subarray(sizeBytes);
    }
    assert.equal(rest.length, 0);
  }
});

test('a plan holds the rendition of a heavy picture, in a zip too', async () => {
  const photo = await samplePicture(300, 200).jpeg().toBuffer();
  const heavy = Buffer.concat([photo, Buffer.alloc(pictureBytes.comfortable, randomBytes(50_000))]);
  const ids = [
    await server.upload('heavy.jpg', heavy),
    await server.upload('photos.zip', sampleZip({ 'heavy.jpg': heavy, 'light.jpg': photo })),
  ];
  const plans = await planOf(await device('ios'), ids);
  assert.deepEqual(
    plans.map(({ parts }) => parts.map(({ part }) => part).join(' ')),
    ['content thumbnail rendition', `content entries/${sha256(heavy)}/rendition`],
  );
});

test('a plan names the cause for each part that cannot be made', async () => {
  const locked = await samplePdf('Locked', [{ heading: 'One', paragraphs: [] }], { password: 'a' });
  const cut = sampleDocx('Cut').subarray(0, 700);
  const ids = [
    await server.upload('locked.pdf', locked),
    await server.upload('empty.wma', ''),
    await server.upload('cut.zip', sampleZip({ 'cut.docx': cut })),
  ];
  const plans = await planOf(await device('android'), ids);
  assert.deepEqual(
    plans.map(({ refusals }) => refusals.map(({ part, code }) => `${part} ${code}`)),
    [
      ['thumbnail file_password_protected', 'text file_password_protected'],
      ['traits file_empty', 'rendition file_empty'],
      ['preview.pdf', 'text'].map((part) => `entries/${sha256(cut)}/${part} file_damaged`),
    ],
  );
});

test('a bundle is refused whole for a bad item or past its limit', async () => {
  const { member } = server;
  const half = await server.upload('half.bin', Buffer.alloc(limits.bundleBytes / 2));
  const [large, small] = itemsOf(
    await planOf(member, [half, await server.upload('small.txt', 'a')]),
  );
  const answer = async (...items: object[]) => (await bundle(member, items)).json().code;
  assert.equal((await bundle(member, [large, large])).rawPayload.length, limits.bundleBytes);
  assert.equal(await answer(large, large, small), 'request_too_large');
  assert.equal(await answer(small, { ...small, versionId: large.versionId }), 'not_found');
  assert.equal(await answer(small, { ...small, part: 'thumbnail' }), 'preview_unsupported');
  for (const part of ['entries', '../content', 'entries/a/b/text']) {
    assert.equal(await answer({ ...small, part }), 'invalid_request');
  }
});

test('only what may be kept offline is planned or bundled', async () => {
  const { member, editor, admin } = server;
  const id = await server.upload('shared.txt', 'words');
  const items = itemsOf(await planOf(member, [id]));
  const offered = async (client: Client) => [
    (await planOf(client, [id])).length,
    (await bundle(client, items)).statusCode,
  ];
  const share = (allowDownload: boolean) =>
    member.call('POST', `/files/${id}/shares`, {
      recipientId: editor.id,
      permission: 'view',
      allowDownload,
      expiresAt: null,
    });

  assert.deepEqual(await offered(editor), [0, 404]);
  await share(false);
  assert.deepEqual(await offered(editor), [0, 403]);
  await share(true);
  assert.deepEqual(await offered(editor), [1, 200]);
  await admin.call('PATCH', '/policy', { allowOffline: false });
  assert.deepEqual(await offered(member), [0, 403]);
});
