import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  ScrollView,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRightToLeft } from '../lib/translation';
import { browserOnly } from './browser-only';
import { useDragToClose } from './drag-to-close';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Text } from './Text';
import { makeStyles, metrics, useWide } from './theme';

/** The point in the window from which a popover hangs. */
export interface Anchor {
  x: number;
  y: number;
}

/** Under the control that was pressed, by pointer or by key. */
export function anchorOf(event?: GestureResponderEvent): Anchor | undefined {
  const control = (event?.currentTarget ?? event?.target) as Partial<Element> | undefined;
  const box = control?.getBoundingClientRect?.();
  return box && { x: box.left + box.width / 2, y: box.bottom + 4 };
}

const popoverWidth = 320;
const margin = 12;

interface Props {
  title: string;
  /** Shown in place of the title. */
  header?: ReactNode;
  /** On wide screens the sheet is a popover here, or else a centred panel. */
  anchor?: Anchor;
  /** For content that scrolls by itself: the sheet takes a fixed height. */
  tall?: boolean;
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Sheet({ title, header, anchor, tall, footer, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const rightToLeft = useRightToLeft();
  const [height, setHeight] = useState(0);
  const popover = wide && anchor;
  const within = (wanted: number, room: number) =>
    Math.max(margin, Math.min(wanted, room - margin));
  const fromStart = (rightToLeft ? window.width - (anchor?.x ?? 0) : anchor?.x) ?? 0;
  const fitsAfter = fromStart + popoverWidth < window.width;
  const drag = useDragToClose(onClose);
  const place = popover && {
    start: within(
      fitsAfter ? fromStart - 22 : fromStart + 22 - popoverWidth,
      window.width - popoverWidth,
    ),
    top: within(anchor.y, window.height - insets.bottom - height),
  };
  return (
    <Layer
      label={title}
      onClose={onClose}
      dimmed={!popover}
      style={[wide ? styles.centred : styles.low, { paddingTop: insets.top + 24 }]}
    >
      <Animated.View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[
          styles.panel,
          wide ? styles.floating : [styles.docked, { paddingBottom: insets.bottom + 8 }],
          place && [styles.popover, place],
          tall && styles.tall,
          { transform: [{ translateY: drag.offset }] },
        ]}
      >
        <View style={[styles.head, !wide && styles.grip]} {...(!wide && drag.handlers)}>
          {!wide && <View style={styles.handle} />}
          <View style={styles.grow}>
            {header ?? (
              <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
          <IconButton
            icon="close"
            shape="bare"
            tone="secondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {tall ? (
          <View style={styles.grow}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Layer>
  );
}

const useStyles = makeStyles((palette) => ({
  low: { justifyContent: 'flex-end', alignItems: 'center', paddingHorizontal: 8 },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: 24 },
  panel: {
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  docked: {
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderBottomWidth: 0,
  },
  floating: {
    width: 440,
    paddingVertical: 8,
    borderRadius: metrics.radius,
    boxShadow: `0 10px 32px ${palette.shadow}`,
  },
  popover: { position: 'absolute', width: popoverWidth, maxHeight: '94%' },
  tall: { height: 600 },
  handle: {
    position: 'absolute',
    top: 8,
    start: '50%',
    marginStart: -20,
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.track,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: metrics.gutter,
    paddingEnd: 6,
    paddingVertical: 6,
  },
  grip: { paddingTop: 18, userSelect: 'none', ...browserOnly({ touchAction: 'none' }) },
  grow: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: metrics.gutter, paddingTop: 12, paddingBottom: 8 },
}));
