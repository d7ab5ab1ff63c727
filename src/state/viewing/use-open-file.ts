import { useEffect, useState } from 'react';
import { hasCode } from '../../../contract/errors';
import { kindOf } from '../../../contract/file-kinds';
import type { FileView } from '../../../contract/model';
import type { OpenFile, Workspace } from '../../container/types';
import { useContainer } from '../container';
import { useWorkspace } from '../workspace';

/** Time alone can end the right to see a copy, with no event to say so. */
const recheckMs = 15_000;
const watched = ['index', 'overview', 'offline', 'policy', 'status'] as const;

export interface Opening {
  /** As it is now: it may have been renamed or replaced since it was opened. */
  file: FileView | null;
  opened: OpenFile | null;
  failure: { error: unknown } | null;
}

/** The file's present details. Throws if what was opened may no longer be shown. */
async function recheck(workspace: Workspace, opened: OpenFile, last: FileView): Promise<FileView> {
  opened.check();
  return workspace.file(last.id).catch((error: unknown) => {
    if (hasCode(error, 'not_found', 'forbidden')) throw error;
    return last;
  });
}

/** A PDF is read from both ends, and that can go on while the Viewer is being drawn. */
function readAhead(opened: OpenFile) {
  if (kindOf(opened.file.mimeType) !== 'pdf') return;
  opened
    .part('content')
    .then((source) => Promise.all([source.read(0, 1), source.read(source.size - 1, 1)]))
    // The viewer meets the same failure, and shows it.
    .catch(() => {});
}

/** Opens a file for as long as the component is mounted and the user may see it. */
export function useOpenFile(fileId: string, versionId?: string): Opening {
  const workspace = useWorkspace();
  const { events } = useContainer();
  const [opening, setOpening] = useState<Opening>({ file: null, opened: null, failure: null });

  useEffect(() => {
    let opened: OpenFile | null = null;
    let file: FileView | null = null;
    let ended = false;
    let checking = false;
    let askedAgain = false;

    function end() {
      ended = true;
      clearInterval(timer);
      watched.forEach((name) => events.off(name, check));
      opened?.close();
      opened = null;
    }

    function fail(error: unknown) {
      if (ended) return;
      end();
      setOpening({ file, opened: null, failure: { error } });
    }

    async function check() {
      askedAgain = checking;
      if (checking || !opened || !file) return;
      checking = true;
      const last = file;
      file = await recheck(workspace, opened, last).catch((error) => (fail(error), last));
      if (!ended && JSON.stringify(file) !== JSON.stringify(last)) {
        setOpening({ file, opened, failure: null });
      }
      checking = false;
      if (askedAgain) void check();
    }

    const timer = setInterval(check, recheckMs);
    watched.forEach((name) => events.on(name, check));
    (versionId ? workspace.openVersion(fileId, versionId) : workspace.open(fileId)).then(
      (result) => {
        if (ended) return result.close();
        [opened, file] = [result, result.file];
        readAhead(result);
        setOpening({ file, opened, failure: null });
        // For the file's details as they are now.
        if (versionId) void check();
      },
      async (error: unknown) => {
        // For the name above the message.
        file = await workspace.file(fileId).catch(() => null);
        fail(error);
      },
    );
    return end;
  }, [workspace, events, fileId, versionId]);

  return opening;
}
