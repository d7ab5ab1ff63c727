import { useCallback, useState } from 'react';
import type { FileVersion } from '../../contract/editing';
import type { FileView } from '../../contract/model';
import { i18n } from '../lib/translation';
import { pickDocuments } from '../platform/pick-files';
import { showToast } from '../ui/toasts';
import { useContainer } from './container';
import { usePages, useSubmission } from './loading';
import { useUnsentUploads } from './uploads';
import { useWorkspace } from './workspace';

export function useVersions(file: FileView) {
  const container = useContainer();
  const { editing, uploads } = useWorkspace();
  const { pages, ...listing } = usePages(
    useCallback((cursor?: string) => editing.versions(file.id, cursor), [editing, file.id]),
    file.version,
  );
  const { busy, error, submit } = useSubmission();
  const [picking, setPicking] = useState(false);

  return {
    ...listing,
    versions: pages?.flatMap(({ versions }) => versions),
    unsent: useUnsentUploads().filter(({ replaces }) => replaces?.fileId === file.id),
    busy,
    picking,
    refusal: error,

    restore: ({ id, number }: FileVersion, onRestored: () => void) =>
      submit(async () => {
        await editing.restoreVersion(file.id, id);
        showToast({ text: i18n.t('versions.restored', { number }) });
        onRestored();
      }),

    replace: () =>
      submit(async () => {
        setPicking(true);
        const [chosen] = await container
          .whileAway(() => pickDocuments({ multiple: false }))
          .finally(() => setPicking(false));
        if (chosen) await uploads.replace(file, chosen);
      }),
  };
}
