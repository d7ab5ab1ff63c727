// Changes to many files and folders at once, with their outcome shown as one toast.
import pLimit from 'p-limit';
import { hasCode } from '../../contract/errors';
import type { Folder } from '../../contract/model';
import { errorText, i18n } from '../lib/translation';
import { haptics } from '../platform/haptics';
import { whileBusy } from '../ui/busy';
import { showToast, type Toast } from '../ui/toasts';
import { isFile, itemOf, type Entry } from './entries';
import { useWorkspace } from './workspace';

async function changeEach(
  entries: Entry[],
  change: (entry: Entry) => Promise<void>,
  describe: (done: Entry[]) => Toast,
): Promise<void> {
  const done: Entry[] = [];
  let failure: unknown;
  await whileBusy(
    pLimit(4).map(entries, async (entry) => {
      // The rest would each wait for the same silence.
      if (hasCode(failure, 'unreachable', 'container_closed')) return;
      await change(entry).then(
        () => done.push(entry),
        (error) => (failure = error),
      );
    }),
  );
  if (hasCode(failure, 'container_closed')) return;
  if (done.length === entries.length) {
    haptics.confirmed();
    return showToast(describe(done));
  }
  haptics.refused();
  const cause = errorText(failure);
  if (done.length === 0) return showToast({ text: cause, tone: 'failure' });
  const text = i18n.t('changes.someFailed', { count: entries.length - done.length, cause });
  showToast({ ...describe(done), text, tone: 'failure' });
}

const onlyName = ([first, ...rest]: Entry[]) => (rest.length === 0 ? first?.name : undefined);

export function useChanges() {
  const workspace = useWorkspace();

  const restore = (entries: Entry[]) =>
    changeEach(
      entries,
      (entry) => workspace.restore(itemOf(entry)),
      (done) => {
        const name = onlyName(done);
        const text = name
          ? i18n.t('changes.restoredNamed', { name })
          : i18n.t('changes.restored', { count: done.length });
        return { text };
      },
    );

  const remove = (entries: Entry[]) =>
    changeEach(
      entries,
      (entry) => workspace.remove(itemOf(entry)),
      (done) => {
        const name = onlyName(done);
        const text = name
          ? i18n.t('changes.deletedNamed', { name })
          : i18n.t('changes.deleted', { count: done.length });
        return { text, action: { label: i18n.t('changes.undo'), onPress: () => restore(done) } };
      },
    );

  const move = (entries: Entry[], target: Pick<Folder, 'id' | 'name'>) =>
    changeEach(
      entries,
      (entry) =>
        isFile(entry)
          ? workspace.updateFile(entry.id, { folderId: target.id })
          : workspace.updateFolder(entry.id, { parentId: target.id }),
      (done) => ({ text: i18n.t('changes.moved', { count: done.length, folder: target.name }) }),
    );

  return { remove, restore, move };
}
