import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PixelSize } from '../../platform/image-types';
import { useKeys } from '../parts/use-keys';
import { useWheel } from './use-wheel';
import {
  centre,
  confined,
  fitInto,
  movedBy,
  toggled,
  unzoomed,
  zoomedBy,
  type Point,
} from './zoom';

export interface StageControls {
  zoomIn(): void;
  zoomOut(): void;
}

interface Props {
  /** Null until it is known. The children then fill the stage, unseen. */
  picture: PixelSize | null;
  drawing: boolean;
  ref: Ref<StageControls>;
  onTap(): void;
  /** To the picture that lies on that side, if there is one. */
  left: (() => void) | null;
  right: (() => void) | null;
  children: ReactNode;
}

const zoomStep = 1.5;
const keyStep = 80;
const swipeDistance = 70;
const largestTexture = 4096;

/** Pinch, drag, double tap, wheel and keys for a picture, and a swipe to the next. */
export function ZoomStage({ picture, drawing, ref, onTap, left, right, children }: Props) {
  const view = useRef<View>(null);
  const [stage, setStage] = useState<PixelSize>({ width: 1, height: 1 });
  const [chosen, setZoom] = useState(unzoomed);
  const [swipe, setSwipe] = useState(0);
  const [pinchedFrom, setPinchedFrom] = useState<number | null>(null);
  // A pinch that ends on the whole picture must not count as a swipe.
  const [pinched, setPinched] = useState(false);
  const fit = fitInto(stage, picture ?? stage, drawing);
  const zoom = confined(chosen, fit);
  const whole = zoom.scale === 1;

  const fromCentre = (x: number, y: number) => ({
    x: x - stage.width / 2,
    y: y - stage.height / 2,
  });
  const zoomBy = (factor: number, focus: Point) =>
    setZoom((now) => zoomedBy(confined(now, fit), factor, focus, fit));
  const moveBy = (x: number, y: number) => setZoom((now) => movedBy(now, { x, y }, fit));
  const fitsAcross = fit.shown.width * zoom.scale <= stage.width + 1;

  const zoomIn = () => zoomBy(zoomStep, centre);
  const zoomOut = () => zoomBy(1 / zoomStep, centre);

  useImperativeHandle(ref, () => ({ zoomIn, zoomOut }));
  useWheel(view, zoomBy);
  useKeys({
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    '0': () => setZoom(() => unzoomed),
    ArrowLeft: fitsAcross ? left : () => moveBy(keyStep, 0),
    ArrowRight: fitsAcross ? right : () => moveBy(-keyStep, 0),
    ArrowUp: whole ? null : () => moveBy(0, keyStep),
    ArrowDown: whole ? null : () => moveBy(0, -keyStep),
  });

  const pinch = Gesture.Pinch()
    .withTestId('image-pinch')
    .runOnJS(true)
    .onStart(() => {
      setPinchedFrom(zoom.scale);
      setPinched(true);
    })
    .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, fromCentre(focalX, focalY)))
    .onFinalize(() => setPinchedFrom(null));
  const drag = Gesture.Pan()
    .withTestId('image-drag')
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => setPinched(false))
    .onChange(({ changeX, changeY }) => {
      if (whole && !pinched) setSwipe((now) => now + changeX);
      else moveBy(changeX, changeY);
    })
    .onEnd(({ translationX, translationY }, completed) => {
      const across = Math.abs(translationX) > Math.max(swipeDistance, Math.abs(translationY));
      if (completed && whole && !pinched && across) (translationX > 0 ? left : right)?.();
    })
    .onFinalize(() => setSwipe(0));
  const doubleTap = Gesture.Tap()
    .withTestId('image-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(40)
    .onStart(({ x, y }) => setZoom((now) => toggled(now, fromCentre(x, y), fit)));
  const tap = Gesture.Tap().runOnJS(true).maxDistance(10).onStart(onTap);
  const gestures = Gesture.Race(
    Gesture.Simultaneous(pinch, drag),
    Gesture.Exclusive(doubleTap, tap),
  );

  const detail = detailFor(pinchedFrom ?? zoom.scale, fit.shown);
  const resisted = (swipe > 0 ? left : right) ? swipe : swipe / 4;
  return (
    <GestureDetector gesture={gestures}>
      <View
        ref={view}
        testID="image-stage"
        collapsable={false}
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width * layout.height > 0 && setStage(layout)
        }
      >
        <View
          testID="image-drawn"
          style={{
            width: fit.shown.width * detail,
            height: fit.shown.height * detail,
            opacity: picture ? 1 : 0,
            transform: [
              { translateX: zoom.x + resisted },
              { translateY: zoom.y },
              { scale: zoom.scale / detail },
            ],
          }}
        >
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

/** A phone decodes a picture at the size of its view, so a zoomed one needs a larger view. */
function detailFor(scale: number, shown: PixelSize): number {
  if (Platform.OS === 'web') return 1;
  const most = largestTexture / (Math.max(shown.width, shown.height) * PixelRatio.get());
  return Math.max(1, Math.min(2 ** Math.ceil(Math.log2(scale)), most));
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
