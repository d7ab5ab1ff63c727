import { addTeam, folderItem } from '../support/world';
import { chanceFrom } from './chance';
import { assertAgreement, ensureOpen, settle } from './checks';
import { addFile, addFolder, colleagueSteps } from './colleague';
import { mishaps, userSteps } from './user';

const steps = { ...colleagueSteps, ...userSteps, ...mishaps };
const stepsPerSchedule = 30;

/** One organisation and one device through random steps. Throws with the steps that led there. */
export async function runSchedule(world, seed, tally) {
  const team = await addTeam(world, { offlineMaxDays: 5, wipeAfterFailedUnlocks: 100 });
  const { device, member, company, folder } = team;
  const run = {
    ...team,
    tally,
    chance: chanceFrom(seed),
    log: [],
    folders: [folder, await team.makeFolder(company, 'Closed')],
    files: [],
    shares: [],
    removed: [],
    skews: [0],
    /** The bytes of every version. */
    contents: new Map(),
    ownFile: await member.upload(member.homeFolderId, 'own'),
    // What the app has confirmed.
    kept: new Map(),
    favoured: new Map(),
    uploaded: new Map(),
    /** Files with a copy that nothing since has given a reason to remove. */
    safe: new Set(),
  };

  try {
    for (const add of [addFolder, addFolder, addFile, addFile, addFile, addFile]) await add(run);
    await device.launch();
    await device.signIn();
    if (!run.chance.oneIn(4)) {
      await device.workspace.offline.keep(folderItem(folder));
      run.kept.set(folder.id, true);
      if (run.chance.oneIn(2)) await userSteps.settle.run(run);
    }
    while (run.log.length < stepsPerSchedule) {
      const name = run.chance.weighted(steps);
      run.log.push(name);
      if (!device.isAlive()) tally.kills++;
      await ensureOpen(run);
      if (steps[name].takesAway) run.safe.clear();
      await steps[name].run(run);
      run.skews.push(device.clockSkew);
    }
    run.log.push('end');
    await settle(run);
    await assertAgreement(run);
  } catch (cause) {
    throw new Error(`Schedule ${seed} failed after: ${run.log.join(' ')}`, { cause });
  } finally {
    device.kill();
  }
}
