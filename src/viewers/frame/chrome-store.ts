import { shallowEqual } from 'react-redux';
import { createNotifier } from '../../lib/notifier';
import type { Chrome } from '../types';

/** Lets the header follow a viewer without that viewer rendering again. */
export function createChromeStore() {
  let chrome: Chrome = {};
  const { notify, subscribe } = createNotifier();
  return {
    get: () => chrome,
    set(next: Chrome) {
      if (shallowEqual(chrome, next)) return;
      chrome = next;
      notify();
    },
    subscribe,
  };
}

export type ChromeStore = ReturnType<typeof createChromeStore>;
