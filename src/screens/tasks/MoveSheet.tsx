import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Sorting } from '../../container/types';
import { codeText } from '../../lib/translation';
import { useChanges } from '../../state/changes';
import { parentOf, type Entry } from '../../state/entries';
import { useFolder } from '../../state/folder';
import { useActions } from '../../state/workspace';
import { Button } from '../../ui/Button';
import { EmptyList, Loading } from '../../ui/EmptyList';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { RowList } from '../lists/RowList';
import { useFolderName, useRoots } from '../roots';

const byName: Sorting = { field: 'name', descending: false };

interface Props {
  entries: Entry[];
  onMoving(): void;
  onClose(): void;
}

export function MoveSheet({ entries, onMoving, onClose }: Props) {
  const { t } = useTranslation();
  const roots = useRoots();
  const folderName = useFolderName();
  const changes = useChanges();
  const [id, setId] = useState(entries[0] ? parentOf(entries[0]) : null);
  const { contents, error } = useFolder(id ?? '', byName, id !== null);
  const may = useActions({ id: id ?? '', grant: contents?.folder.grant ?? null });
  const target = contents && {
    id: contents.folder.id,
    name: folderName(contents.folder.id, contents.folder.name),
  };
  const parent = contents?.path.at(-1);

  function obstacle() {
    if (!contents) return t('move.choose');
    const above = [...contents.path, contents.folder];
    if (entries.some((entry) => above.some((folder) => folder.id === entry.id))) {
      return codeText('folder_into_itself');
    }
    if (entries.every((entry) => parentOf(entry) === id)) return t('move.alreadyHere');
    return may.upload ? null : t('move.readOnly');
  }

  function move() {
    if (!target) return;
    onClose();
    onMoving();
    void changes.move(entries, target);
  }

  const reason = obstacle();
  const footer = (
    <>
      {reason && (
        <Text variant="caption" tone="secondary" centred aria-live="polite">
          {reason}
        </Text>
      )}
      <Button label={t('move.here')} disabled={reason !== null} onPress={move} />
    </>
  );

  return (
    <Sheet
      tall
      title={target ? t('move.into', { name: target.name }) : t('actions.move')}
      footer={footer}
      onClose={onClose}
    >
      {id === null ? (
        <ScrollView>
          {roots.map(({ folder, name, detail, icon }) => (
            <ListRow
              key={folder.id}
              chevron
              aria-label={name}
              tile={<Tile icon={icon} />}
              {...{ name, detail }}
              onPress={() => setId(folder.id)}
            />
          ))}
        </ScrollView>
      ) : (
        <>
          <SheetRow
            icon="arrow-up"
            label={
              parent
                ? t('move.upTo', { name: folderName(parent.id, parent.name) })
                : t('filter.anyRepository')
            }
            onPress={() => setId(parent?.id ?? null)}
          />
          <RowList
            key={id}
            data={contents?.folders}
            renderItem={({ item }) => (
              <ListRow
                chevron
                aria-label={item.name}
                tile={<Tile icon="folder-outline" />}
                name={item.name}
                detail={t('folder.items', { count: item.itemCount })}
                onPress={() => setId(item.id)}
              />
            )}
            ListEmptyComponent={
              contents || error ? (
                <EmptyList
                  icon="folder-open-outline"
                  text={error ? codeText(error) : t('move.noFolders')}
                />
              ) : (
                <Loading />
              )
            }
          />
        </>
      )}
    </Sheet>
  );
}
