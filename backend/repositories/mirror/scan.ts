// Reads whole repositories in the background, so that search finds what nobody has browsed to.
import pLimit from 'p-limit';
import { codeOf, hasCode, type ServerErrorCode } from '../../../contract/errors';
import type { Context } from '../../context';
import { inBatches } from '../../db/batches';
import { minutes } from '../../durations';
import { closeSourcesExcept, inBackground } from '../node-state';
import { refreshFolder } from './refresh';

const scanEvery = minutes(15);
const retryAfter = minutes(1);
/** If a node dies while it scans, another takes over this much later. */
const claimFor = minutes(2);
const lookEveryMs = 20_000;
const foldersAtOnce = 2;

/** Throws if the root fails. Gives what went wrong further down, if anything did. */
async function readTree(context: Context, repositoryId: string) {
  const root = await context.db
    .selectFrom('folders')
    .select('id')
    .where('parentId', 'is', null)
    .where('repositoryId', '=', repositoryId)
    .executeTakeFirstOrThrow();
  await refreshFolder(context, root.id);
  const limit = pLimit(foldersAtOnce);
  let problem: ServerErrorCode | null = null;
  let outage: unknown;
  async function read({ id }: { id: string }) {
    if (outage) return;
    await refreshFolder(context, id).catch(async (error: unknown) => {
      // A folder that is closed to the account, or has just gone, is nothing to report.
      if (hasCode(error, 'repository_refused', 'repository_busy', 'not_found')) return;
      problem = codeOf(error) as ServerErrorCode;
      if (problem === 'internal') outage = error;
      else await refreshFolder(context, root.id).catch((cause: unknown) => (outage = cause));
    });
  }
  for (let level = [root]; level.length > 0;) {
    level = await inBatches(
      level.map(({ id }) => id),
      (batch) =>
        context.db
          .selectFrom('folders')
          .select('id')
          .where('parentId', 'in', batch)
          .where('deletedWith', 'is', null)
          .execute(),
    );
    await limit.map(level, read);
    if (outage) throw outage;
  }
  return problem;
}

/** Does nothing unless the scan is due and no other node has begun it. */
async function scan(context: Context, id: string) {
  const { db, now } = context;
  const row = db.updateTable('repositories').where('id', '=', id);
  let scanDueAt = now() + claimFor;
  const claim = await row.where('scanDueAt', '<=', now()).set({ scanDueAt }).executeTakeFirst();
  if (!claim.numUpdatedRows) return;

  // A change of settings makes the scan due at once, and this one must not put that off.
  const ours = () => row.where('scanDueAt', '=', scanDueAt);
  const renew = () => ours().set({ scanDueAt: (scanDueAt = now() + claimFor) });
  const renewing = setInterval(() => Promise.allSettled([renew().execute()]), claimFor / 4);
  try {
    const problem = await readTree(context, id).finally(() => clearInterval(renewing));
    await ours()
      .set({ scanDueAt: now() + scanEvery, scannedAt: now(), problem })
      .execute();
  } catch (error) {
    const problem = codeOf(error) as ServerErrorCode;
    const wait = problem === 'repository_sign_in_refused' ? scanEvery : retryAfter;
    await ours()
      .set({ scanDueAt: now() + wait, problem })
      .execute();
    if (problem === 'internal') throw error;
  }
}

/** Resolves when the scans that it began have ended. */
export async function scanDue(context: Context): Promise<void> {
  const repositories = await context.db
    .selectFrom('repositories')
    .select(['id', 'scanDueAt'])
    .where('kind', '=', 'internal')
    .where('removed', '=', 0)
    .execute();
  closeSourcesExcept(
    context,
    repositories.map(({ id }) => id),
  );
  const due = repositories.filter(({ scanDueAt }) => scanDueAt <= context.now());
  const scans = due.map(({ id }) => scan(context, id));
  await Promise.all(scans.map((scanning) => inBackground(context, scanning)));
}

export function startScanning(context: Context, onError: (error: unknown) => void) {
  const look = () => void inBackground(context, scanDue(context).catch(onError));
  const timer = setInterval(look, lookEveryMs).unref();
  return { look, stop: () => clearInterval(timer) };
}
