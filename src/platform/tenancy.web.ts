import type { Tenancy } from '../container/ports';

const name = 'satchel-container';
/** After a reload, the page that has just gone may hold the lock a moment longer. */
const unloadMs = 500;
const askAgainMs = 1000;

const requests = new BroadcastChannel(name);
let held: { leave: () => Promise<void>; release: () => void; leaving?: Promise<void> } | null =
  null;

requests.onmessage = () => {
  const tenant = held;
  if (!tenant) return;
  tenant.leaving ??= tenant.leave().finally(() => {
    held = null;
    tenant.release();
  });
};

function acquire(options: LockOptions, leave: () => Promise<void>): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, options, async (lock) => {
        if (!lock) return resolve(false);
        await new Promise<void>((release) => {
          held = { leave, release };
          resolve(true);
        });
      })
      .catch(reject);
  });
}

export const tenancy = {
  async claim({ insist, leave }) {
    await held?.leaving;
    if (held) {
      held.leave = leave;
      return true;
    }
    if (await acquire({ ifAvailable: true }, leave)) return true;
    if (!insist) {
      await new Promise((resolve) => setTimeout(resolve, unloadMs));
      return acquire({ ifAvailable: true }, leave);
    }
    // A third tab may get in first, and it has not heard the earlier request.
    const ask = () => requests.postMessage('leave');
    const asking = setInterval(ask, askAgainMs);
    ask();
    return acquire({}, leave).finally(() => clearInterval(asking));
  },
} satisfies Tenancy;
