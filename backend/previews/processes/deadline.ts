import { SatchelError } from '../../../contract/errors';
import { within } from '../../within';

/** Rejects after so many seconds. Stopping the work is up to the caller. */
export async function withDeadline<Result>(
  seconds: number,
  work: Promise<Result>,
): Promise<Result> {
  const finished = await within(
    seconds * 1000,
    work.then((result) => ({ result })),
  );
  if (finished) return finished.result;
  throw new SatchelError('preview_timed_out', `The preview was not ready within ${seconds} s.`);
}
