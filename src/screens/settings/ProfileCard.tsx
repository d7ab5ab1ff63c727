import { View } from 'react-native';
import { useStatus } from '../../state/container';
import { useOverview } from '../../state/workspace';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';

export function ProfileCard() {
  const styles = useStyles();
  const { displayName, email } = useOverview().user;
  const { organisation } = useStatus();
  const initials = displayName
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('');
  return (
    <Card>
      <View accessible style={styles.profile}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {initials.toUpperCase()}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="heading">{displayName}</Text>
          <Text variant="caption" tone="secondary">
            {email}
          </Text>
          <Text variant="caption" tone="secondary">
            {organisation?.name}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  profile: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: metrics.gutter },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: palette.accentFill,
  },
  words: { flex: 1 },
}));
