import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { anchorOf, Sheet, type Anchor } from '../../ui/Sheet';
import { SheetRow } from '../../ui/SheetRow';
import { Text } from '../../ui/Text';
import { makeStyles, usePalette, useReducedMotion } from '../../ui/theme';
import { RoundButton } from '../parts/RoundButton';
import type { Chrome } from '../types';

interface Props extends Pick<Chrome, 'status' | 'buttons' | 'menu' | 'overlay' | 'faded'> {
  name: string;
  /** A print job or a hand-over is being prepared. */
  busy?: boolean;
  onBack(): void;
}

function useOpacity(faded: boolean) {
  const [opacity] = useState(() => new Animated.Value(1));
  const duration = useReducedMotion() ? 0 : 200;
  const everFaded = useRef(false);
  useEffect(() => {
    everFaded.current ||= faded;
    if (!everFaded.current) return;
    const useNativeDriver = Platform.OS !== 'web';
    const fade = Animated.timing(opacity, { toValue: faded ? 0 : 1, duration, useNativeDriver });
    fade.start();
    return () => fade.stop();
  }, [opacity, faded, duration]);
  return opacity;
}

export function ViewerHeader({ name, status, buttons, menu = [], overlay, ...props }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top + 8;
  const [menuAt, setMenuAt] = useState<{ anchor?: Anchor } | null>(null);
  const faded = Boolean(overlay && props.faded && !menuAt);
  const opacity = useOpacity(faded);
  return (
    <Animated.View
      style={[
        styles.header,
        overlay && styles.overlay,
        faded && styles.untouchable,
        { paddingTop, opacity },
      ]}
    >
      <RoundButton icon="arrow-back" label={t('common.back')} onPress={props.onBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="name" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {status ? (
          <Text testID="viewer-status" variant="caption" tone="secondary" numberOfLines={1}>
            {status}
          </Text>
        ) : null}
      </View>
      {props.busy && <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} />}
      {buttons?.map(({ icon, label, onPress }) => (
        <RoundButton key={label} icon={icon} label={label} onPress={() => onPress()} />
      ))}
      {menu.length > 0 && (
        <RoundButton
          testID="viewer-menu"
          icon="ellipsis-vertical"
          label={t('viewer.more')}
          onPress={(event) => setMenuAt({ anchor: anchorOf(event) })}
        />
      )}
      {menuAt && (
        <Sheet title={name} anchor={menuAt.anchor} onClose={() => setMenuAt(null)}>
          {menu.map(({ icon, label, onPress }) => (
            <SheetRow
              key={label}
              icon={icon}
              label={label}
              onPress={() => {
                setMenuAt(null);
                onPress();
              }}
            />
          ))}
        </Sheet>
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles((palette) => ({
  header: { zIndex: 2, flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8 },
  overlay: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: palette.scrim },
  untouchable: { pointerEvents: 'none' },
  titles: { flex: 1, minWidth: 0 },
}));
