import type { Action } from '../../../contract/actions';
import type { Folder } from '../../../contract/model';
import { useChanges } from '../../state/changes';
import { useRevision } from '../../state/container';
import { isFile, itemOf, parentOf, type Entry } from '../../state/entries';
import { useFavouriteIds, useMarking } from '../../state/marks';
import { useWorkspace } from '../../state/workspace';
import type { IconName } from '../../ui/Icon';
import { useGo } from '../routes';
import type { Task } from './task';

/** In the order of the menu. */
export const commandIcons = {
  open: 'open-outline',
  showInFolder: 'folder-outline',
  favourite: 'star-outline',
  unfavourite: 'star',
  keepOffline: 'arrow-down-circle-outline',
  releaseOffline: 'remove-circle-outline',
  share: 'people-outline',
  members: 'people-outline',
  comments: 'chatbubble-outline',
  rename: 'pencil-outline',
  move: 'folder-open-outline',
  tags: 'pricetag-outline',
  details: 'information-circle-outline',
  delete: 'trash-outline',
} satisfies Record<string, IconName>;

export type CommandName = keyof typeof commandIcons;

/**
 * What may be done to files and folders, for the menu and the keyboard alike. `above` are
 * the folders known to hold them.
 */
export function useEntryCommands(
  onTask: (task: Task | null) => void,
  onDone: () => void,
  above: Folder[] = [],
) {
  const workspace = useWorkspace();
  const go = useGo();
  const marking = useMarking();
  const changes = useChanges();
  const favourites = useFavouriteIds();
  useRevision('policy');

  /** A command is absent unless it applies to every entry and the user may run it. */
  function offered(entries: Entry[]): Partial<Record<CommandName, (() => unknown) | false>> {
    const [first] = entries;
    if (!first) return {};
    const only = entries.length === 1 && first;
    const file = only && isFile(only) && only;
    const folder = only && !isFile(only) && only;
    const may = (action: Action) => entries.every((entry) => workspace.actions(entry)[action]);
    // These change the folder that holds the entry, where the user's grant can be a lower one.
    const mayInParent = (action: Action) =>
      may(action) &&
      [...new Set(entries.map(parentOf))].every((parentId) => {
        const parent = above.find(({ id }) => id === parentId);
        return parent ? workspace.actions(parent)[action] : parentId !== null;
      });
    const starred = entries.every(({ id }) => favourites.has(id));
    const keptBy = (by: 'itself' | null) =>
      entries.filter((entry) => workspace.offline.stateOf(itemOf(entry)).keptBy === by);
    const [kept, unkept] = [keptBy('itself'), keptBy(null)];
    return {
      open: only && (() => (file ? go.toFile : go.toFolder)(only.id)),
      showInFolder: file && file.grant !== null && (() => go.toFolder(file.folderId)),
      favourite: !starred && (() => marking.setFavourite(entries, true)),
      unfavourite: starred && (() => marking.setFavourite(entries, false)),
      keepOffline: unkept.length > 0 && may('offline') && (() => marking.setOffline(unkept, true)),
      releaseOffline: kept.length > 0 && (() => marking.setOffline(kept, false)),
      share: file && may('share') && (() => onTask({ kind: 'share', file })),
      members: folder && may('manageMembers') && (() => onTask({ kind: 'members', folder })),
      comments: file && (() => onTask({ kind: 'comments', file })),
      rename: only && mayInParent('rename') && (() => onTask({ kind: 'rename', entry: only })),
      move: mayInParent('move') && (() => onTask({ kind: 'move', entries })),
      tags: file && may('edit') && (() => onTask({ kind: 'tags', file })),
      details: only && (() => onTask({ kind: 'details', entry: only })),
      delete: mayInParent('delete') && (() => changes.remove(entries)),
    };
  }

  function run(name: CommandName, entries: Entry[]) {
    const command = offered(entries)[name];
    if (!command) return;
    onTask(null);
    // A move can still be cancelled, which should leave the selection as it was.
    if (name !== 'move') onDone();
    command();
  }

  return { offered, run, onDone };
}

export type EntryCommands = ReturnType<typeof useEntryCommands>;
