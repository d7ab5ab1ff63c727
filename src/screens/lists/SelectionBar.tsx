import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../../state/entries';
import { IconButton } from '../../ui/IconButton';
import { headerBar } from '../../ui/PageHeader';
import { anchorOf, type Anchor } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { commandIcons, type EntryCommands } from '../tasks/commands';

interface Props {
  selected: Entry[];
  commands: EntryCommands;
  onAll(): void;
  onMore(anchor?: Anchor): void;
  onClear(): void;
}

export function SelectionBar({ selected, commands, onAll, onMore, onClear }: Props) {
  const { t } = useTranslation();
  const offered = commands.offered(selected);
  const atHand = (['move', 'delete', 'keepOffline'] as const).filter((name) => offered[name]);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        shape="bare"
        size={24}
        label={t('selection.clear')}
        onPress={onClear}
      />
      <Text role="heading" aria-live="polite" variant="heading" style={styles.count}>
        {t('selection.count', { count: selected.length })}
      </Text>
      <IconButton icon="checkmark-done" shape="bare" label={t('selection.all')} onPress={onAll} />
      {atHand.slice(0, 2).map((name) => (
        <IconButton
          key={name}
          icon={commandIcons[name]}
          shape="bare"
          tone={name === 'delete' ? 'failure' : 'text'}
          label={t(`actions.${name}`)}
          onPress={() => commands.run(name, selected)}
        />
      ))}
      <IconButton
        icon="ellipsis-vertical"
        shape="bare"
        size={18}
        label={t('selection.actions')}
        onPress={(event) => onMore(anchorOf(event))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...headerBar, gap: 0, paddingHorizontal: 4 },
  count: { flex: 1 },
});
