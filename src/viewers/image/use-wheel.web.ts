import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import type { OnWheel } from './use-wheel';

/** Zooms by the wheel, and by a touchpad pinch, which arrives as small turns with Control. */
export function useWheel(stage: RefObject<View | null>, onWheel: OnWheel): void {
  const zoom = useEffectEvent(onWheel);
  useEffect(() => {
    const element = stage.current as unknown as HTMLElement;
    const listener = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      const turn = Math.max(-40, Math.min(40, event.deltaY * (event.ctrlKey ? 1 : 0.3)));
      const focus = { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
      zoom(Math.exp(-turn / 100), focus);
    };
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [stage]);
}
