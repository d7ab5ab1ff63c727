import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, usePalette } from './theme';

interface Props {
  icon: IconName;
  text: string;
  action?: ButtonProps;
}

export function EmptyList({ icon, text, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} size={24} tone="secondary" />
      </View>
      <Text variant="label" tone="secondary" centred style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="outline" {...action} />}
    </View>
  );
}

/** Stands where content will appear. */
export function Loading() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().empty}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().accent} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 32 },
  badge: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.tile,
  },
  text: { maxWidth: '100%', fontWeight: '500' },
}));
