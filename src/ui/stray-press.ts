import type { GestureResponderEvent } from 'react-native';

const doublePress = { ms: 300, points: 24 };

let last = { control: '', pageX: NaN, pageY: NaN, timestamp: NaN };

/** Notes a press, and says whether it is the second of a double one that began on another control. */
export function isStray(control: string, event?: GestureResponderEvent): boolean {
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
  // A browser counts the clicks itself.
  const { detail } = (event?.nativeEvent ?? {}) as { detail?: number };
  const isSecond =
    detail === undefined
      ? timestamp - last.timestamp < doublePress.ms &&
        Math.hypot(pageX - last.pageX, pageY - last.pageY) < doublePress.points
      : detail > 1;
  if (isSecond && control !== last.control) return true;
  last = { control, pageX, pageY, timestamp };
  return false;
}
