// SATCHEL_KILLS=200 kills each kind of server that often, and SATCHEL_SEED picks other moments.
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { sampleDocx } from '../../backend/demo/samples';
import { fetchPart, processesWith } from '../../backend/previews/__tests__/harness';
import { canCutNetwork } from '../../backend/programs/confine';
import { eventually } from '../../backend/testing/eventually';
import { startSharedStorage } from '../../scripts/partners/shared-storage';
import { chanceFrom } from '../simulation/chance';
import { mib } from '../support/world';
import { install } from './installation';
import { createWorkload } from './workload';

const kills = Number(process.env.SATCHEL_KILLS ?? 3);
const outages = Math.ceil(kills / 20);
const seed = process.env.SATCHEL_SEED ?? '1';
const chance = chanceFrom(seed);

let partners;
before(async () => (partners = await startSharedStorage()));
after(() => partners.dispose());

async function startServer(t, storage, wrapperFor = () => []) {
  const installation = await install(t, storage);
  const node = await installation.addNode();
  const { admin } = await installation.addOrganisation(node);
  await node.start(wrapperFor(node));
  return { node, admin };
}

/** Strikes `times` times in mid-work, and after each recovery checks what the server holds. */
async function underFaults(t, { admin }, times, { strike, mend }) {
  const workload = await createWorkload(admin, admin.homeFolderId, seed);
  const isHealthy = async () => (await admin.send('GET', '/health')).statusCode === 200;
  for (let fault = 0; fault < times; fault++) {
    const target = workload.acknowledged() + 5 + chance.below(30);
    let ended = false;
    const running = workload.run().finally(() => (ended = true));
    async function strikeMidway() {
      while (!ended && workload.acknowledged() < target) await pause(1);
      await pause(chance.below(40));
      await strike();
    }
    await Promise.all([running, strikeMidway()]);
    await mend();
    await eventually(isHealthy);
    await workload.audit();
  }
  await workload.finish();
  t.diagnostic(`${times} faults, seed ${seed}: ${JSON.stringify(workload.counts)}`);
  return workload;
}

for (const kind of ['SQLite', 'PostgreSQL']) {
  test(`a server on ${kind} that is killed at random moments loses nothing`, async (t) => {
    const server = await startServer(t, kind === 'PostgreSQL' ? partners : undefined);
    await underFaults(t, server, kills, { strike: server.node.kill, mend: server.node.start });
  });
}

for (const [name, partner] of Object.entries({ PostgreSQL: 'postgres', 'the store': 'store' })) {
  test(`when ${name} stops in mid-work nothing is lost, and the server recovers unaided`, async (t) => {
    const { stop: strike, start: mend } = partners[partner];
    const { refusals } = await underFaults(t, await startServer(t, partners), outages, {
      strike,
      mend,
    });
    assert.ok([...refusals].every((code) => code === 'internal'));
  });
}

const skip = !canCutNetwork() && 'A small disk of its own needs the user namespaces of Linux.';

test(
  'a disk that fills is named, nothing is lost, and work goes on once there is room',
  { skip },
  async (t) => {
    // The data moves to a file system in memory that the server alone sees.
    const onSmallDisk = `cd "$0" && mount -t tmpfs -o size=${32 + 16 * outages}m tmpfs "$0" && cp -a . "$0" && exec "$@"`;
    const wrapperFor = ({ data }) => [
      'unshare',
      '--map-root-user',
      '--mount',
      'sh',
      '-c',
      onSmallDisk,
      data,
    ];
    const server = await startServer(t, undefined, wrapperFor);
    const ballast = `/proc/${server.node.pid()}/root${server.node.data}/ballast`;
    const endless = function* () {
      for (const block = Buffer.alloc(mib, 1); ;) yield block;
    };
    const { refusals } = await underFaults(t, server, outages, {
      strike: () => assert.rejects(writeFile(ballast, endless()), { code: 'ENOSPC' }),
      mend: () => rm(ballast),
    });
    assert.deepEqual([...refusals], ['server_storage_full']);
  },
);

test('a conversion whose LibreOffice is killed in mid-work still gives the whole preview', async (t) => {
  const { node, admin } = await startServer(t);
  const scratch = join(node.data, 'previews', 'scratch');
  // The document's copy lies in a LibreOffice's folder for as long as that works on it.
  const isBusy = (name) => existsSync(join(scratch, name, 'document.docx'));
  const busyOffice = () => existsSync(scratch) && readdirSync(scratch).find(isBusy);

  for (let [round, struck] = [0, 0]; struck < outages; round++) {
    const paragraphs = Array.from({ length: 1500 }, (_, line) => `Line ${line} of ${round}`);
    const docx = sampleDocx('Report', [{ heading: 'Lines', paragraphs }]);
    const { id } = await admin.upload(admin.homeFolderId, 'report.docx', docx);
    let ended = false;
    const preview = fetchPart(admin, id, 'preview.pdf').finally(() => (ended = true));
    const office = await eventually(() => ended || busyOffice());
    const pids = ended ? [] : processesWith('soffice.bin', join(scratch, office));
    await pause(chance.below(100));
    if (pids.length > 0 && isBusy(office)) {
      for (const pid of pids) process.kill(pid, 'SIGKILL');
      struck++;
    }
    const { statusCode, body } = await preview;
    assert.deepEqual([statusCode, body.trimEnd().endsWith('%%EOF')], [200, true]);
    const { pages } = (await fetchPart(admin, id, 'text')).json();
    assert.deepEqual(pages.join('\n').match(/Line \d+ of \d+/g), paragraphs);
  }
  t.diagnostic(`${outages} faults, seed ${seed}`);
});
