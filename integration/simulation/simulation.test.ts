import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../support/world';
import { runSchedule } from './schedule';

const schedules = Number(process.env.SCHEDULES ?? 200);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const schedulesPerBackend = 100;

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
