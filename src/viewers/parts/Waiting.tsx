import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { useOutOfPatience } from './use-patience';

/** Lies over its parent. `preparing` says that the backend may be converting the file. */
export function Waiting({ preparing }: { preparing?: boolean }) {
  return useOutOfPatience() && <Spinner preparing={preparing} />;
}

function Spinner({ preparing }: { preparing?: boolean }) {
  const { t } = useTranslation();
  return (
    <View testID="viewer-waiting" style={[StyleSheet.absoluteFill, styles.centred]}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={usePalette().accent}
      />
      {preparing && <Text tone="secondary">{t('viewer.preparing')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', gap: 16, pointerEvents: 'none' },
});
