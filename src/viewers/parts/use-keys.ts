/** By `KeyboardEvent.key`, with letters in lower case. A null handler leaves its key alone. */
export type KeyHandlers = Record<string, (() => void) | null>;

/** Phones have no shortcuts. */
export function useKeys(_handlers: KeyHandlers): void {}
