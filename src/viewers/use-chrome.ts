import { useLayoutEffect } from 'react';
import type { Chrome, ViewerFrame } from './types';

/** Keeps the header in step with a viewer. The header renders apart, so this cannot loop. */
export function useChrome(frame: ViewerFrame, chrome: Chrome): void {
  useLayoutEffect(() => frame.setChrome(chrome));
  useLayoutEffect(() => () => frame.setChrome({}), [frame]);
}
