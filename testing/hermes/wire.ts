// Calls from the Hermes VM to Node travel as lines of JSON, with bytes and functions marked.
import { fromByteArray, toByteArray } from 'base64-js';

export type Callable = (...args: unknown[]) => unknown;

export const encode = (message: unknown, idOf?: (callable: Callable) => number): string =>
  JSON.stringify(message, (_key, value: unknown) => {
    if (value instanceof Uint8Array) return { $bytes: fromByteArray(value) };
    return typeof value === 'function' ? { $function: idOf?.(value as Callable) } : value;
  });

export const decode = <Message>(line: string, callableOf?: (id: number) => Callable): Message =>
  JSON.parse(line, (_key, value: { $bytes?: string; $function?: number } | null) => {
    if (value?.$bytes !== undefined) return toByteArray(value.$bytes);
    return value?.$function === undefined ? value : callableOf?.(value.$function);
  });

export interface Call {
  id: number;
  target: number;
  args: unknown[];
}

export interface Reply {
  id: number;
  value?: unknown;
  error?: string;
}
