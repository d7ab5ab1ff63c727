import type { ComponentProps } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type FlatListProps } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';
import type { ActivityEvent } from '../../../contract/collaboration';
import { useRightToLeft } from '../../lib/translation';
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

// The timeline keeps the first of these that it is given.
const renderDetail = (event: ActivityEvent) => <EventRow event={event} />;
const renderCircle = (event: ActivityEvent) => <EventMarker event={event} />;

export default function Activity() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { shown, viewedId } = usePlace();
  const { events, error, more, reload } = useActivity(shown || Boolean(viewedId), shown);
  const [refreshing, setRefreshing] = useState(false);
  // It draws its line on the left, which phones mirror by themselves and browsers do not.
  const mirrored = useRightToLeft() && Platform.OS === 'web';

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
        showTime={false}
        columnFormat={mirrored ? 'single-column-right' : 'single-column-left'}
        lineColor={usePalette().track}
        {...{ renderDetail, renderCircle }}
        options={list as ComponentProps<typeof Timeline>['options']}
        listViewContainerStyle={[styles.list, { paddingBottom: useBottomClearance() }]}
        eventContainerStyle={mirrored ? styles.lineRight : styles.lineLeft}
        eventDetailStyle={styles.detail}
      />
    </Page>
  );
}

const toLine = markerSize / 2 - 1;

const styles = StyleSheet.create({
  list: { paddingHorizontal: metrics.gutter, paddingTop: 12 },
  lineLeft: { marginLeft: toLine, paddingLeft: toLine + 4 },
  lineRight: { marginRight: toLine, paddingRight: toLine + 4 },
  detail: { marginTop: -10, paddingTop: 0, paddingBottom: 14 },
});
