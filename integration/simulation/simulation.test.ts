import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addTeam, fileItem, startWorld, until } from '../support/world';
import { runSchedule } from './schedule';

const schedules = Number(process.env.SCHEDULES ?? 200);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const schedulesPerBackend = 100;
const isFavourite = ({ path }) => path.endsWith('/favourite');

test(`${schedules} schedules end with device and server agreeing`, async (t) => {
  const tally = { kills: 0, copiesChecked: 0, revokedChecked: 0, uploadsChecked: 0 };
  for (let done = 0; done < schedules;) {
    const world = await startWorld();
    try {
      do await runSchedule(world, firstSeed + done, tally);
      while (++done < schedules && done % schedulesPerBackend !== 0);
    } finally {
      await world.backend.close();
    }
  }
  t.diagnostic(JSON.stringify(tally));
  if (schedules >= 20)
    assert.ok(
      Object.values(tally).every((count) => count > 0),
      'Some check never ran.',
    );
});

test('a favourite that a killed run sent does not overtake the next run', async (t) => {
  const world = await startWorld();
  const { device, member } = await addTeam(world);
  t.after(() => (device.kill(), world.backend.close()));
  const file = await member.upload(member.homeFolderId, 'own');
  await device.launch();
  await device.signIn();

  const network = fetch;
  const arrived = [];
  let release;
  t.mock.method(globalThis, 'fetch', async (url, request) => {
    if (!url.endsWith('/favourite')) return network(url, request);
    if (!release) await new Promise((resolve) => (release = resolve));
    arrived.push(request.method);
    return network(url, request);
  });
  await device.workspace.setFavourite(fileItem(file), true);
  await until('it is on its way', () => release);
  await device.restart();
  await device.workspace.setFavourite(fileItem(file), false);
  await until('the next run sends', () => device.requests.filter(isFavourite).length > 1);
  assert.deepEqual(arrived, []);
  release();
  await device.workspace.sync();
  assert.deepEqual((await member.get('/overview')).favourites, []);
});
