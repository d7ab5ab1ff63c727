import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { makeStyles, usePalette } from './theme';

export interface Badge {
  icon: IconName;
  tone: 'accent' | 'busy' | 'failure' | 'secondary';
}

interface Props {
  icon?: IconName;
  badge?: Badge | null;
  /** A KindIcon or a thumbnail, in place of `icon`. */
  children?: ReactNode;
}

export function Tile({ icon, badge, children }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden>
      <View style={styles.tile}>
        {icon ? <Icon name={icon} size={24} tone="accent" /> : children}
      </View>
      {badge && (
        <View style={[styles.badge, { backgroundColor: palette[badge.tone] }]}>
          <Icon name={badge.icon} size={11} tone="onStatus" />
        </View>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles((palette) => ({
  tile: {
    ...centred,
    width: 48,
    height: 48,
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.tile,
  },
  badge: {
    ...centred,
    position: 'absolute',
    end: -5,
    bottom: -5,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: palette.page,
  },
}));
