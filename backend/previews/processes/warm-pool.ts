import { clearTimeout, setTimeout } from 'node:timers';
import { SatchelError, hasCode } from '../../../contract/errors';
import type { Confined } from '../../programs/confine';
import { within } from '../../within';
import { crashed } from '../refusals';
import { withDeadline } from './deadline';

export interface Member extends Confined {
  /** Settles once it can take work. */
  ready: Promise<unknown>;
}

/** A member died under a job, or lost its connection. */
export class Crash extends Error {}

const startSeconds = 120;
/** A busy member usually comes free sooner than another starts. */
const patienceMs = 250;
const slowJobMs = 1000;
const surplusIdleMs = 60_000;
/** Bounds what a member leaks. */
const jobsPerMember = 200;

const closing = () => new SatchelError('internal', 'The server is stopping.');

/** Keeps child processes ready between jobs. The caller bounds how many jobs run at once. */
export function createWarmPool<Kept extends Member>(
  name: string,
  launch: (why: { spare: boolean }) => Kept,
) {
  const jobsDone = new Map<Kept, number>();
  const idle = new Map<Kept, NodeJS.Timeout>();
  const waiting: { resolve(member: Kept): void; reject(error: unknown): void }[] = [];
  let starting = 0;
  let closed = false;

  function retire(member: Kept) {
    clearTimeout(idle.get(member));
    idle.delete(member);
    jobsDone.delete(member);
    return member.stop();
  }

  function offer(member: Kept) {
    if (!jobsDone.has(member)) return;
    const next = waiting.shift();
    if (next) return next.resolve(member);
    idle.set(member, setTimeout(() => idle.size > 1 && retire(member), surplusIdleMs).unref());
  }

  async function start() {
    const member = launch({ spare: waiting.length === 0 });
    jobsDone.set(member, 0);
    void member.exited.then(() => retire(member));
    starting++;
    try {
      await withDeadline(startSeconds, whileAlive(member, member.ready));
      offer(member);
    } catch (cause) {
      void retire(member);
      waiting.shift()?.reject(new SatchelError('internal', `${name} did not start.`, { cause }));
    } finally {
      starting--;
    }
  }

  function warm() {
    if (!closed && idle.size + starting === 0) void start();
  }

  async function take(): Promise<Kept> {
    if (closed) throw closing();
    const [member] = idle.keys();
    if (member) {
      clearTimeout(idle.get(member));
      idle.delete(member);
      return member;
    }
    const given = new Promise<Kept>((resolve, reject) => waiting.push({ resolve, reject }));
    const early = jobsDone.size > 0 && (await within(patienceMs, given));
    if (!early && starting < waiting.length) void start();
    return given;
  }

  async function attempt<Result>(seconds: number, job: (member: Kept) => Promise<Result>) {
    const member = await take();
    // Behind a slow job, the next one finds a spare.
    const spare = setTimeout(warm, slowJobMs);
    let healthy = true;
    try {
      return await withDeadline(seconds, whileAlive(member, job(member)));
    } catch (error) {
      healthy = error instanceof SatchelError && !hasCode(error, 'preview_timed_out');
      throw closed ? closing() : error;
    } finally {
      clearTimeout(spare);
      const done = (jobsDone.get(member) ?? jobsPerMember) + 1;
      if (healthy && done < jobsPerMember) {
        jobsDone.set(member, done);
        offer(member);
      } else {
        await retire(member);
        warm();
      }
    }
  }

  return {
    warm,
    /** One crash may be an earlier job's doing, so the job gets a second try. */
    async run<Result>(seconds: number, job: (member: Kept) => Promise<Result>): Promise<Result> {
      for (let tries = 0; tries < 2; tries++) {
        try {
          return await attempt(seconds, job);
        } catch (error) {
          if (!(error instanceof Crash)) throw error;
        }
      }
      throw crashed(name);
    },
    async close() {
      closed = true;
      for (const { reject } of waiting.splice(0)) reject(closing());
      await Promise.all([...jobsDone.keys()].map(retire));
    },
  };
}

function whileAlive<Result>(member: Member, work: Promise<Result>): Promise<Result> {
  return Promise.race([work, member.exited.then(() => Promise.reject(new Crash('It exited.')))]);
}
