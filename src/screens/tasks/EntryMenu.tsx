import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { parentOf, type Entry } from '../../state/entries';
import { Sheet } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { useFolderName } from '../roots';
import { commandIcons, type CommandName, type EntryCommands } from './commands';
import { EntryHeading } from './EntryHeading';
import type { MenuTask } from './task';

interface Props {
  task: MenuTask;
  commands: EntryCommands;
  onSelect?(entry: Entry): void;
  onClose(): void;
}

export function EntryMenu({
  task: { entries, anchor, inside },
  commands,
  onSelect,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const folderName = useFolderName();
  const shownFolder = (useRoute().params as { id?: string } | undefined)?.id;
  const only = entries.length === 1 ? entries[0] : undefined;
  const offered = commands.offered(entries);
  if (inside) offered.open = offered.delete = false;
  if (only && parentOf(only) === shownFolder) offered.showInFolder = false;

  const row = (name: CommandName) =>
    offered[name] && (
      <SheetRow
        key={name}
        icon={commandIcons[name]}
        label={t(`actions.${name}`)}
        destructive={name === 'delete'}
        onPress={() => commands.run(name, entries)}
      />
    );

  return (
    <Sheet
      title={
        only ? folderName(only.id, only.name) : t('selection.count', { count: entries.length })
      }
      header={only && <EntryHeading entry={only} />}
      anchor={anchor}
      onClose={onClose}
    >
      {(Object.keys(commandIcons) as CommandName[]).filter((name) => name !== 'delete').map(row)}
      {only && onSelect && !inside && (
        <SheetRow
          icon="checkmark-circle-outline"
          label={t('selection.start')}
          onPress={() => {
            onClose();
            onSelect(only);
          }}
        />
      )}
      {row('delete')}
    </Sheet>
  );
}
