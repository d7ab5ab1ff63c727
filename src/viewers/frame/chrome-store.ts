import type { Chrome } from '../types';

/** Lets the header follow a viewer without that viewer rendering again. */
export function createChromeStore() {
  let chrome: Chrome = {};
  const listeners = new Set<() => void>();
  return {
    get: () => chrome,
    set(next: Chrome) {
      chrome = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type ChromeStore = ReturnType<typeof createChromeStore>;
