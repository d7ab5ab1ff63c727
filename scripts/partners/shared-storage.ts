import { startPostgres } from './postgres';
import { startSeaweedfs } from './seaweedfs';

export type SharedStorage = Awaited<ReturnType<typeof startSharedStorage>>;

/** What several nodes share. */
export async function startSharedStorage() {
  const starting = [startPostgres(), startSeaweedfs()] as const;
  async function dispose() {
    await Promise.allSettled(starting.map(async (partner) => (await partner).dispose()));
  }
  const [postgres, store] = await Promise.all(starting).catch(async (error) => {
    await dispose();
    throw error;
  });
  return { postgres, store, dispose };
}

/** Lends the environment in which each test backend takes a database and a part of the bucket. */
export async function withSharedStorage<Result>(task: (env: NodeJS.ProcessEnv) => Promise<Result>) {
  const { postgres, store, dispose } = await startSharedStorage();
  // An interrupted run ends this process at once.
  const stop = () => void [postgres.stop(), store.stop()];
  process.once('exit', stop);
  const addresses = { SATCHEL_TEST_POSTGRES: postgres.url, SATCHEL_TEST_STORE: store.url };
  return task({ ...process.env, ...addresses }).finally(dispose);
}
