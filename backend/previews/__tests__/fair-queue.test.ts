import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as turn } from 'node:timers/promises';
import { createFairQueue, type Demand } from '../fair-queue';

function watchedQueue() {
  const queue = createFairQueue();
  const running = new Map<string, () => void>();
  return {
    queue,
    running: () => [...running.keys()],
    add(name: string, userId: string, urgency: Demand['urgency']) {
      const demand = { userId, urgency };
      void queue.run(demand, () => new Promise<void>((resolve) => running.set(name, resolve)));
      return demand;
    },
    async finish(name: string) {
      running.get(name)!();
      running.delete(name);
      await turn();
    },
  };
}

test('a user whose jobs all hang delays no other user', () => {
  const { add, running } = watchedQueue();
  for (let job = 0; job < 20; job++) add(`hung ${job}`, 'one', 'viewing');
  add('quick', 'other', 'wanted');
  assert.deepEqual(running().slice(-2), ['hung 5', 'quick']);
});

test('a bulk of offline work leaves room for the same user to view a file', () => {
  const { add, running } = watchedQueue();
  for (let job = 0; job < 20; job++) add(`bulk ${job}`, 'one', 'wanted');
  add('viewed', 'one', 'viewing');
  assert.deepEqual(running(), ['bulk 0', 'bulk 1', 'bulk 2', 'viewed']);
});

test('work done ahead starts as soon as someone waits for it', () => {
  const { queue, add, running } = watchedQueue();
  const demands = ['a', 'b', 'c', 'd'].map((name) => add(name, '', 'ahead'));
  assert.deepEqual(running(), ['a', 'b']);
  Object.assign(demands[3], { userId: 'one', urgency: 'viewing' });
  queue.reconsider();
  assert.deepEqual(running(), ['a', 'b', 'd']);
});

test('no more than ten jobs run, and a free place goes to the most urgent', async () => {
  const { add, running, finish } = watchedQueue();
  for (let user = 0; user < 11; user++) add(`job ${user}`, `user ${user}`, 'wanted');
  add('viewed', 'late', 'viewing');
  assert.equal(running().length, 10);
  await finish('job 0');
  assert.deepEqual(running().slice(-2), ['job 9', 'viewed']);
});
