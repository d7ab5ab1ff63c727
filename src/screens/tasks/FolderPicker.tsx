import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Folder } from '../../../contract/model';
import type { Sorting } from '../../container/types';
import { codeText } from '../../lib/translation';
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
import { itemCountText } from '../lists/item-count';
import { useFolderName, useRoots } from '../roots';

const byName: Sorting = { field: 'name', descending: false };

interface Props {
  /** Null starts at the repositories. */
  startAt: string | null;
  titleOf(folderName?: string): string;
  confirmLabel: string;
  /** Why a folder that the user may add to will not do. `trail` ends with that folder. */
  objection?(trail: Folder[]): string | null;
  onChoose(target: Pick<Folder, 'id' | 'name'>): void;
  onClose(): void;
}

/** Walks the user's folders to one that they may add to. */
export function FolderPicker({ onClose, ...props }: Props) {
  const { t } = useTranslation();
  const roots = useRoots();
  const folderName = useFolderName();
  const [entered, setEntered] = useState<Folder | null>();
  const id = entered === undefined ? props.startAt : (entered?.id ?? null);
  const { contents, source, ...held } = useFolder(id ?? '', byName, id !== null);
  const error = held.error ?? source.failure;
  // Offline, a folder can be chosen although its listing is not on the device.
  const here = contents?.folder ?? (error === 'not_available_offline' ? entered : null);
  const may = useActions({ id: id ?? '', grant: here?.grant ?? null });
  const target = here && { id: here.id, name: folderName(here.id, here.name) };
  const parent = contents?.path.at(-1);

  function obstacle() {
    if (!here) return t('move.choose');
    const objection = props.objection?.([...(contents?.path ?? []), here]);
    return objection ?? (may.upload ? null : t('move.readOnly'));
  }

  function confirm() {
    if (!target) return;
    onClose();
    props.onChoose(target);
  }

  const reason = obstacle();
  const footer = (
    <>
      {reason && (
        <Text variant="caption" tone="secondary" centred aria-live="polite">
          {reason}
        </Text>
      )}
      <Button label={props.confirmLabel} disabled={reason !== null} onPress={confirm} />
    </>
  );

  return (
    <Sheet tall title={props.titleOf(target?.name)} footer={footer} onClose={onClose}>
      {id === null ? (
        <ScrollView>
          {roots.map(({ folder, name, detail, icon }) => (
            <ListRow
              key={folder.id}
              chevron
              aria-label={name}
              tile={<Tile icon={icon} />}
              {...{ name, detail }}
              onPress={() => setEntered(folder)}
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
            onPress={() => setEntered(parent ?? null)}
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
                detail={itemCountText(item)}
                onPress={() => setEntered(item)}
              />
            )}
            ListEmptyComponent={
              (contents && !source.connecting) || error ? (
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
