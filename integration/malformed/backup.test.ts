import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { writeArchive } from '../../backend/backup/archive';
import { entryNames } from '../../backend/backup/manifest';
import { checkBackup } from '../../backend/backup/restore';
import { survives } from './outcomes';

const folder = mkdtempSync(join(tmpdir(), 'satchel-malformed-'));
after(() => rmSync(folder, { recursive: true }));
const [original, file] = [join(folder, 'original'), join(folder, 'damaged')];

const manifest = { createdAt: '2030-01-01T00:00:00Z', migrations: ['a'], keyMark: 'mark' };
const entries = {
  [entryNames.manifest]: JSON.stringify(manifest),
  [entryNames.secretKey]: 'key',
  'blobs/a': 'words '.repeat(300),
};
const written = writeArchive(original, async (add) => {
  for (const [name, text] of Object.entries(entries))
    await add(name, text.length, [Buffer.from(text)]);
}).then(() => readFile(original));

survives('backup file', 300, ['read', 'refused'], async ({ damage }) => {
  await writeFile(file, damage(await written));
  const backup = await checkBackup(file).catch((error) => {
    assert.match(error.message, /is cut short, damaged or not a Satchel backup/);
  });
  if (!backup) return 'refused';
  // Only the padding was hit.
  assert.deepEqual(backup, { ...manifest, file, secretKey: 'key' });
});
