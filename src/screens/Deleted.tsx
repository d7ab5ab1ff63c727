import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { kindOf } from '../../contract/file-kinds';
import { dateText, dotted } from '../lib/format';
import { codeText } from '../lib/translation';
import { useChanges } from '../state/changes';
import { useRevision } from '../state/container';
import { isFile } from '../state/entries';
import { usePages, useSettled } from '../state/loading';
import { useWorkspace } from '../state/workspace';
import { Banner } from '../ui/Banner';
import { EmptyList, Loading } from '../ui/EmptyList';
import { IconButton } from '../ui/IconButton';
import { KindIcon } from '../ui/KindIcon';
import { ListRow } from '../ui/ListRow';
import { PageHeader } from '../ui/PageHeader';
import { Tile } from '../ui/Tile';
import { RowList } from './lists/RowList';
import { Page, useBottomClearance } from './Page';
import { useFolderName } from './roots';
import { useGo, usePlace } from './routes';

export function Deleted() {
  const { t } = useTranslation();
  const go = useGo();
  const workspace = useWorkspace();
  const folderName = useFolderName();
  const { restore } = useChanges();
  const changes = useSettled(useRevision('index'), 300);
  const { pages, error, more, reload } = usePages(
    useCallback((cursor?: string) => workspace.deleted(cursor), [workspace]),
    usePlace().shown && changes,
  );
  const entries = useMemo(
    () =>
      pages
        ?.flatMap(({ files, folders }) => [...folders, ...files])
        .sort((one, other) => Date.parse(other.deletedAt) - Date.parse(one.deletedAt)),
    [pages],
  );

  function emptyList() {
    const action = { label: t('common.retry'), onPress: reload };
    if (error)
      return <EmptyList icon="alert-circle-outline" text={codeText(error)} action={action} />;
    return entries ? <EmptyList icon="trash-outline" text={t('deleted.empty')} /> : <Loading />;
  }

  return (
    <Page maxWidth={720}>
      <PageHeader title={t('deleted.title')} onBack={go.back} />
      <Banner icon="time-outline" text={t('deleted.explanation')} />
      <RowList
        data={entries}
        clearance={useBottomClearance()}
        onEndReached={more}
        ListEmptyComponent={emptyList()}
        renderItem={({ item, index }) => (
          <ListRow
            first={index === 0}
            tile={
              isFile(item) ? (
                <Tile>
                  <KindIcon kind={kindOf(item.mimeType)} name={item.name} />
                </Tile>
              ) : (
                <Tile icon="folder-outline" />
              )
            }
            name={item.name}
            detail={dotted(
              dateText(item.deletedAt),
              isFile(item) && item.folderName && folderName(item.folderId, item.folderName),
            )}
            trailing={
              <IconButton
                icon="arrow-undo-outline"
                shape="bare"
                tone="accent"
                label={t('deleted.restore', { name: item.name })}
                onPress={() => restore([item]).then(reload)}
              />
            }
          />
        )}
      />
    </Page>
  );
}
