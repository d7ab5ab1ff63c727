import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';

interface Props {
  text: string;
  action: string;
  onPress(): void;
}

/** Stays until it is acted on, since nobody should work from an old document unawares. */
export function ViewerNotice({ text, action, onPress }: Props) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.notice}>
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      <Button kind="plain" label={action} onPress={onPress} />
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
