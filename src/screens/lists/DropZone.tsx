import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChosenFile } from '../../container/ports';
import { watchDrops } from '../../platform/dropped-files';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';

interface Props {
  /** What a drop will do, or why it will not. */
  text: string;
  /** Absent where the user may not upload. */
  onDrop?(files: ChosenFile[]): void;
  children: ReactNode;
}

export function DropZone({ text, onDrop, children }: Props) {
  const styles = useStyles();
  const zone = useRef<View>(null);
  const [over, setOver] = useState(false);
  useEffect(() => {
    if (!zone.current) return;
    return watchDrops(zone.current, { onHover: setOver, onDrop: (files) => onDrop?.(files) });
  }, [onDrop]);
  return (
    <View ref={zone} style={styles.fill}>
      {children}
      {over && (
        <View style={[StyleSheet.absoluteFill, styles.target, !onDrop && styles.refusing]}>
          <Icon
            name={onDrop ? 'cloud-upload-outline' : 'ban-outline'}
            size={48}
            tone={onDrop ? 'accent' : 'failure'}
          />
          <Text variant="heading" centred numberOfLines={3} style={styles.text}>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  fill: { flex: 1 },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    margin: 10,
    padding: 24,
    borderRadius: metrics.radius,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
    opacity: 0.95,
    pointerEvents: 'none',
  },
  refusing: { borderColor: palette.failure, backgroundColor: palette.failureTint },
  text: { maxWidth: '100%' },
}));
