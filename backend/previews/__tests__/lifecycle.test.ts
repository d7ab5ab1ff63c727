import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { SatchelError } from '../../../contract/errors';
import type { Plans } from '../../../contract/sync';
import { sampleDocx, samplePicture, sampleWav } from '../../demo/samples';
import { confine } from '../../programs/confine';
import { eventually } from '../../testing/eventually';
import { createFairQueue } from '../fair-queue';
import { tidy } from '../../housekeeping';
import { createMaker, type Original } from '../maker';
import { launchOffice } from '../office/instance';
import { previewSettings, previewWarnings } from '../settings';
import { fetchPart, previewBackend, processesWith } from './harness';
import { folder } from './made-files';

describe('a listening server', () => {
  const server = previewBackend({ SATCHEL_PREVIEWS: 'ahead' }, { listen: true });
  const { upload, pages } = server;
  const offices = () => processesWith('soffice.bin', server.backend.context.dataDir);
  const cached = () =>
    readdirSync(join(server.backend.context.dataDir, 'previews'), { recursive: true }).filter(
      (path) => /^v1.*\.json$/.test(String(path)),
    );

  test('makes parts on upload, and drops them with the content', async () => {
    await upload('ahead.docx', sampleDocx('Ahead'));
    await eventually(() => cached().length === 3);
    const { context } = server.backend;
    await context.db.updateTable('files').set({ deletedAt: 0 }).execute();
    await tidy(context);
    await eventually(() => cached().length === 0);
    await eventually(async () => (await server.backend.countBlobs()) === 0);
  });

  test('replaces a LibreOffice that has crashed', async () => {
    for (const pid of offices()) process.kill(pid, 'SIGKILL');
    assert.deepEqual(await pages(await upload('after.docx', sampleDocx('After'))), ['After']);
  });
});

describe('a hung conversion', () => {
  const server = previewBackend();

  test('answers 202, delays no other file, and is tried again when its process dies', async () => {
    const { member, upload, pages, backend } = server;
    await pages(await upload('first.docx', sampleDocx('First')));
    const [frozen] = processesWith('soffice.bin', backend.context.dataDir);
    process.kill(frozen, 'SIGSTOP');

    const hung = await upload('hung.docx', sampleDocx('Hung'));
    const held = await member.send('GET', `/files/${hung}/preview.pdf`);
    assert.deepEqual([held.statusCode, held.headers['retry-after']], [202, '1']);
    assert.deepEqual(await pages(await upload('next.docx', sampleDocx('Next'))), ['Next']);

    process.kill(frozen, 'SIGKILL');
    assert.deepEqual(await pages(hung), ['Hung']);
  });
});

describe('a conversion past its time', () => {
  const server = previewBackend({ SATCHEL_OFFICE_SECONDS: '0.001' });

  test('is refused, and ends the wait for an offline plan', async () => {
    const id = await server.upload('slow.docx', sampleDocx('Slow'));
    assert.equal(await server.refusal(id, 'preview.pdf'), 'preview_timed_out');
    const { files } = await server.member.call<Plans>('POST', '/offline/plan', { fileIds: [id] });
    assert.equal(files[0].pending, false);
    assert.deepEqual(
      files[0].refusals.map(({ code }) => code),
      Array(3).fill('preview_timed_out'),
    );
  });
});

describe('a converter that crashes', () => {
  const programs = mkdtempSync(join(folder, 'crashing-'));
  for (const name of ['ffmpeg', 'ffprobe'])
    writeFileSync(join(programs, name), '#!/bin/sh\nkill -KILL $$\n', { mode: 0o755 });
  const server = previewBackend({ SATCHEL_FFMPEG: join(programs, 'ffmpeg') });

  test('is not taken for a fault of the file, so that devices ask again', async () => {
    const code = await server.refusal(await server.upload('a.wav', sampleWav(1)), 'traits');
    assert.equal(code, 'preview_failed');
  });
});

