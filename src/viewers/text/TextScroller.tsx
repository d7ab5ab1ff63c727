import { memo, useCallback, useLayoutEffect, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { percentText } from '../../lib/format';
import { fontSize } from '../../ui/Text';
import { makeStyles, metrics } from '../../ui/theme';
import { useKeys } from '../parts/use-keys';
import type { Chrome, ViewerFrame } from '../types';
import { useChrome } from '../use-chrome';
import { useLoaded } from '../use-loaded';
import { followEvent, openWindow, progressOf, type WindowEvent } from './block-window';
import { runsOf, type TextFile } from './text-blocks';

interface Shared {
  file: TextFile;
  frame: ViewerFrame;
  selectable: boolean;
}

interface BlockProps extends Shared {
  index: number;
  top: number | null;
  report(event: WindowEvent): void;
}

const Block = memo(function Block({ file, frame, selectable, index, top, report }: BlockProps) {
  const styles = useStyles();
  const runs = useLoaded(
    frame,
    useCallback(() => file.block(index).then(runsOf), [file, index]),
  );
  if (!runs) return null;
  return (
    <View
      style={[styles.block, top === null ? styles.unplaced : { top }]}
      onLayout={({ nativeEvent }) =>
        report({ type: 'measured', index, height: nativeEvent.layout.height })
      }
    >
      {runs.map((run, place) => (
        <Text key={place} selectable={selectable} style={styles.text}>
          {run}
        </Text>
      ))}
    </View>
  );
});

/** Text of any size, of which only the part near the view is read. */
export function TextScroller({ chrome, ...shared }: Shared & { chrome: Chrome }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { file, frame } = shared;
  const scroller = useRef<ScrollView>(null);
  const [window, report] = useReducer(followEvent, file.blockCount, openWindow);
  useLayoutEffect(() => {
    if (window.move) scroller.current?.scrollTo({ y: window.move.to, animated: false });
  }, [window.move]);

  const long = file.blockCount > 1;
  const jump = (fraction: number) => () => report({ type: 'jumped', fraction });
  useKeys(long ? { Home: jump(0), End: jump(1) } : {});
  useChrome(frame, {
    ...chrome,
    ...(long && {
      status: percentText(progressOf(window)),
      buttons: [
        { icon: 'arrow-up', label: t('viewer.text.toStart'), onPress: jump(0) },
        { icon: 'arrow-down', label: t('viewer.text.toEnd'), onPress: jump(1) },
      ],
    }),
  });

  return (
    <ScrollView
      ref={scroller}
      testID="viewer-text"
      tabIndex={0}
      indicatorStyle="white"
      style={[styles.scroller, { marginBottom: useSafeAreaInsets().bottom }]}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        report({ type: 'scrolled', scrollTop: nativeEvent.contentOffset.y })
      }
      onLayout={({ nativeEvent }) =>
        report({ type: 'resized', viewHeight: nativeEvent.layout.height })
      }
    >
      <View style={[styles.content, { height: window.contentHeight }]}>
        {window.placed.map(({ index, top }) => (
          <Block key={index} {...shared} index={index} top={top} report={report} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  scroller: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { overflow: 'hidden' },
  block: { position: 'absolute', start: metrics.gutter, end: metrics.gutter, minHeight: 1 },
  unplaced: { top: 0, opacity: 0 },
  text: {
    minHeight: fontSize(20),
    color: palette.text,
    fontSize: fontSize(13),
    lineHeight: fontSize(20),
    fontFamily: Platform.select({
      ios: 'Menlo',
      web: 'ui-monospace, Menlo, Consolas, monospace',
      default: 'monospace',
    }),
  },
}));
