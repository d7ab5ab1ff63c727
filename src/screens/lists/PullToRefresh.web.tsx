// react-native-web's RefreshControl does nothing, so touch screens get this one.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';
import { makeStyles, usePalette } from '../../ui/theme';

const enough = 90;

export function PullToRefresh({ refreshing, onRefresh, style, children }: RefreshControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = usePalette();
  const start = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);
  const fingerY = (event: GestureResponderEvent) => event.nativeEvent.touches[0]?.pageY ?? 0;
  const reach = refreshing ? 1 : Math.min(1, pulled / enough);
  return (
    <View
      style={style}
      onTouchStart={(event) => {
        const scroller = (event.currentTarget as unknown as Element).firstElementChild;
        start.current = scroller?.scrollTop === 0 ? fingerY(event) : null;
      }}
      onTouchMove={(event) => start.current !== null && setPulled(fingerY(event) - start.current)}
      onTouchCancel={() => setPulled(0)}
      onTouchEnd={() => {
        if (pulled >= enough) onRefresh?.();
        setPulled(0);
      }}
    >
      {children}
      {reach > 0 && (
        <View style={[styles.disc, { opacity: reach, top: reach * 16 }]}>
          <ActivityIndicator aria-label={t('common.loading')} color={accent} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    padding: 10,
    borderRadius: 20,
    backgroundColor: palette.raised,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
}));
