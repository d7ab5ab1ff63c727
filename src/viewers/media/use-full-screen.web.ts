import { useEffect, useSyncExternalStore } from 'react';
import type { FullScreen } from './use-full-screen';

const isOn = () => Boolean(document.fullscreenElement);
const leave = () => void (isOn() && document.exitFullscreen());

function subscribe(listener: () => void) {
  document.addEventListener('fullscreenchange', listener);
  return () => document.removeEventListener('fullscreenchange', listener);
}

/**
 * The page goes full screen with the Viewer stretched over it. The video alone would lose its
 * watermark and gain the browser's controls, and the Viewer alone would hide its sheets.
 */
export function useFullScreen(): FullScreen | null {
  const on = useSyncExternalStore(subscribe, isOn);
  useEffect(() => {
    const pane = document.getElementById('viewer-pane');
    if (!on || !pane) return;
    Object.assign(pane.style, { position: 'fixed', inset: '0' });
    return () => void Object.assign(pane.style, { position: '', inset: '' });
  }, [on]);
  useEffect(() => leave, []);
  if (!document.fullscreenEnabled) return null;
  return { on, toggle: on ? leave : () => void document.documentElement.requestFullscreen() };
}
