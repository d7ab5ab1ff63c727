import { useCallback, useEffect, useRef, useState } from 'react';
import { codeOf, type ErrorCode } from '../../contract/errors';
import type { Folder } from '../../contract/model';
import { sourceFailures } from '../../contract/source-failures';
import { useStatus } from './container';
import { useOverview, useWorkspace } from './workspace';

const checkEveryMs = 30_000;
const retryMs = 3000;

/** For a folder of an internal repository, checks it at its source for as long as it is `active`. */
export function useSource(folder: Folder | undefined, active: boolean) {
  const workspace = useWorkspace();
  const { online } = useStatus();
  const repository = useOverview().repositories.find(({ id }) => id === folder?.repositoryId);
  const id = repository?.kind === 'internal' && online ? folder?.id : undefined;
  const [answer, setAnswer] = useState<{ id?: string; failure?: ErrorCode }>({});
  const checkNow = useRef(async () => {});

  useEffect(() => {
    if (!id || !active) return;
    let following = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function check() {
      const code = await workspace
        .checkSource({ kind: 'folder', id: id! })
        .then(() => undefined, codeOf);
      if (!following) return;
      // Any other failure, such as our own server being away, shows elsewhere.
      setAnswer({ id, failure: code && sourceFailures.includes(code) ? code : undefined });
      clearTimeout(timer);
      timer = setTimeout(check, code ? retryMs : checkEveryMs);
    }

    checkNow.current = check;
    void check();
    return () => {
      following = false;
      clearTimeout(timer);
      checkNow.current = async () => {};
    };
  }, [workspace, id, active]);

  const connecting = id !== undefined && answer.id !== id;
  const failure = id !== undefined && answer.id === id ? answer.failure : undefined;
  return {
    /** Until the first answer, the folder must not be called empty. */
    connecting,
    connectingSecurely: connecting && repository?.needsVpn === true,
    failure: failure ?? (folder?.unread && !online ? 'not_available_offline' : undefined),
    check: useCallback(() => checkNow.current(), []),
  };
}
