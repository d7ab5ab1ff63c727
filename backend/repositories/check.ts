import pLimit from 'p-limit';
import { SatchelError, type ServerErrorCode } from '../../contract/errors';
import type { SourceCheck, SourceReport } from '../../contract/repositories';
import type { Actor } from '../access/grants';
import { heldFiles } from '../access/held-files';
import type { Context } from '../context';
import { loadFolders } from '../folders/present';
import { readAs } from '../http/api';
import { within } from '../within';
import { isCurrent, refreshWithin } from './mirror/refresh';
import { inBackground } from './node-state';

const checksAtOnce = 4;
/** Well inside a device's time-out. It asks again for what was not reached. */
const holdMs = 8000;

export async function checkSources(
  context: Context,
  actor: Actor,
  { folderIds, fileIds }: SourceCheck,
) {
  const [folders, files] = await readAs(
    context,
    actor,
    async (access) =>
      [await loadFolders(access, folderIds), await heldFiles(access, fileIds)] as const,
  );
  const deadline = Date.now() + holdMs;
  const report: SourceReport = { checked: [], pending: [], failed: [] };
  const limit = pLimit(checksAtOnce);

  function check(id: string, reached: (waitMs: number) => Promise<boolean>) {
    return limit(async () => {
      const waitMs = deadline - Date.now();
      try {
        const inTime = waitMs > 0 && (await reached(waitMs));
        (inTime ? report.checked : report.pending).push(id);
      } catch (error) {
        if (!(error instanceof SatchelError)) throw error;
        report.failed.push({ id, code: error.code as ServerErrorCode });
      }
    });
  }

  const outsideFolders = folders.filter(({ sourceName }) => sourceName !== null);
  const outsideFiles = files.map(({ row }) => row).filter(({ sourceName }) => sourceName !== null);
  await Promise.all([
    ...outsideFolders.map(({ id }) => check(id, (waitMs) => refreshWithin(context, id, waitMs))),
    ...outsideFiles.map((row) =>
      check(row.id, async (waitMs) => {
        const asking = inBackground(context, isCurrent(context, row));
        return (await within(waitMs, asking)) !== null;
      }),
    ),
  ]);
  return report;
}
