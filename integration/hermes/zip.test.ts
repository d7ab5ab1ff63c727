import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { sampleDocx, sampleMp4, samplePicture, sampleZip } from '../../backend/demo/samples';
import { handmadeZip } from '../../testing/handmade-zip';
import { hermesAvailable, runOnHermes } from '../../testing/hermes';

const options = { timeout: 300_000, skip: !hermesAvailable && 'No Hermes VM for this machine.' };

test('on Hermes, a zip is listed and its entries are typed by their content', options, async () => {
  const zip = handmadeZip([
    { name: 'film', content: await sampleMp4(1) },
    { name: 'inner', content: sampleZip({ a: 'a' }) },
    { name: 'letter', content: await sampleDocx('Letter', []) },
    { name: 'photo', content: await samplePicture(64, 48).jpeg().toBuffer() },
    { name: 'scan.txt', content: await samplePicture(32, 24).png().toBuffer() },
    { name: iconv.encode('表.csv', 'shift_jis'), content: 'a,b\n'.repeat(200_000) },
  ]);
  assert.deepEqual(
    await runOnHermes(path.join(__dirname, 'zip.ts'), { bytes: new Uint8Array(zip) }),
    [
      ['film', 'video/mp4', null],
      ['inner', 'application/zip', null],
      ['letter', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document', null],
      ['photo', 'image/jpeg', 64],
      ['scan.txt', 'image/png', 32],
      ['表.csv', 'text/csv', null],
    ],
  );
});
