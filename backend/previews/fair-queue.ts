/** Most urgent first: an open viewer, a list or an offline plan, and nobody yet. */
const urgencies = ['viewing', 'wanted', 'ahead'] as const;
export type Urgency = (typeof urgencies)[number];

/** Who is waiting for a job. It may be raised while the job is queued. */
export interface Demand {
  userId: string;
  urgency: Urgency;
}

export const moreUrgent = (one: Demand, other: Demand) =>
  urgencies.indexOf(one.urgency) < urgencies.indexOf(other.urgency);

/** A job starts while fewer than this many run, which leaves room for more urgent ones. */
const room: Record<Urgency, number> = { viewing: 6, wanted: 3, ahead: 2 };
/** Up to here a user with nothing running goes first, so that others' hung jobs delay nobody. */
const roomForNewcomers = 10;

export type FairQueue = ReturnType<typeof createFairQueue>;

export function createFairQueue() {
  const waiting = new Set<{ demand: Demand; start(): void }>();
  const running: string[] = [];

  const share = ({ userId }: Demand) => running.filter((user) => user === userId).length;
  const mayStart = (demand: Demand) =>
    running.length < room[demand.urgency] ||
    (running.length < roomForNewcomers && demand.urgency !== 'ahead' && share(demand) === 0);
  const goesBefore = (one: Demand, other: Demand) =>
    moreUrgent(one, other) || (one.urgency === other.urgency && share(one) < share(other));

  function startNext() {
    let best;
    for (const job of waiting) {
      if (mayStart(job.demand) && (!best || goesBefore(job.demand, best.demand))) best = job;
    }
    if (!best) return;
    waiting.delete(best);
    best.start();
    startNext();
  }

  return {
    /** To be called after raising a demand. */
    reconsider: startNext,
    run<Result>(demand: Demand, work: () => Promise<Result>): Promise<Result> {
      return new Promise((resolve, reject) => {
        function start() {
          const { userId } = demand;
          running.push(userId);
          work()
            .then(resolve, reject)
            .finally(() => {
              running.splice(running.indexOf(userId), 1);
              startNext();
            });
        }
        if (mayStart(demand)) start();
        else waiting.add({ demand, start });
      });
    },
  };
}
