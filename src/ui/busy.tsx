import { EventEmitter } from 'eventemitter3';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { makeStyles, metrics, usePalette } from './theme';

const slowAfterMilliseconds = 500;
const slowCalls = new EventEmitter<{ change: [] }>();
let slowCount = 0;

/** Covers the app with a spinner if the work turns out to be slow. */
export async function whileBusy<Result>(work: Promise<Result>): Promise<Result> {
  let slow = false;
  const count = (step: number) => {
    slowCount += step;
    slowCalls.emit('change');
  };
  const timer = setTimeout(() => {
    slow = true;
    count(1);
  }, slowAfterMilliseconds);
  try {
    return await work;
  } finally {
    clearTimeout(timer);
    if (slow) count(-1);
  }
}

export function BusyOutlet() {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [visible, setVisible] = useState(false);
  useEffect(() => {
    const follow = () => setVisible(slowCount > 0);
    slowCalls.on('change', follow);
    return () => void slowCalls.off('change', follow);
  }, []);
  if (!visible) return null;
  return (
    <Spinner visible spinnerKey="busy" overlayColor={palette.scrim}>
      <View style={styles.badge}>
        <ActivityIndicator size="large" aria-label={t('common.loading')} color={palette.accent} />
      </View>
    </Spinner>
  );
}

const useStyles = makeStyles((palette) => ({
  badge: {
    margin: 'auto',
    padding: 24,
    borderRadius: metrics.radius,
    backgroundColor: palette.raised,
  },
}));