describe('a server without LibreOffice and ffmpeg', () => {
  const absent = { SATCHEL_SOFFICE: join(folder, 'none'), SATCHEL_FFMPEG: join(folder, 'none') };
  const server = previewBackend(absent);

  test('says what it cannot preview, and previews the rest', async () => {
    const { member, upload, part, refusal } = server;
    assert.match(
      previewWarnings(previewSettings({ ...process.env, ...absent })).join(),
      /LibreOffice.*ffmpeg/,
    );
    const letter = await fetchPart(member, await upload('a.docx', sampleDocx('A')), 'preview.pdf');
    assert.deepEqual(letter.json(), {
      code: 'preview_tool_missing',
      message: 'LibreOffice is not installed on the server.',
    });
    assert.equal(
      await refusal(await upload('a.wav', sampleWav(1)), 'traits'),
      'preview_tool_missing',
    );
    const photo = await upload('a.png', await samplePicture(8, 8).png().toBuffer());
    assert.equal((await part(photo, 'thumbnail')).type, 'image/jpeg');
  });
});

test('a passing cause is tried again later and a lasting one is not', async () => {
  let now = 0;
  const causes = ['preview_timed_out', 'file_damaged', 'file_empty'] as const;
  let tries = 0;
  const recipe = {
    queue: createFairQueue(),
    make: () => Promise.reject(new SatchelError(causes[tries++])),
  };
  const recipes = { find: () => recipe, warm() {}, async close() {} };
  const maker = createMaker({ recipes, scratch: folder, now: () => now, report: assert.ifError });
  const file: Original = {
    mimeType: 'a/b',
    sizeBytes: 1,
    folder: join(folder, 'parts'),
    withPath: (task) => task(''),
  };
  const asked = [file, 'thumbnail', { userId: 'one', urgency: 'viewing' }] as const;

  assert.equal(maker.poll(...asked), null);
  assert.equal((await maker.make(...asked)).code, 'preview_timed_out');
  assert.equal((await maker.make(...asked)).code, 'preview_timed_out');
  now += 3_600_000;
  assert.equal(
    maker.poll(...asked).code,
    'preview_timed_out',
    'a plan does not go back to pending',
  );
  assert.equal((await maker.make(...asked)).code, 'file_damaged');
  now += 3_600_000;
  assert.equal((await maker.make(...asked)).code, 'file_damaged');
});

test("LibreOffice keeps its cache of shared extensions in its own folder, not the system's", async (t) => {
  const office = launchOffice(previewSettings().soffice, folder);
  t.after(office.stop);
  await office.ready;
  assert.deepEqual(readdirSync(join(office.folder, 'shared-extensions')), ['uno_packages']);
});

test('LibreOffice ends when its server is killed', async () => {
  const scratch = join(folder, 'killed');
  const script = `require(process.env.LAUNCH).launchOffice(process.env.OFFICE, process.env.SCRATCH).ready.then(() => console.log('ready'))`;
  const env = {
    LAUNCH: require.resolve('../office/instance'),
    OFFICE: previewSettings().soffice!,
    SCRATCH: scratch,
  };
  const server = spawn(process.execPath, ['--import', 'tsx', '-e', script], {
    env: { ...process.env, ...env },
  });
  await once(server.stdout, 'data');
  assert.equal(processesWith('soffice.bin', scratch).length, 1);
  server.kill('SIGKILL');
  await eventually(() => processesWith(scratch).length === 0);
});

test("a child gets none of the server's environment, and on Linux no more than its memory", async () => {
  process.env.SATCHEL_TEST_SECRET = 'secret';
  const script = `let memory = 'granted';
    try { new ArrayBuffer(3 * 2 ** 30); } catch { memory = 'refused'; }
    console.log(process.env.SATCHEL_TEST_SECRET, memory);`;
  const { child } = confine([process.execPath, '-e', script], { stdio: ['pipe', 'ignore'] });
  assert.equal(
    await text(child.stdout!),
    `undefined ${process.platform === 'linux' ? 'refused' : 'granted'}\n`,
  );
});
