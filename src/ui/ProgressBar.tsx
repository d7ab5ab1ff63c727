import { View } from 'react-native';
import { makeStyles } from './theme';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.track },
  fill: { height: 6, borderRadius: 3, backgroundColor: palette.accentFill },
}));
