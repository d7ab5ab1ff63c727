import { EventEmitter } from 'eventemitter3';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { hasCode } from '../../contract/errors';
import { errorText } from '../lib/translation';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles, metrics, usePalette } from './theme';

export interface Toast {
  text: string;
  tone?: 'accent' | 'busy' | 'failure';
  action?: { label: string; onPress(): void };
  /** Dropped if another toast is on show. */
  yields?: boolean;
}

const toasts = new EventEmitter<{ show: [Toast]; lift: [height: number] }>();

/** Replaces the toast on show. One raised while the container is not open is dropped. */
export function showToast(toast: Toast): void {
  toasts.emit('show', toast);
}

export function showFailure(error: unknown): void {
  if (hasCode(error, 'cancelled', 'container_closed')) return;
  showToast({ text: errorText(error), tone: 'failure' });
}

/** Keeps toasts above something of this height that floats where they appear. */
export function useToastsAbove(height: number): void {
  useEffect(() => {
    if (height === 0) return;
    toasts.emit('lift', height + 8);
    return () => void toasts.emit('lift', 0);
  }, [height]);
}

export function ToastOutlet({ bottom }: { bottom: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [toast, setToast] = useState<Toast | null>(null);
  const [lift, setLift] = useState(0);
  useEffect(() => {
    const show = (next: Toast) => setToast((shown) => (shown && next.yields ? shown : next));
    toasts.on('show', show).on('lift', setLift);
    return () => void toasts.off('show', show).off('lift', setLift);
  }, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const needsTime = toast.action || toast.tone === 'failure';
    const timer = setTimeout(() => setToast(null), needsTime ? 12_000 : 5000);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" style={[styles.outlet, { bottom: bottom + lift }]}>
      {toast && (
        <View style={styles.toast}>
          <View style={[styles.stripe, { backgroundColor: palette[toast.tone ?? 'accent'] }]} />
          <Text variant="label" numberOfLines={5} style={styles.text}>
            {toast.text}
          </Text>
          {toast.action && (
            <Button
              kind="plain"
              label={toast.action.label}
              onPress={() => {
                setToast(null);
                toast.action?.onPress();
              }}
            />
          )}
          <IconButton
            icon="close"
            shape="bare"
            tone="secondary"
            label={t('common.dismiss')}
            onPress={() => setToast(null)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  outlet: {
    position: 'absolute',
    start: metrics.gutter,
    end: metrics.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 520,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: 4,
    overflow: 'hidden',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
    boxShadow: `0 6px 20px ${palette.shadow}`,
  },
  stripe: { width: 4, alignSelf: 'stretch' },
  text: { flex: 1, paddingHorizontal: 12, paddingVertical: 10, fontWeight: '500' },
}));
