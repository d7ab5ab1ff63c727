import { setTimeout as pause } from 'node:timers/promises';

/** Asks until `check` has an answer, and gives it. */
export async function eventually<Value>(check: () => Value | Promise<Value>) {
  for (const giveUp = Date.now() + 120_000; Date.now() < giveUp; await pause(25)) {
    const value = await check();
    if (value) return value;
  }
  throw new Error(`Never true: ${check}`);
}
