import { Semaphore } from 'async-mutex';
import { SatchelError, hasCode } from '../../../contract/errors';
import type { FileView } from '../../../contract/model';
import type { FilePlan } from '../../../contract/sync';
import type { ContentCalls } from '../../api/content-calls';
import type { Cryptography } from '../ports';
import { ignoreFailure } from '../tasks';
import { passingGaps, type Copies, type Copy } from './copies';
import { fetchBundle, fetchLarge, fitsBundle, type Transfer } from './fetch-parts';
import type { Meter } from './meter';

const bundleBytes = 2 * 1024 * 1024;
const bundleParts = 200;
/** Leaves a browser some of its six connections for the event stream and the screens. */
const requestsAtOnce = 3;

export type Outcome = { state: 'done' | 'later' } | { state: 'failed'; error: unknown };

interface Needs {
  copies: Copies;
  crypto: Cryptography;
  calls: Pick<ContentCalls, 'plan' | 'stream' | 'bundle'>;
  meter: Meter;
  now(): number;
  /** False once the file was released, revoked or replaced while it downloaded. */
  stillWanted(file: FileView): boolean;
  /** One bad file fails its whole bundle, so a file that keeps failing gets its own. */
  goesAlone(file: FileView): boolean;
  onOutcome(file: FileView, outcome: Outcome): void;
}

interface Job {
  file: FileView;
  plan: FilePlan;
  parts: Copy['parts'];
  small: Transfer[];
  large: Transfer[];
}

