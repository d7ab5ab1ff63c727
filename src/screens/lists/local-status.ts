import type { LocalFile, LocalState } from '../../container/types';
import { dotted, percentText } from '../../lib/format';
import { codeText, i18n } from '../../lib/translation';
import type { Badge } from '../../ui/Tile';

export const badges: Record<LocalState, Badge | null> = {
  none: null,
  queued: { icon: 'ellipsis-horizontal', tone: 'secondary' },
  downloading: { icon: 'arrow-down', tone: 'busy' },
  available: { icon: 'checkmark-sharp', tone: 'accent' },
  stale: { icon: 'time-outline', tone: 'busy' },
  failed: { icon: 'alert', tone: 'failure' },
};

export function localStatusText({ state, progress, error }: LocalFile): string {
  const text = i18n.t(`localStates.${state}`, { percent: percentText(progress ?? 0) });
  if (state !== 'failed' || !error) return text;
  // With no preview, it was not the download that failed.
  return dotted(!error.startsWith('preview_') && text, codeText(error));
}
