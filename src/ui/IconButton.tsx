import { Icon, type IconName } from './Icon';
import type { Tone } from './palettes';
import { makeStyles, metrics } from './theme';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconName;
  label: string;
  /** `round` is the Viewer's translucent button. */
  shape?: 'square' | 'round' | 'bare';
  tone?: Tone;
  size?: number;
  /** Marks a setting that is in force, such as a filter. */
  active?: boolean;
}

export function IconButton(props: Props) {
  const { icon, label, shape = 'square', tone, size, active, style, ...rest } = props;
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      style={[styles.button, styles[shape], active && styles.active, style]}
      {...rest}
    >
      <Icon name={icon} size={size} tone={active ? 'onAccent' : tone} />
    </Touch>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    width: metrics.target,
    height: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: {
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.tile,
  },
  round: { borderRadius: metrics.target / 2, backgroundColor: palette.tile },
  bare: { borderRadius: metrics.target / 2 },
  active: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
}));
