import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { codeOf, type ErrorCode } from '../../contract/errors';
import type { FolderContents, Sorting } from '../container/types';
import { selectSorting } from './browsing-slice';
import { useContainer, useRevision, useStatus } from './container';
import { useLoaded, useSettled } from './loading';
import { useSource } from './source';
import { useWorkspace } from './workspace';

interface Held {
  id: string;
  contents: FolderContents | null;
  error?: ErrorCode;
}

/**
 * What the index holds of a folder, at once, refreshed behind it and kept current while `active`.
 * `error` is set only when there is nothing to show.
 */
export function useFolder(id: string, sorting: Sorting, active = true) {
  const { events } = useContainer();
  const workspace = useWorkspace();
  const { online } = useStatus();
  const [held, setHeld] = useState<Held>({ id, contents: null });
  const refreshNow = useRef(async () => {});

  useEffect(() => {
    if (!active) return;
    let following = true;
    let latest = 0;
    let shown: FolderContents | null = null;

    async function read(error?: ErrorCode) {
      const turn = ++latest;
      const contents = await workspace.folder(id, sorting).catch(() => null);
      if (!following || turn !== latest) return;
      const went = shown !== null && contents === null;
      shown = contents;
      setHeld((before) => ({
        id,
        contents,
        error: contents ? undefined : (error ?? (before.id === id ? before.error : undefined)),
      }));
      // The backend says whether it was deleted, or only dropped from the index.
      if (went && !error) refreshQuietly();
    }

    async function refresh() {
      try {
        await workspace.refreshFolder(id, sorting);
        if (!shown) await read('not_found');
      } catch (failure) {
        const code = codeOf(failure);
        await read(code === 'unreachable' ? 'not_available_offline' : code);
        throw failure;
      }
    }

    const refreshQuietly = () => void refresh().catch(() => {});
    const onIndex = (ids: string[]) => {
      const above = shown?.path.some((folder) => ids.includes(folder.id));
      if (above || ids.includes(id)) void read();
    };

    refreshNow.current = refresh;
    events.on('index', onIndex);
    void read().then(() => following && refreshQuietly());
    return () => {
      following = false;
      events.off('index', onIndex);
    };
  }, [events, workspace, id, sorting, active, online]);

  const { contents, error } = held.id === id ? held : { contents: null, error: undefined };
  const { check, ...source } = useSource(contents?.folder, active);
  const refresh = useCallback(
    async () => void (await Promise.all([refreshNow.current(), check()])),
    [check],
  );
  const name = error === 'not_available_offline' ? workspace.folderName(id) : contents?.folder.name;
  return { contents, name, error, source, refresh };
}

/** The outermost folder above this one, as far as the index knows. */
export function useRootOf(id: string | undefined): string | undefined {
  const workspace = useWorkspace();
  const sorting = useSelector(selectSorting);
  const load = useCallback(async () => {
    const contents = id ? await workspace.folder(id, sorting) : null;
    return contents?.path[0]?.id ?? id;
  }, [workspace, id, sorting]);
  return useLoaded(load, useSettled(useRevision('index'), 100)).value;
}
