import { useTranslation } from 'react-i18next';
import { dateTimeText } from '../../lib/format';
import { useRevision, useStatus } from '../../state/container';
import { useWorkspace } from '../../state/workspace';
import { Banner } from '../../ui/Banner';

/** Says that the server is out of reach, and that offline copies are going or have gone stale. */
export function Notices({ searchingLocally }: { searchingLocally: boolean }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { online } = useStatus();
  useRevision('offline');
  const staleAt = workspace.offline.staleWarning()?.staleAt;
  return (
    <>
      {(!online || searchingLocally) && (
        <Banner
          icon="cloud-offline-outline"
          text={t(searchingLocally ? 'notices.offlineSearch' : 'notices.offline')}
        />
      )}
      {staleAt !== undefined && (
        <Banner
          icon="time-outline"
          tone="busy"
          text={
            staleAt > workspace.now()
              ? t('notices.staleSoon', { when: dateTimeText(staleAt) })
              : t('notices.staleNow')
          }
        />
      )}
    </>
  );
}
