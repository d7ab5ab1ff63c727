import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { ColleagueQuery } from '../../contract/collaboration';
import { i18n } from '../lib/translation';
import { raiseNotice, withdrawNotice } from '../platform/notices';
import { showToast } from '../ui/toasts';
import { useRevision, useStatus } from './container';
import { useLoaded, usePages, useSettled } from './loading';
import { useOverview, useWorkspace } from './workspace';

export const useCollaboration = () => useWorkspace().collaboration;

/** Changes whenever the backend may answer differently, an expired share included. */
function useRemoteRevision(): string {
  const changes = useSettled(useRevision('index', 'overview', 'policy'), 200);
  return `${changes} ${useStatus().online}`;
}

export function useColleagues(
  typed: string,
  only?: ColleagueQuery['only'],
  me?: ColleagueQuery['with'],
) {
  const { colleagues } = useCollaboration();
  const q = useSettled(typed, 200);
  const load = useCallback(() => colleagues({ q, only, with: me }), [colleagues, q, only, me]);
  return useLoaded(load, useStatus().online);
}

export function useShares(fileId: string) {
  const { shares } = useCollaboration();
  const load = useCallback(() => shares(fileId), [shares, fileId]);
  return useLoaded(load, useRemoteRevision());
}

export function useMembers(folderId: string) {
  const { members } = useCollaboration();
  const load = useCallback(() => members(folderId), [members, folderId]);
  return useLoaded(load, useRemoteRevision());
}

export function useComments(fileId: string) {
  const { comments } = useCollaboration();
  const fetchPage = useCallback((cursor?: string) => comments(fileId, cursor), [comments, fileId]);
  const { pages, ...rest } = usePages(fetchPage, useRemoteRevision());
  return { ...rest, comments: useMemo(() => pages?.flatMap((page) => page.comments), [pages]) };
}

/** Kept current while `active`. Mentions count as seen once the feed is `inSight`. */
export function useActivity(active: boolean, inSight: boolean) {
  const { activity, markMentionsSeen } = useCollaboration();
  const revision = useRemoteRevision();
  const { pages, ...rest } = usePages(activity, active && revision);
  const events = useMemo(() => pages?.flatMap((page) => page.events), [pages]);
  const seen = useOverview().unseenMentions > 0 && inSight && events;
  useEffect(() => {
    // If this fails the mark stays, and the next load tries again.
    if (seen) markMentionsSeen().catch(() => {});
  }, [seen, markMentionsSeen]);
  return { ...rest, events };
}

/** Says that the user was mentioned, and no more, as the text may show on a lock screen. */
export function useMentionAnnouncements(): void {
  const { unseenMentions } = useOverview();
  const announced = useRef(unseenMentions);
  useEffect(() => {
    if (unseenMentions > announced.current) {
      const body = i18n.t('activity.mentionNotice');
      showToast({ text: body, yields: true });
      void raiseNotice('mention', { title: i18n.t('activity.title'), body });
    }
    if (unseenMentions < announced.current) void withdrawNotice('mention');
    announced.current = unseenMentions;
  }, [unseenMentions]);
}
