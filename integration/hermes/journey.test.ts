import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { submitSignIn } from '../../backend/testing';
import { createMemoryDisk } from '../../testing/device/memory-disk';
import { nodeCrypto } from '../../testing/device/node-crypto';
import { hermesAvailable, runOnHermes } from '../../testing/hermes';
import { addTeam, mib, startWorld } from '../support/world';

async function send(url, request) {
  const reply = await fetch(url, request);
  const reader = reply.body?.getReader();
  return {
    status: reply.status,
    ok: reply.ok,
    headers: [...reply.headers],
    read: () => reader?.read() ?? { done: true },
    cancel: () => reader?.cancel().catch(() => {}),
  };
}

const options = { timeout: 300_000, skip: !hermesAvailable && 'No Hermes VM for this machine.' };

test(
  'on Hermes, the container signs in, keeps a folder, uploads, and reads and searches offline',
  options,
  async (t) => {
    const world = await startWorld();
    t.after(() => world.backend.close());
    const { admin, member, folder } = await addTeam(world);
    const names = [
      'Plan 2.txt',
      'plan 10.txt',
      'Résumé 100%.txt',
      'Straße.txt',
      'ΟΔΟΣ.txt',
      '見積書.txt',
    ];
    const endings = names.map((_name, index) => `The end of file ${index} ü`);
    const fileIds = [];
    for (const [index, name] of names.entries()) {
      const content = 'x'.repeat(index ? 10 : mib) + endings[index];
      fileIds.push((await admin.upload(folder.id, name, content)).id);
    }

    const signIn = async (url) =>
      (await submitSignIn(world.backend.app, url, member)).headers.location;
    const seen = await runOnHermes(path.join(__dirname, 'journey.ts'), {
      native: { ...createMemoryDisk().mount(), crypto: nodeCrypto, send, signIn },
      origin: world.backend.origin,
      organisation: member.org,
      folderId: folder.id,
      fileIds,
      queries: ['PLAN', 'resume 0%', 'strasse', 'οδος', '見積', 'absent'],
    });

    assert.deepEqual(seen, {
      engine: 'object',
      refusal: 'passcode_wrong',
      names,
      endings,
      hits: [names.slice(0, 2), ...names.slice(2).map((name) => [name]), []],
    });
    const { files } = await member.get(`/folders/${(await member.get('/me')).homeFolderId}`);
    assert.deepEqual(
      files.map(({ name, sizeBytes }) => [name, sizeBytes]),
      [['Grüße 🙂.txt', 12]],
    );
  },
);
