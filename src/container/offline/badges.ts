import type { FileView } from '../../../contract/model';
import type { Lookup } from '../catalog/lookup';
import type { Item, LocalFile, LocalState } from '../types';
import { passingGaps, type Copies } from './copies';
import type { Downloader } from './downloader';
import type { Freshness } from './freshness';
import type { Meter } from './meter';

interface Needs {
  lookup: Lookup;
  freshness: Freshness;
  downloader: Pick<Downloader, 'waiting'>;
  meter: Pick<Meter, 'fractionOf'>;
  isPinned(id: string): boolean;
  pinnedFolders(): string[];
  incompleteIn(folderId: string): boolean;
  /** Null until the record of copies has been read. */
  held(): { copies: Copies['copies']; wanted: ReadonlyMap<string, FileView> } | null;
}

/** A folder shows the most pressing state among the files below it. */
const mostPressingFirst: LocalState[] = ['downloading', 'failed', 'stale', 'queued'];

/** The state that each row shows. */
export function createBadges({ lookup, freshness, downloader, meter, ...needs }: Needs) {
  let folders: { tree: Set<string>; states: Map<string, LocalState> } | null = null;

  function stateOfFile(id: string): Omit<LocalFile, 'keptBy'> {
    const held = needs.held();
    const file = held?.wanted.get(id);
    if (!held || !file) return { state: 'none' };
    const progress = meter.fractionOf(id);
    if (progress !== undefined) return { state: 'downloading', progress };
    const copy = held.copies.get(id);
    if (copy && freshness.isStale(copy, file)) return { state: 'stale' };
    const waiting = downloader.waiting.get(id);
    if (waiting?.error) return { state: 'failed', error: waiting.error };
    if (waiting || !copy) return { state: 'queued' };
    const error = passingGaps(copy)[0]?.code;
    return error ? { state: 'failed', error } : { state: 'available' };
  }

  const withSource = new WeakMap<object, FileView[]>();

  /** The files whose copies a sync does not renew: outdated ones, and those that have a source. */
  function ageingApart(): FileView[] {
    const waiting = [...downloader.waiting.values()].map(({ file }) => file);
    const wanted = needs.held()?.wanted;
    if (!wanted) return waiting;
    if (!withSource.has(wanted))
      withSource.set(wanted, [...wanted.values()].filter(freshness.hasSource));
    return waiting.concat(withSource.get(wanted)!);
  }

  function lackingParts(): FileView[] {
    const held = needs.held();
    const files: FileView[] = [];
    held?.copies.forEach(({ refusals }, id) => {
      const file = refusals.length > 0 && held.wanted.get(id);
      if (file) files.push(file);
    });
    return files;
  }

  function folderStates() {
    const states = new Map<string, LocalState>();
    const raise = (id: string, state: LocalState) => {
      const rank = mostPressingFirst.indexOf(state);
      if (
        rank >= 0 &&
        rank < mostPressingFirst.indexOf(states.get(id) ?? 'queued') + (states.has(id) ? 0 : 1)
      )
        states.set(id, state);
    };
    for (const file of ageingApart().concat(lackingParts()))
      raise(file.folderId, stateOfFile(file.id).state);
    for (const [id, state] of [...states]) {
      const folder = lookup.knownFolders().get(id);
      if (folder) for (const above of lookup.ancestors(folder)) raise(above.id, state);
    }
    return { tree: lookup.tree(needs.pinnedFolders()), states };
  }

  function staleAt() {
    const held = needs.held();
    if (!held || held.copies.size === 0) return null;
    let first = freshness.indexStaleAt();
    for (const file of ageingApart()) {
      const copy = held.copies.get(file.id);
      if (copy) first = Math.min(first, freshness.staleAt(copy, file));
    }
    return first;
  }

  return {
    /** Call when anything that a folder's state is made of has changed. */
    forget() {
      folders = null;
    },

    stateOf({ kind, id }: Item): LocalFile {
      const chosen = needs.isPinned(id) ? 'itself' : null;
      if (kind === 'file') {
        const local = stateOfFile(id);
        return { ...local, keptBy: chosen ?? (local.state === 'none' ? null : 'folder') };
      }
      folders ??= folderStates();
      if (!folders.tree.has(id)) return { state: 'none', keptBy: null };
      const settled = !needs.held() ? 'none' : needs.incompleteIn(id) ? 'queued' : 'available';
      const state = freshness.indexIsStale() ? 'stale' : (folders.states.get(id) ?? settled);
      return { state, keptBy: chosen ?? 'folder' };
    },

    staleAt,
    staleWarning() {
      const at = staleAt();
      return at !== null && freshness.isNear(at) ? { staleAt: at } : null;
    },
  };
}