/** Makes the copies of up to a request's worth of files. It reports each file by `onOutcome`. */
export async function fetchCopies(
  needs: Needs,
  files: FileView[],
  signal: AbortSignal,
): Promise<void> {
  const { copies, meter, onOutcome } = needs;
  const { store } = copies;
  const fetching = { store, suspended: copies.suspended, crypto: needs.crypto, calls: needs.calls };
  const plannedAt = needs.now();
  const plans = new Map(
    (
      await needs.calls.plan(
        files.map(({ id }) => id),
        signal,
      )
    ).files.map((plan) => [plan.fileId, plan]),
  );

  function jobFor(file: FileView, plan: FilePlan): Job {
    const { fileId, versionId } = plan;
    const copy = copies.copies.get(fileId);
    const incoming = copies.incoming.get(fileId);
    const whole = copy?.file.currentVersionId === versionId ? copy.parts : [];
    const begun = incoming?.versionId === versionId ? incoming.parts : [];
    const job: Job = { file, plan, parts: [], small: [], large: [] };
    for (const planned of plan.parts) {
      const same = (part: Copy['parts'][number]) =>
        part.part === planned.part && part.checksum === planned.checksum;
      const stored = whole.find(same) ??
        begun.find(same) ?? { ...planned, blob: store.newBlobName() };
      job.parts.push(stored);
      if (whole.includes(stored)) continue;
      (fitsBundle(stored) ? job.small : job.large).push({
        address: { fileId, versionId, part: planned.part },
        stored,
      });
    }
    return job;
  }

  const unrecorded = ({ file, parts }: Job) =>
    parts.map(({ blob }) => blob).filter((blob) => !copies.blobsFor(file.id).includes(blob));
  const discard = (jobs: Job[]) => store.remove(jobs.flatMap(unrecorded)).catch(ignoreFailure);
  /** A file that was given up and chosen again meanwhile has lost all but its new small parts. */
  const isIntact = (job: Job) =>
    unrecorded(job).every((blob) => job.small.some(({ stored }) => stored.blob === blob));

  async function fail(jobs: Job[], error: unknown) {
    await discard(jobs);
    for (const { file } of jobs) onOutcome(file, { state: 'failed', error });
  }

  async function finish(jobs: Job[]) {
    const wanted = new Set(jobs.filter((job) => needs.stillWanted(job.file) && isIntact(job)));
    await Promise.all([
      copies.replace(
        [...wanted].map(
          ({
            file: { id, folderId, currentVersionId, version, mimeType, sizeBytes },
            plan,
            parts,
          }) => [
            id,
            {
              file: { currentVersionId, version, mimeType, sizeBytes },
              folderId,
              parts,
              refusals: plan.refusals,
              pending: plan.pending,
              confirmedAt: plannedAt,
              superseded: false,
            },
          ],
        ),
      ),
      discard(jobs.filter((job) => !wanted.has(job))),
    ]);
    for (const job of jobs)
      onOutcome(job.file, { state: job.plan.pending || !wanted.has(job) ? 'later' : 'done' });
  }

  /** Files with small parts only share a request, a write and a record. */
  async function fetchTogether(planned: Job[]) {
    const jobs = planned.filter(({ file }) => needs.stillWanted(file));
    const transfers = jobs.flatMap(({ small }) => small);
    for (const { file } of jobs) meter.advance(file, 0);
    const { arrived, error } =
      transfers.length > 0
        ? await fetchBundle(fetching, transfers, meter.received, signal)
        : { arrived: new Set(), error: null };
    const isWhole = ({ small }: Job) => small.every((transfer) => arrived.has(transfer));
    await finish(jobs.filter(isWhole));
    await fail(
      jobs.filter((job) => !isWhole(job)),
      error,
    );
  }

  async function fetchAlone(job: Job) {
    const { file, plan, large, small } = job;
    const total = job.parts.reduce((sum, part) => sum + part.sizeBytes, 0);
    let done = 0;
    if (!needs.stillWanted(file)) return;
    meter.advance(file, 0);
    if (large.length > 0)
      await copies.setIncoming(file.id, {
        versionId: plan.versionId,
        parts: large.map(({ stored }) => stored),
      });
    try {
      for (const transfer of large) {
        await fetchLarge(
          fetching,
          transfer,
          (position, received) => {
            if (!needs.stillWanted(file)) throw new SatchelError('cancelled');
            meter.received(received);
            meter.advance(file, (done + position) / total);
          },
          signal,
        );
        done += transfer.stored.sizeBytes;
      }
    } catch (error) {
      // Half a file must not keep the disk full, nor outlive the wish for it.
      if (hasCode(error, 'storage_full') || !needs.stillWanted(file)) {
        for (const { stored } of large) copies.suspended.delete(stored.blob);
        await store.remove(large.map(({ stored }) => stored.blob)).catch(ignoreFailure);
      }
      throw error;
    }
    for (const group of inBundles(small, (transfer) => [transfer])) {
      const { arrived, error } = await fetchBundle(fetching, group, meter.received, signal);
      if (arrived.size < group.length) throw error;
    }
    await finish([job]);
  }

  const jobs: Job[] = [];
  for (const file of files) {
    const plan = plans.get(file.id);
    const [gap] = plan ? passingGaps(plan) : [];
    const older = [copies.copies.get(file.id)].find(
      (copy) => copy?.file.currentVersionId !== file.currentVersionId,
    );
    if (!plan) onOutcome(file, { state: 'failed', error: new SatchelError('forbidden') });
    // A newer version than the index knows of waits for the sync.
    else if (plan.versionId !== file.currentVersionId)
      onOutcome(file, { state: 'failed', error: new SatchelError('version_conflict') });
    // Its source has yet to give the file, or cannot.
    else if (plan.parts.length === 0)
      onOutcome(
        file,
        plan.refusals[0]
          ? { state: 'failed', error: new SatchelError(plan.refusals[0].code) }
          : { state: 'later' },
      );
    // An older copy with its previews is of more use than a newer one without.
    else if (plan.pending && copies.copies.has(file.id)) onOutcome(file, { state: 'later' });
    else if (gap && older && passingGaps(older).length === 0)
      onOutcome(file, { state: 'failed', error: new SatchelError(gap.code) });
    else jobs.push(jobFor(file, plan));
  }

  const isSmall = (job: Job) =>
    job.large.length === 0 &&
    !needs.goesAlone(job.file) &&
    [...inBundles(job.small, (transfer) => [transfer])].length <= 1;
  const requests = new Semaphore(requestsAtOnce);
  const attempt = (group: Job[], fetch: () => Promise<void>) =>
    requests
      .runExclusive(async () => {
        if (signal.aborted) throw new SatchelError('cancelled');
        await fetch();
      })
      .catch((error: unknown) => fail(group, error));
  await Promise.all([
    ...[...inBundles(jobs.filter(isSmall), (job) => job.small)].map((group) =>
      attempt(group, () => fetchTogether(group)),
    ),
    ...jobs.filter((job) => !isSmall(job)).map((job) => attempt([job], () => fetchAlone(job))),
  ]);
}

function* inBundles<Member>(
  members: Member[],
  transfersOf: (member: Member) => Transfer[],
): Generator<Member[]> {
  let [group, bytes, parts]: [Member[], number, number] = [[], 0, 0];
  for (const member of members) {
    const transfers = transfersOf(member);
    const size = transfers.reduce((sum, { stored }) => sum + stored.sizeBytes, 0);
    if (
      group.length > 0 &&
      (bytes + size > bundleBytes || parts + transfers.length > bundleParts)
    ) {
      yield group;
      [group, bytes, parts] = [[], 0, 0];
    }
    group.push(member);
    bytes += size;
    parts += transfers.length;
  }
  if (group.length > 0) yield group;
}
