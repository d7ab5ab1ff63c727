import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { metrics } from './theme';

interface Props {
  title: string;
  onBack?(): void;
  /** Buttons at the end. */
  children?: ReactNode;
}

export function PageHeader({ title, onBack, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          shape="bare"
          size={24}
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export const headerBar = {
  minHeight: 64,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  paddingHorizontal: metrics.gutter,
} as const;

const styles = StyleSheet.create({
  header: headerBar,
  back: { marginStart: -14, marginEnd: -10 },
  title: { flex: 1 },
});
