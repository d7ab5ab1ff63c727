import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatListProps } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';
import type { ActivityEvent } from '../../../contract/collaboration';
import { useActivity } from '../../state/collaboration';
import { useWorkspace } from '../../state/workspace';
import { EmptyList } from '../../ui/EmptyList';
import { PageHeader } from '../../ui/PageHeader';
import { metrics, usePalette } from '../../ui/theme';
import { showFailure } from '../../ui/toasts';
import { PullToRefresh } from '../lists/PullToRefresh';
import { Page, useBottomClearance } from '../Page';
import { usePlace } from '../routes';
import { Unloaded } from '../sharing/parts';
import { EventMarker, EventRow, markerSize } from './EventRow';

// The timeline puts details inside a button with no role or label, so each row takes the place of
// the time instead, and the column for details is only the line.
const renderTime = (event: ActivityEvent) => <EventRow event={event} />;
const renderDetail = () => null;
const renderCircle = (event: ActivityEvent) => <EventMarker event={event} />;

export default function Activity() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { shown, viewedId } = usePlace();
  const { events, error, more, reload } = useActivity(shown || Boolean(viewedId), shown);
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    reload();
    void workspace
      .sync()
      .catch(showFailure)
      .finally(() => setRefreshing(false));
  }

  const list: Partial<FlatListProps<ActivityEvent>> = {
    keyExtractor: ({ id }) => id,
    onEndReached: more,
    refreshControl: <PullToRefresh refreshing={refreshing} onRefresh={refresh} />,
    ListFooterComponent: events && error ? <Unloaded {...{ error, reload }} /> : null,
    ListEmptyComponent: events ? (
      <EmptyList icon="pulse-outline" text={t('activity.none')} />
    ) : (
      <Unloaded {...{ error, reload }} />
    ),
  };

  return (
    <Page maxWidth={720}>
      <PageHeader title={t('activity.title')} />
      <Timeline
        data={events ?? []}
        columnFormat="single-column-right"
        lineColor={usePalette().track}
        {...{ renderTime, renderDetail, renderCircle }}
        options={list as ComponentProps<typeof Timeline>['options']}
        listViewContainerStyle={[styles.list, { paddingBottom: useBottomClearance() }]}
        eventContainerStyle={styles.line}
        detailContainerStyle={styles.absent}
      />
    </Page>
  );
}

const toLine = markerSize / 2 - 1;

const styles = StyleSheet.create({
  list: { paddingHorizontal: metrics.gutter, paddingTop: 12 },
  line: { flex: 0, marginLeft: toLine, marginRight: toLine, paddingRight: 0 },
  absent: { display: 'none' },
});
