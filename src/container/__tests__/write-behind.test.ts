import { createWriteBehind } from '../reading/write-behind';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function reading() {
  const life = new AbortController();
  const behind = createWriteBehind(life.signal);
  const written = [];
  const fetch = (segment, write = async () => written.push(segment)) =>
    behind.during(behind.add(segment, Uint8Array.of(segment), write));
  return { life, behind, written, fetch };
}

test('segments wait in memory while a fetch is under way, and are written in the next pause', async () => {
  const { behind, written, fetch } = reading();
  await fetch(0);
  let arrive;
  const slow = behind.during(new Promise((resolve) => (arrive = resolve)));
  await fetch(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect([written, behind.held(1)]).toEqual([[], Uint8Array.of(1)]);

  arrive();
  await slow;
  await jest.advanceTimersByTimeAsync(10_000);
  expect([written, behind.held(1)]).toEqual([[0, 1], undefined]);
});

test('closing writes what waits, and what arrives later', async () => {
  const { life, written, fetch } = reading();
  await fetch(0);
  life.abort();
  expect(written).toEqual([0]);
  await fetch(1);
  expect(written).toEqual([0, 1]);
});

test('a long read stops for a disk that does not keep up', async () => {
  const { fetch } = reading();
  let taken = 0;
  void (async () => {
    for (; taken < 100; taken++) await fetch(taken, () => new Promise(() => {}));
  })();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(taken).toBe(23);
});
