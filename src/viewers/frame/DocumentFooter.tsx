import { useSyncExternalStore, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ChromeStore } from './chrome-store';

const shortWindow = 480;

/** Gives way to a picture in full screen, or on a phone that is held sideways. */
export function DocumentFooter(props: { chromeStore: ChromeStore; children: ReactNode }) {
  const { subscribe, get } = props.chromeStore;
  const { overlay, fullScreen } = useSyncExternalStore(subscribe, get);
  const short = useWindowDimensions().height < shortWindow;
  return fullScreen || (overlay && short) ? null : props.children;
}
