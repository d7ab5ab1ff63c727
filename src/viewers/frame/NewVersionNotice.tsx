import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';

/** Stays until it is acted on, since nobody should work from an old document unawares. */
export function NewVersionNotice({ onOpen }: { onOpen(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" style={[styles.notice, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Text variant="label" style={styles.text}>
        {t('viewer.newVersion')}
      </Text>
      <Button kind="plain" label={t('common.open')} onPress={onOpen} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: metrics.gutter,
    backgroundColor: palette.raised,
  },
  text: { flex: 1, paddingVertical: 8 },
}));
