import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useRightToLeft } from '../lib/translation';
import type { Tone } from './palettes';
import { makeStyles } from './theme';

/** Browsers scale `rem` with the user's text size, as phones scale every font size. */
export function fontSize(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

const sized = (size: number, line: number) => ({
  fontSize: fontSize(size),
  lineHeight: fontSize(line),
});

const variants = StyleSheet.create({
  title: { ...sized(26, 34), fontWeight: '700' },
  headline: { ...sized(24, 31), fontWeight: '800' },
  heading: { ...sized(17, 23), fontWeight: '700' },
  name: { ...sized(15, 21), fontWeight: '600' },
  body: sized(15, 22),
  label: { ...sized(14, 20), fontWeight: '600' },
  caption: { ...sized(13, 18), fontWeight: '500' },
  section: { ...sized(12, 17), fontWeight: '700', textTransform: 'uppercase' },
});

const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  center: { textAlign: 'center' },
});

const useTones = makeStyles((palette) => ({
  text: { color: palette.text },
  secondary: { color: palette.secondary },
  accent: { color: palette.accent },
  busy: { color: palette.busy },
  failure: { color: palette.failure },
  onAccent: { color: palette.onAccent },
  onStatus: { color: palette.onStatus },
}));

// Without it a browser lets one long word push a row wider than its parent.
const styles = StyleSheet.create({ text: { minWidth: 0 } });

/** The side on which the interface's lines begin. Phones mirror `left` by themselves. */
export function useLeadingSide(): 'left' | 'right' {
  return useRightToLeft() && Platform.OS === 'web' ? 'right' : 'left';
}

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }: Props) {
  const tones = useTones();
  const side = useLeadingSide();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      aria-level={rest.role === 'heading' ? 1 : undefined}
      style={[
        styles.text,
        variants[variant],
        alignments[centred ? 'center' : side],
        tones[tone],
        style,
      ]}
      {...rest}
    />
  );
}
