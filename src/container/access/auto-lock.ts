import type { Surroundings } from '../ports';

const errandGraceSeconds = 300;

/** Locks after time away from the app, even if no timer ran meanwhile or the clock was changed. */
export function createAutoLock(
  surroundings: Pick<Surroundings, 'now' | 'elapsed'>,
  seconds: () => number,
  lock: () => void,
) {
  let away: { wall: number; elapsed: number; allowedMs: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let errands = 0;

  function lockIfDue() {
    if (!away) return;
    const byWall = surroundings.now() - away.wall;
    const byElapsed = surroundings.elapsed() - away.elapsed;
    if (byWall < -1000 || Math.max(byWall, byElapsed) >= away.allowedMs) lock();
  }

  return {
    lockIfDue,
    left() {
      if (away) return;
      const allowedMs = Math.max(seconds(), errands > 0 ? errandGraceSeconds : 0) * 1000;
      away = { wall: surroundings.now(), elapsed: surroundings.elapsed(), allowedMs };
      // Phones stop timers in the background, so "at once" cannot wait for one.
      if (allowedMs === 0) lock();
      else timer = setTimeout(lock, allowedMs);
    },
    returned() {
      clearTimeout(timer);
      lockIfDue();
      away = null;
    },
    stop: () => clearTimeout(timer),
    async whileAway<Result>(task: () => Promise<Result>) {
      errands++;
      try {
        return await task();
      } finally {
        errands--;
      }
    },
  };
}
