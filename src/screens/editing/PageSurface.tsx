import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Mark, Point } from '../../../contract/editing';
import { dotted } from '../../lib/format';
import { MemoryImage } from '../../platform/image';
import { browserOnly } from '../../ui/browser-only';
import { MarkLayer } from './MarkLayer';
import { markOf, onPage } from './strokes';

interface Props {
  page: number;
  picture: Uint8Array;
  width: number;
  height: number;
  marks: Mark[];
  chosen?: Mark;
  /** Without one, touches are left to scrolling. */
  tool: Mark['kind'] | null;
  onMark(mark: Mark): void;
}

/** One page to draw on. It uses React Native's own responder, which phones and browsers share. */
export function PageSurface({ page, picture, width, height, tool, ...props }: Props) {
  const { t } = useTranslation();
  const stroke = useRef({ left: 0, top: 0, path: [] as Point[] });
  const [drawn, setDrawn] = useState<Mark | null>(null);

  // `locationX` belongs to whatever is under the finger, so only the first touch can use it.
  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    stroke.current = { left: pageX - locationX, top: pageY - locationY, path: [] };
    extend(event);
  }

  function extend({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { left, top, path } = stroke.current;
    path.push([onPage((pageX - left) / width), onPage((pageY - top) / height)]);
    setDrawn(tool && markOf(tool, page, [...path]));
  }

  function end() {
    const mark = tool && markOf(tool, page, stroke.current.path);
    setDrawn(null);
    if (mark) props.onMark(mark);
  }

  return (
    <View
      testID="annotation-page"
      style={[{ width, height }, tool !== null && drawing]}
      onStartShouldSetResponder={() => tool !== null}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={extend}
      onResponderRelease={end}
      onResponderTerminate={end}
      {...(tool && leavesFocus)}
    >
      <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
        <MemoryImage
          bytes={picture}
          mimeType="image/jpeg"
          fit="contain"
          label={dotted(t('viewer.pdf.page'), String(page))}
          style={StyleSheet.absoluteFill}
        />
        <MarkLayer
          marks={drawn ? [...props.marks, drawn] : props.marks}
          {...{ width, height }}
          chosen={props.chosen}
        />
      </View>
    </View>
  );
}

// A browser follows a tap with a mouse press, which would take the focus from a new note's field.
const leavesFocus = browserOnly({ onMouseDown: (event: MouseEvent) => event.preventDefault() });
const drawing = browserOnly({ userSelect: 'none', touchAction: 'none', cursor: 'crosshair' });

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
