import type { Surroundings } from '../ports';
import { ignoreFailure } from '../tasks';
import type { ClockMark, StoredRecord } from './records';

/** Travellers set the clock where they should set the time zone, and are then corrected. */
const toleratedSetBackMs = 15 * 60 * 60_000;
const savedEveryMs = 30_000;

export interface Clock {
  /** Server time as far as the device can tell. Only the server can move it back. */
  now(): number;
  /** The wall clock is behind where it has been, so how much time has passed is unknown. */
  setBack(): boolean;
  correct(serverTime: number): void;
  /** Stores the mark if it has moved, so that a restart cannot forget the time that has passed. */
  keep(): Promise<void>;
}

export function createClock(
  surroundings: Pick<Surroundings, 'now' | 'elapsed'>,
  record: StoredRecord<ClockMark>,
): Clock {
  let mark: ClockMark | null = null;
  let elapsedAtMark = 0;

  function advance(): ClockMark | null {
    const elapsed = surroundings.elapsed();
    const before = mark ? { ...mark, wall: mark.wall + elapsed - elapsedAtMark } : record.value;
    elapsedAtMark = elapsed;
    if (!before) return null;
    const wall = surroundings.now();
    const behind = before.wall - wall;
    // A small step back moves into the offset, so that time goes on from where it had come.
    mark =
      behind > 1000 && behind <= toleratedSetBackMs
        ? { wall, offset: before.offset + behind }
        : { ...before, wall: Math.max(before.wall, wall) };
    return mark;
  }

  async function keep(current = advance()) {
    if (!current) return;
    const saved = record.value;
    const moved = saved
      ? Math.abs(current.wall - saved.wall) + Math.abs(current.offset - saved.offset)
      : Infinity;
    if (moved >= savedEveryMs) await record.set(current).catch(ignoreFailure);
  }

  /** A time that anything was decided by is stored, so that a restart cannot take it back. */
  function read() {
    const current = advance();
    void keep(current);
    return current;
  }

  return {
    keep: () => keep(),
    now() {
      const current = read();
      return current ? Math.floor(current.wall + current.offset) : surroundings.now();
    },
    setBack() {
      const current = read();
      return !current || surroundings.now() < current.wall - toleratedSetBackMs;
    },
    correct(serverTime) {
      const wall = surroundings.now();
      mark = { wall, offset: serverTime - wall };
      elapsedAtMark = surroundings.elapsed();
      void keep(mark);
    },
  };
}
