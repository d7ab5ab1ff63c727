import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const farEnough = 80;

/** Lets a sheet follow a finger down, and closes it if it is let go far or fast enough. */
export function useDragToClose(onClose: () => void) {
  const [dismissed, setDismissed] = useState(false);
  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy, vy }) =>
        dy > farEnough || (dy > 16 && vy > 0.6) ? setDismissed(true) : offset.setValue(0),
      onPanResponderTerminate: () => offset.setValue(0),
    });
    return { offset, handlers: panHandlers };
  });
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (dismissed) close();
  }, [dismissed]);
  return drag;
}
