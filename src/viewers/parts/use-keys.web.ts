import { useEffect, useEffectEvent } from 'react';
import type { KeyHandlers } from './use-keys';

const takesEveryKey = 'input, textarea, select, [aria-modal="true"]';
const takesSpace = 'button, a, [role="button"]';

/** Shortcuts that work wherever the focus is, unless what has it needs the key. */
export function useKeys(handlers: KeyHandlers): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return;
    const taken = event.key === ' ' ? `${takesEveryKey}, ${takesSpace}` : takesEveryKey;
    if (event.target instanceof Element && event.target.closest(taken)) return;
    const handler = handlers[event.key] ?? handlers[event.key.toLowerCase()];
    if (!handler) return;
    event.preventDefault();
    handler();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
