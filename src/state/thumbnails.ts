import { useEffect, useState } from 'react';
import { kindOf, type FileKind } from '../../contract/file-kinds';
import type { FileView } from '../../contract/model';
import type { Workspace } from '../container/types';
import { useWorkspace } from './workspace';

type Thumbnail = NonNullable<Awaited<ReturnType<Workspace['thumbnail']>>>;

const pictureless: FileKind[] = ['audio', 'archive', 'text', 'other'];
const remembered = 200;
/** A row that is flung past asks for nothing. */
const restMilliseconds = 150;

const recent = new WeakMap<Workspace, Map<string, Thumbnail>>();

function remember(workspace: Workspace, version: string, thumbnail: Thumbnail) {
  const held = recent.get(workspace) ?? new Map<string, Thumbnail>();
  recent.set(workspace, held.set(version, thumbnail));
  const [oldest] = held.keys();
  if (oldest && held.size > remembered) held.delete(oldest);
}

export function useThumbnail(file: FileView): Thumbnail | undefined {
  const workspace = useWorkspace();
  const version = file.currentVersionId;
  const [loaded, setLoaded] = useState<{ version: string; thumbnail: Thumbnail }>();
  const known =
    loaded?.version === version ? loaded.thumbnail : recent.get(workspace)?.get(version);
  useEffect(() => {
    if (known || pictureless.includes(kindOf(file.mimeType))) return;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const thumbnail = await workspace.thumbnail(file, controller.signal).catch(() => null);
      if (!thumbnail || controller.signal.aborted) return;
      remember(workspace, version, thumbnail);
      setLoaded({ version, thumbnail });
    }, restMilliseconds);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [workspace, file, version, known]);
  return known;
}
