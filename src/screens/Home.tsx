import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useIsAdministrator } from '../state/administration';
import {
  selectSmartView,
  smartViewChosen,
  smartViews,
  type SmartView,
} from '../state/browsing-slice';
import { useLocalState } from '../state/marks';
import { useSearch, type Filters } from '../state/search';
import { useSmartView } from '../state/smart-views';
import { useUnsentUploads } from '../state/uploads';
import { usePolicy, useWorkspace } from '../state/workspace';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyList, Loading } from '../ui/EmptyList';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { PageHeader } from '../ui/PageHeader';
import { Segments } from '../ui/Segments';
import { SettingRow } from '../ui/SettingRow';
import { useWide } from '../ui/theme';
import { Tile } from '../ui/Tile';
import { UnsavedEdits } from './editing/UnsavedEdits';
import { EntryList, type Listing } from './lists/EntryList';
import { badges } from './lists/local-status';
import { Notices } from './lists/Notices';
import { searchListing } from './lists/search-listing';
import { SearchStrip } from './lists/SearchStrip';
import { Page } from './Page';
import { useRoots, type Root } from './roots';
import { useGo } from './routes';
import type { Task } from './tasks/task';

const emptyIcons: Record<SmartView, IconName> = {
  recent: 'time-outline',
  favourites: 'star-outline',
  shared: 'people-outline',
  offline: 'arrow-down-circle-outline',
  new: 'sparkles-outline',
};

export function Home() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const dispatch = useDispatch();
  const view = useSelector(selectSmartView);
  const all = useSmartView(view);
  const uploads = useUnsentUploads();
  const roots = useRoots();
  const { allowOffline } = usePolicy();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [task, setTask] = useState<Task | null>(null);
  const [unfolded, setUnfolded] = useState<SmartView | null>(null);
  const search = useSearch(typed, filters);

  // A long view is folded so that the repositories stay in sight, unless the side bar has them.
  const limit = useWide() || unfolded === view ? Infinity : 5;
  const entries = useMemo(() => all?.slice(0, limit) ?? [], [all, limit]);
  const emptyText =
    view === 'offline' && !allowOffline ? t('home.offlineForbidden') : t(`home.empty.${view}`);

  const listing: Listing = {
    key: view,
    entries,
    uploads,
    empty: all ? <EmptyList icon={emptyIcons[view]} text={emptyText} /> : <Loading />,
    onRefresh: () => workspace.sync().then(() => void workspace.checkOfflineSources()),
    footer: (
      <View style={styles.footer}>
        {all && all.length > limit && (
          <Button
            kind="plain"
            label={t('home.showAll', { total: all.length })}
            onPress={() => setUnfolded(view)}
          />
        )}
        <UnsavedEdits />
        <Card label={t('home.repositories')}>
          {roots.map((root) => (
            <RootRow key={root.folder.id} root={root} />
          ))}
        </Card>
        <AdminEntry />
      </View>
    ),
  };

  return (
    <Page>
      <EntryList
        listing={search.active ? searchListing(search) : listing}
        header={
          <PageHeader title={t('home.title')}>
            <IconButton
              icon="camera-outline"
              label={t('capture.title')}
              onPress={() => setTask({ kind: 'capture' })}
            />
          </PageHeader>
        }
        task={task}
        onTask={setTask}
      >
        <SearchStrip
          label={t('search.everywhere')}
          typed={typed}
          onType={setTyped}
          byRepository
          filters={typed === '' ? undefined : filters}
          onFilter={setFilters}
        />
        <Notices searchingLocally={search.active && search.local} />
        {!search.active && (
          <Segments
            label={t('home.smartViews')}
            choices={smartViews.map((value) => ({ value, label: t(`home.views.${value}`) }))}
            chosen={view}
            onChoose={(value) => dispatch(smartViewChosen(value))}
          />
        )}
      </EntryList>
    </Page>
  );
}

function AdminEntry() {
  const { t } = useTranslation();
  const go = useGo();
  if (!useIsAdministrator()) return null;
  return (
    <Card>
      <SettingRow
        chevron
        icon="shield-outline"
        label={t('admin.title')}
        onPress={() => go.toAdmin()}
      />
    </Card>
  );
}

function RootRow({ root: { folder, name, detail, icon } }: { root: Root }) {
  const go = useGo();
  const { state } = useLocalState(folder);
  return (
    <ListRow
      chevron
      aria-label={`${name}, ${detail}`}
      tile={<Tile icon={icon} badge={badges[state]} />}
      name={name}
      detail={detail}
      onPress={() => go.toFolder(folder.id)}
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: 8, paddingTop: 12 } });
