import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, metrics, usePalette } from './theme';

interface Props {
  icon: IconName;
  text: string;
  tone?: 'secondary' | 'accent' | 'busy';
  /** Buttons at the end. */
  children?: ReactNode;
}

/** A state that lasts, such as being offline. */
export function Banner({ icon, text, tone = 'secondary', children }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const backgroundColor = tone === 'secondary' ? palette.track : palette[`${tone}Tint`];
  return (
    <View role="status" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={17} tone={tone} />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: metrics.gutter,
    marginBottom: 8,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  text: { flex: 1, paddingVertical: 9 },
}));
