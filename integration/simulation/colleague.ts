// What others do on the backend. A refusal, such as a move into itself, is part of the game.
import { day, mib, noise } from '../support/world';

const orRefused = (request) =>
  request.catch((error) => (/gave 4\d\d/.test(error.message) ? null : Promise.reject(error)));
const someBytes = (chance) =>
  noise(chance.oneIn(25) ? mib + chance.below(mib) : chance.pick([0, 17, 300, 5000]));

export async function addFile({ admin, chance, folders, files, contents }) {
  const bytes = someBytes(chance);
  const file = await orRefused(admin.upload(chance.pick(folders).id, `doc ${files.length}`, bytes));
  if (!file) return;
  files.push(file);
  contents.set(file.currentVersionId, bytes);
}

export async function addFolder({ makeFolder, chance, folders }) {
  const folder = await orRefused(makeFolder(chance.pick(folders), `folder ${folders.length}`));
  if (folder) folders.push(folder);
}

const anyItem = ({ chance, files, folders }) =>
  chance.oneIn(3) ? `/folders/${chance.pick(folders).id}` : `/files/${chance.pick(files).id}`;

/** `takesAway` marks what may rightly cost the device a copy. */
export const colleagueSteps = {
  addFile: { weight: 5, run: addFile },
  addFolder: { weight: 2, run: addFolder },
  newVersion: {
    weight: 4,
    async run({ admin, chance, files, contents }) {
      const bytes = someBytes(chance);
      const current = await orRefused(admin.get(`/files/${chance.pick(files).id}`));
      if (!current) return;
      contents.set((await admin.uploadVersion(current, bytes)).currentVersionId, bytes);
    },
  },
  rename: {
    weight: 2,
    run: (run) =>
      orRefused(
        run.admin.call('PATCH', anyItem(run), { name: `doc renamed ${run.chance.below(5)}` }),
      ),
  },
  move: {
    weight: 4,
    takesAway: true,
    run(run) {
      const { id } = run.chance.pick(run.folders);
      const item = anyItem(run);
      return orRefused(
        run.admin.call(
          'PATCH',
          item,
          item.startsWith('/files') ? { folderId: id } : { parentId: id },
        ),
      );
    },
  },
  remove: {
    weight: 2,
    takesAway: true,
    run: (run) =>
      orRefused(run.admin.call('DELETE', run.removed[run.removed.push(anyItem(run)) - 1])),
  },
  restore: {
    weight: 2,
    run: ({ admin, removed }) =>
      removed.length > 0 && orRefused(admin.call('POST', `${removed.pop()}/restore`)),
  },
  grant: {
    weight: 2,
    run: ({ setGrant, chance, folders }) =>
      orRefused(setGrant(chance.pick(folders), chance.pick(['view', 'edit']))),
  },
  revoke: {
    weight: 1,
    takesAway: true,
    run: ({ setGrant, chance, folders }) =>
      orRefused(setGrant(chance.pick(folders.slice(0, 4)), null)),
  },
  share: {
    weight: 2,
    async run({ share, shares, chance, files, time }) {
      const expiresAt = chance.oneIn(2)
        ? new Date(time.now() + (1.5 + chance.below(3)) * day).toISOString()
        : null;
      const made = await orRefused(
        share(chance.pick(files), { expiresAt, allowDownload: !chance.oneIn(3) }),
      );
      if (made) shares.push(made);
    },
  },
  unshare: {
    weight: 1,
    takesAway: true,
    run: ({ admin, shares }) =>
      shares.length > 0 && orRefused(admin.call('DELETE', `/shares/${shares.pop().id}`)),
  },
};
