import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { headerBar } from '../../ui/PageHeader';
import { anchorOf, type Anchor } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  count: number;
  onAll(): void;
  onActions(anchor?: Anchor): void;
  onClear(): void;
}

export function SelectionBar({ count, onAll, onActions, onClear }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('selection.clear')} onPress={onClear} />
      <Text role="heading" aria-live="polite" variant="heading" style={styles.count}>
        {t('selection.count', { count })}
      </Text>
      <IconButton icon="checkmark-done" label={t('selection.all')} onPress={onAll} />
      <IconButton
        active
        icon="ellipsis-horizontal"
        label={t('selection.actions')}
        onPress={(event) => onActions(anchorOf(event))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: headerBar, count: { flex: 1, paddingHorizontal: 4 } });
