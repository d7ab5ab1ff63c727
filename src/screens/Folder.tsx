import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { kindOf } from '../../contract/file-kinds';
import { codeText } from '../lib/translation';
import { hasPhotoLibrary } from '../platform/pick-photos';
import { selectSorting } from '../state/browsing-slice';
import { useStatus } from '../state/container';
import { useFolder } from '../state/folder';
import { useSearch, type Filters } from '../state/search';
import { useUnsentUploads, useUploading } from '../state/uploads';
import { useActions } from '../state/workspace';
import { Banner } from '../ui/Banner';
import { whileBusy } from '../ui/busy';
import { EmptyList, Loading } from '../ui/EmptyList';
import { IconButton } from '../ui/IconButton';
import { PageHeader } from '../ui/PageHeader';
import { anchorOf } from '../ui/Sheet';
import { showFailure } from '../ui/toasts';
import { DropZone } from './lists/DropZone';
import { EntryList, type Listing } from './lists/EntryList';
import { Notices } from './lists/Notices';
import { PathBar } from './lists/PathBar';
import { itemCountText } from './lists/item-count';
import { searchListing } from './lists/search-listing';
import { SearchStrip } from './lists/SearchStrip';
import { SortButton } from './lists/SortButton';
import { Page } from './Page';
import { useFolderName } from './roots';
import { useGo, useInFront, type Routes } from './routes';
import type { Task } from './tasks/task';

export function Folder({ route }: NativeStackScreenProps<Routes, 'Folder'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const go = useGo();
  const inFront = useInFront();
  const { online } = useStatus();
  const folderName = useFolderName();
  const sorting = useSelector(selectSorting);
  const { contents, name: knownName, error, source, refresh } = useFolder(id, sorting, inFront);
  const folder = contents?.folder;
  const may = useActions({ id, grant: folder?.grant ?? null });
  const uploads = useUnsentUploads(id);
  const uploading = useUploading(id);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [task, setTask] = useState<Task | null>(null);
  const search = useSearch(typed, filters, id);
  const name = knownName === undefined ? t('folder.title') : folderName(id, knownName);
  const { kind } = filters;

  const entries = useMemo(() => {
    if (!contents) return [];
    if (kind) return contents.files.filter((file) => kindOf(file.mimeType) === kind);
    return [...contents.folders, ...contents.files];
  }, [contents, kind]);

  const hasItems = (folder?.itemCount ?? 0) > 0;

  function emptyList() {
    const obstacle = error ?? (hasItems ? undefined : source.failure);
    if (obstacle) {
      const icon =
        online && obstacle !== 'tunnel_down' ? 'alert-circle-outline' : 'cloud-offline-outline';
      const retry = () => whileBusy(refresh()).catch(showFailure);
      const action = { label: t('common.retry'), onPress: retry };
      return <EmptyList icon={icon} text={codeText(obstacle)} action={action} />;
    }
    if (!contents || source.connecting || contents.folder.unread) return <Loading />;
    if (!kind) return <EmptyList icon="folder-open-outline" text={t('folder.empty')} />;
    const action = { label: t('filter.clear'), onPress: () => setFilters({}) };
    return <EmptyList icon="funnel-outline" text={t('filter.noMatch')} action={action} />;
  }

  const partial = contents?.complete === false;
  const listing: Listing = {
    key: `${sorting.field} ${sorting.descending} ${kind}`,
    entries,
    uploads,
    empty: emptyList(),
    footer: partial && online ? <Loading /> : null,
    onRefresh: refresh,
  };

  const header = (
    <PageHeader title={name} onBack={go.back}>
      {may.upload && (
        <>
          <IconButton
            icon="cloud-upload-outline"
            label={t('folder.upload')}
            onPress={
              hasPhotoLibrary ? () => setTask({ kind: 'upload', folderId: id }) : uploading.pick
            }
          />
          <IconButton
            icon="add"
            size={22}
            label={t('folder.newFolder')}
            onPress={() => setTask({ kind: 'newFolder', parentId: id })}
          />
        </>
      )}
    </PageHeader>
  );

  return (
    <DropZone
      text={may.upload ? t('folder.drop', { name }) : codeText('forbidden')}
      onDrop={may.upload ? uploading.add : undefined}
    >
      <Page>
        <EntryList
          listing={search.active ? searchListing(search) : listing}
          header={header}
          above={contents ? [...contents.path, contents.folder] : []}
          task={task}
          onTask={setTask}
        >
          <SearchStrip
            label={t('search.inFolder')}
            typed={typed}
            onType={setTyped}
            filters={filters}
            onFilter={setFilters}
          >
            {!search.active && <SortButton />}
          </SearchStrip>
          {contents && (
            <PathBar
              path={contents.path}
              onJump={go.toFolder}
              here={
                source.connectingSecurely ? t('notices.connecting') : itemCountText(contents.folder)
              }
            >
              <IconButton
                icon="ellipsis-horizontal"
                shape="bare"
                tone="secondary"
                size={18}
                label={t('folder.actions')}
                onPress={(event) =>
                  setTask({
                    kind: 'menu',
                    entries: [contents.folder],
                    anchor: anchorOf(event),
                    inside: true,
                  })
                }
              />
            </PathBar>
          )}
          <Notices searchingLocally={search.active && search.local} />
          {source.failure && hasItems && (
            <Banner icon="cloud-offline-outline" tone="busy" text={codeText(source.failure)} />
          )}
          {partial && !online && (
            <Banner icon="list-outline" tone="busy" text={t('folder.partial')} />
          )}
        </EntryList>
      </Page>
    </DropZone>
  );
}
