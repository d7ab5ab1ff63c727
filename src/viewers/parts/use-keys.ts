import { useClaimedKey } from './use-claimed-key';

/** By `KeyboardEvent.key`, with letters in lower case. A null handler leaves its key alone. */
export type KeyHandlers = Record<string, (() => void) | null>;

const takesEveryKey = 'input, textarea, select';
const takesSpace = 'button, a, [role="button"]';

/** A browser's shortcuts, which work wherever the focus is unless what has it needs the key. */
export function useKeys(handlers: KeyHandlers): void {
  const handlerOf = ({ key }: KeyboardEvent) => handlers[key] ?? handlers[key.toLowerCase()];
  useClaimedKey(
    (event) => {
      if (event.ctrlKey || event.metaKey || event.altKey) return false;
      const takers = event.key === ' ' ? `${takesEveryKey}, ${takesSpace}` : takesEveryKey;
      const taken = event.target instanceof Element && event.target.closest(takers);
      return !taken && Boolean(handlerOf(event));
    },
    (event) => handlerOf(event)?.(),
  );
}
