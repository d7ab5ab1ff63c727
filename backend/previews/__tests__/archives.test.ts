import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { bytesPerMb } from '../../../contract/protocol';
import { sampleDocx, samplePicture, sampleZip } from '../../demo/samples';
import { eventually } from '../../testing/eventually';
import { fetchPart, previewBackend } from './harness';

const server = previewBackend();
const { upload, part, refusal, pages } = server;

const entry = (bytes: Uint8Array) => `entries/${createHash('sha256').update(bytes).digest('hex')}/`;
const statusOf = async (id: string, name: string) =>
  (await fetchPart(server.member, id, name)).statusCode;

test('entries are previewed by content, down to the third zip', async () => {
  const [first, third, fourth] = ['First', 'Third', 'Fourth'].map((title) => sampleDocx(title));
  const scan = await samplePicture(40, 30).tiff().toBuffer();
  const innermost = sampleZip({
    'third.docx': third,
    'deeper.zip': sampleZip({ 'fourth.docx': fourth }),
  });
  const id = await upload(
    'pack.zip',
    sampleZip({
      'forms/no extension': first,
      'scan.jpg': scan,
      'cut.docx': first.subarray(0, 700),
      'inner.zip': sampleZip({ 'innermost.zip': innermost }),
    }),
  );
  assert.deepEqual(await pages(id, entry(first)), ['First']);
  assert.deepEqual(await pages(id, entry(third)), ['Third']);
  assert.equal((await part(id, `${entry(scan)}rendition`)).type, 'image/jpeg');
  assert.equal(await refusal(id, `${entry(first.subarray(0, 700))}preview.pdf`), 'file_damaged');
  assert.equal(await statusOf(id, `${entry(fourth)}preview.pdf`), 404);

  const other = await upload('other.zip', sampleZip({ 'a.txt': 'a' }));
  assert.equal(await statusOf(other, `${entry(first)}preview.pdf`), 404);
});

test('an entry that inflates far beyond its zip is left alone, and the rest still opens', async () => {
  const swollen = Buffer.alloc(80 * bytesPerMb);
  swollen.write('%PDF-1.7');
  const letter = sampleDocx('Letter');
  const id = await upload(
    'swollen.zip',
    sampleZip({ 'swollen.pdf': swollen, 'letter.docx': letter }),
  );
  assert.equal(await statusOf(id, `${entry(swollen)}text`), 404);
  assert.deepEqual(await pages(id, entry(letter)), ['Letter']);
});

test('a damaged zip gives its cause', async () => {
  const letter = sampleDocx('Letter');
  const id = await upload(
    'cut.zip',
    sampleZip({ 'a.txt': 'a', 'letter.docx': letter }).subarray(0, 200),
  );
  assert.equal(await refusal(id, `${entry(letter)}preview.pdf`), 'file_damaged');
});

test('derive answers with the part of the bytes sent, and keeps nothing', async () => {
  const { member, editor, admin, backend } = server;
  const id = await upload('locked.zip', sampleZip({ 'b.txt': 'b' }));
  const derive = (client: typeof member, body: object) =>
    client.send('POST', `/files/${id}/derive?name=a.docx&part=text`, body, {
      'content-type': 'application/octet-stream',
    });
  const kept = () =>
    readdirSync(join(backend.context.dataDir, 'previews'), { recursive: true })
      .filter((path) => !path.includes('satchel-'))
      .join();
  const before = kept();
  const letter = Buffer.from(sampleDocx('Unlocked'));

  assert.deepEqual((await derive(member, letter)).json(), { pages: ['Unlocked'] });
  assert.equal((await derive(member, letter.subarray(0, 700))).json().code, 'file_damaged');
  assert.equal((await derive(editor, letter)).statusCode, 404);
  await admin.call('PATCH', '/policy', { maxUploadMb: 1 });
  const tooLarge = Buffer.alloc(bytesPerMb + 1);
  assert.equal((await derive(member, tooLarge)).json().code, 'file_too_large');
  assert.equal((await derive(member, Readable.from([tooLarge]))).json().code, 'file_too_large');
  await eventually(() => kept() === before);
});
