import { useCallback, useEffect, useMemo } from 'react';
import { hasCode } from '../../contract/errors';
import type { ChosenFile } from '../container/ports';
import type { PendingUpload } from '../container/types';
import { errorText, i18n } from '../lib/translation';
import { haptics } from '../platform/haptics';
import { pickDocuments } from '../platform/pick-files';
import { pickPhotos } from '../platform/pick-photos';
import { whileBusy } from '../ui/busy';
import { showFailure, showToast } from '../ui/toasts';
import { useContainer, useRevision } from './container';
import { useWorkspace } from './workspace';

/** Uploads still on their way, to one folder or to any. */
export function useUnsentUploads(folderId?: string): PendingUpload[] {
  const { uploads } = useWorkspace();
  const revision = useRevision('uploads');
  const unsent = useMemo(() => {
    const all = uploads.list().filter(({ state }) => state !== 'done');
    return { revision, list: folderId ? all.filter((each) => each.folderId === folderId) : all };
  }, [uploads, folderId, revision]);
  return unsent.list;
}

export function useUploading(folderId: string) {
  const container = useContainer();
  const workspace = useWorkspace();

  const add = useCallback(
    async (files: ChosenFile[]) => {
      const refusals: string[] = [];
      // All at once, so that a lock lets every one of them finish sealing.
      const added = files.map((file) =>
        workspace.uploads.add(folderId, file).catch((error) => {
          if (hasCode(error, 'container_closed')) return;
          const cause = errorText(error);
          const named = i18n.t('uploads.refused', { name: file.name, cause });
          refusals.push(files.length > 1 ? named : cause);
        }),
      );
      await whileBusy(Promise.all(added));
      if (refusals.length === 0) return;
      haptics.refused();
      const summary = i18n.t('uploads.refusedMany', { count: refusals.length });
      const lines = refusals.length > 1 ? [summary, ...refusals] : refusals;
      showToast({ text: lines.join('\n'), tone: 'failure' });
    },
    [workspace, folderId],
  );

  const from = (picker: typeof pickDocuments) => () =>
    container.whileAway(picker).then(add, showFailure);
  return { add, pick: from(pickDocuments), pickPhotos: from(pickPhotos) };
}

/** Says when a batch of uploads has arrived, unless a failure is on show. */
export function useUploadAnnouncements(): void {
  const { uploads } = useWorkspace();
  const revision = useRevision('uploads');
  useEffect(() => {
    const all = uploads.list();
    const done = all.filter(({ state }) => state === 'done');
    const moving = all.some(({ state }) => state === 'queued' || state === 'uploading');
    if (moving || done.length === 0) return;
    const timer = setTimeout(() => {
      showToast({ text: i18n.t('uploads.done', { count: done.length }), yields: true });
      Promise.all(done.map(({ id }) => uploads.remove(id))).catch(showFailure);
    }, 300);
    return () => clearTimeout(timer);
  }, [uploads, revision]);
}
