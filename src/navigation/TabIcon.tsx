import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { makeStyles } from '../ui/theme';

/** With a dot on its corner while something waits behind the tab. */
export function TabIcon({ marked, ...icon }: ComponentProps<typeof Icon> & { marked?: boolean }) {
  const styles = useStyles();
  return (
    <View>
      <Icon {...icon} />
      {marked && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  dot: {
    position: 'absolute',
    top: -3,
    end: -4,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: palette.failure,
  },
}));
