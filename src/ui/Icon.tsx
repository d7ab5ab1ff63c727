import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useRightToLeft } from '../lib/translation';
import type { Tone } from './palettes';
import { usePalette } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const pointsAlongTheLine = /^(chevron|arrow)-(back|forward|undo)|^log-(in|out)/;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: Props) {
  const mirrored = useRightToLeft() && pointsAlongTheLine.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
      style={mirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
