import { hasCode } from '../../../contract/errors';
import { loadVersions } from '../../access/held-files';
import type { Context } from '../../context';
import { write, type Write } from '../../db/transactions';
import { isStored, withBytes } from '../content';
import { refreshFolder } from '../mirror/refresh';
import { busy, inTurns } from '../mirror/turns';
import { inBackground, uninterrupted } from '../node-state';
import { createPerformer } from './perform';
import { listenForSteps, type Outcome, type Step } from './steps';

/** Each surprise at the source, and each file that must be fetched first, takes a round. */
const mostRounds = 8;

class Rehearsed extends Error {
  constructor(readonly steps: Step[]) {
    super('Rolled back until the source has the change.');
  }
}

const foldersOf = (steps: Step[]) => [
  ...new Set(
    steps
      .flatMap((step) => [step.to, ...('from' in step ? [step.from] : [])])
      .map(({ folderId }) => folderId),
  ),
];

/**
 * Like `write`, but what `work` does to an internal repository is done at its source before it is
 * committed. `work` may run several times, and no transaction is open while a source is asked.
 */
export async function writeThrough<Result>(
  context: Context,
  orgId: string,
  work: (change: Write) => Promise<Result>,
): Promise<Result> {
  type Rehearsal = { result: Result } | { steps: Step[] };

  /** Commits if nothing concerns a source. */
  const rehearse = (): Promise<Rehearsal> =>
    write(context, orgId, async (change) => {
      const steps: Step[] = [];
      listenForSteps(change, (step) => {
        steps.push(step);
        return { sourceName: step.to.sourceName };
      });
      const result = await work(change);
      if (steps.length > 0) throw new Rehearsed(steps);
      return { result };
    }).catch((error: unknown) => {
      if (error instanceof Rehearsed) return { steps: error.steps };
      throw error;
    });

  const commit = (outcomes: Outcome[]) =>
    write(context, orgId, (change) => {
      listenForSteps(change, () => outcomes.shift()!);
      return work(change);
    });

  const first = await rehearse();
  if ('result' in first) return first.result;
  const performer = createPerformer(context);

  /** Gives false if it had to fetch a file, since the steps then name other bytes. */
  async function prepare(steps: Step[]): Promise<boolean> {
    for (const { keeps: row } of steps) {
      const [version] = row
        ? (await loadVersions(context.db, [row.currentVersionId])).values()
        : [];
      if (!row || !version || isStored(version)) continue;
      await withBytes(context, { row, version });
      return false;
    }
    if (steps.some((step) => step.kind === 'put' && !isStored(step.content))) return false;
    for (const step of steps) if (!performer.isStaged(step)) await performer.stage(step);
    return true;
  }

  /** Others may have had their turn since, so the steps are worked out afresh. */
  async function carryOut(prepared: Step[]): Promise<Rehearsal> {
    const folderIds = foldersOf(prepared);
    const keptIds = prepared.map(({ keeps }) => keeps?.currentVersionId);
    return inTurns(context, folderIds, async () => {
      const latest = await rehearse();
      if ('result' in latest) return latest;
      const { steps } = latest;
      const isPrepared =
        foldersOf(steps).every((id) => folderIds.includes(id)) &&
        steps.every(performer.isStaged) &&
        steps.find(({ keeps }) => keeps)?.keeps?.currentVersionId === keptIds.find(Boolean);
      return isPrepared ? { result: await commit(await performer.perform(steps)) } : latest;
    });
  }

  async function finish(rehearsal: Rehearsal): Promise<Result> {
    let surprise: unknown = busy();
    for (let round = 0; 'steps' in rehearsal; round++) {
      if (round === mostRounds) throw surprise;
      const { steps } = rehearsal;
      try {
        rehearsal = await ((await prepare(steps))
          ? uninterrupted(context, carryOut(steps))
          : rehearse());
      } catch (error) {
        if (!hasCode(error, 'version_conflict', 'already_exists')) throw error;
        // Once the mirror has the outside change, our own rules decide: a conflict, or "name (2)".
        surprise = error;
        for (const id of foldersOf(steps)) await refreshFolder(context, id);
        rehearsal = await rehearse();
      }
    }
    return rehearsal.result;
  }

  return inBackground(context, finish(first).finally(performer.discardStaged));
}
