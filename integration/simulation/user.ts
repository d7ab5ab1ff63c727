// What the user does on the device, and what befalls it.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { cutAfter, faults } from '../support/faults';
import { byName, chosenFile, day, fileItem, folderItem, mib, noise } from '../support/world';
import {
  assertAgreement,
  assertRevokedUnreadable,
  attempt,
  checkedRead,
  ensureOpen,
  settle,
} from './checks';

const anyItem = ({ chance, files, folders }) =>
  chance.oneIn(2) ? folderItem(chance.pick(folders)) : fileItem(chance.pick(files));

/** A deed that the app confirmed must last. One that it did not confirm may have gone either way. */
async function remembered(run, promises, key, value, deed) {
  promises.delete(key);
  if (await attempt(run, deed)) promises.set(key, value);
}

export const userSteps = {
  keep: {
    weight: 5,
    run(run) {
      const item = anyItem(run);
      return remembered(run, run.kept, item.id, true, () =>
        run.device.workspace.offline.keep(item),
      );
    },
  },
  release: {
    weight: 1,
    takesAway: true,
    run(run) {
      const item = anyItem(run);
      return remembered(run, run.kept, item.id, false, () =>
        run.device.workspace.offline.release(item),
      );
    },
  },
  favourite: {
    weight: 1,
    run(run) {
      const favourite = !run.chance.oneIn(3);
      return remembered(run, run.favoured, run.ownFile.id, favourite, () =>
        run.device.workspace.setFavourite(fileItem(run.ownFile), favourite),
      );
    },
  },
  upload: {
    weight: 2,
    run(run) {
      const bytes = noise(run.chance.oneIn(6) ? mib / 2 : 200);
      const name = `upload ${run.log.length}`;
      return remembered(run, run.uploaded, name, bytes, () =>
        run.device.workspace.uploads.add(run.member.homeFolderId, chosenFile(name, bytes)),
      );
    },
  },
  browse: {
    weight: 3,
    run: (run) =>
      attempt(run, () =>
        run.device.workspace.refreshFolder(run.chance.pick(run.folders).id, byName),
      ),
  },
  open: { weight: 5, run: (run) => checkedRead(run, run.chance.pick(run.files).id) },
  clearCache: { weight: 1, run: (run) => attempt(run, () => run.device.workspace.clearCache()) },
  sync: {
    weight: 3,
    async run(run) {
      if (await attempt(run, () => run.device.workspace.sync())) await assertRevokedUnreadable(run);
    },
  },
  settle: { weight: 1, run: (run) => settle(run).then(() => assertAgreement(run)) },
  letItWork: { weight: 4, run: ({ chance }) => sleep(chance.below(15)) },
};

export const mishaps = {
  signal: {
    weight: 3,
    run: ({ device }) => device.setConnection(device.connection === 'none' ? 'unmetered' : 'none'),
  },
  badNetwork: {
    weight: 3,
    run(run) {
      const { chance, device } = run;
      const fault = chance.pick([...Object.keys(faults), 'cut', 'cut']);
      const [spared, odds, bytes] = [
        chance.below(4),
        1 + chance.below(3),
        chance.pick([1, 200, 1.1 * mib]),
      ];
      let seen = 0;
      device.intercept = (path, _request, pass) => {
        if (++seen <= spared || seen > spared + 8 || seen % odds !== 0) return pass();
        if (path.endsWith('/events')) return faults.refused();
        // TLS rules out altered bytes on the way; only a copy's checksum is meant to catch them.
        if (fault === 'corrupted')
          return path.endsWith('/bundle') ? faults.corrupted(pass) : pass();
        return fault === 'cut' ? cutAfter(bytes, pass) : faults[fault](pass);
      };
    },
  },
  killAtAWrite: {
    weight: 4,
    run({ chance, device }) {
      let writesLeft = 1 + chance.below(12);
      device.onWrite = () => --writesLeft === 0 && device.kill();
    },
  },
  kill: { weight: 1, run: ({ device }) => device.kill() },
  lock: { weight: 1, run: ({ device }) => device.container.lock() },
  clockJump: {
    weight: 1,
    takesAway: true,
    run: ({ chance, device }) => void (device.clockSkew += chance.pick([-9, -1, 1, 9]) * day),
  },
  daysPass: {
    weight: 1,
    takesAway: true,
    run: ({ chance, time }) => void (time.ahead += chance.pick([0.1, 1, 2]) * day),
  },
  weekWithoutSignal: {
    weight: 1,
    takesAway: true,
    async run(run) {
      const { chance, device, time } = run;
      device.setConnection('none');
      device.onWrite = null;
      device.kill();
      time.ahead += 7 * day;
      // The app must see the week once. No app can see one that its clock never showed.
      const before = device.clockSkew;
      device.clockSkew = Math.max(...run.skews);
      await device.launch();
      device.clockSkew = before - (chance.oneIn(2) ? 7 * day : 0);
      await device.launch();
      await ensureOpen(run);
      for (const { id } of run.files) {
        const read = await checkedRead(run, id);
        assert.ok(!read?.bytes.length, 'A stale file opened.');
      }
    },
  },
};
