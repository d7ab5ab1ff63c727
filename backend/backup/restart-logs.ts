import type { Db } from '../db/schema';

/** More than any log advances in a millisecond, and still within JavaScript's integers. */
const positionsPerMs = 1000;

/**
 * Devices may hold cursors and revisions from after the backup, which the restored log would hand
 * out again for other changes. So every position moves past all that can have been seen, and a
 * device that comes with an earlier one gets everything afresh.
 */
export async function restartLogs(db: Db, now: number): Promise<void> {
  const organisations = await db.selectFrom('organisations').selectAll().execute();
  for (const { id: orgId, logStart: before, logPosition: reached } of organisations) {
    const logStart = Math.max(now * positionsPerMs, reached + 1);
    const shift = logStart - before;
    const logPosition = reached + shift;
    await db
      .updateTable('organisations')
      .set({ logStart, logPosition, logFloor: logPosition })
      .where('id', '=', orgId)
      .execute();
    for (const table of ['files', 'folders'] as const) {
      await db
        .updateTable(table)
        .set((eb) => ({ revision: eb('revision', '+', shift) }))
        .where('orgId', '=', orgId)
        .execute();
    }
  }
  // No device can be at a position that these would be news to.
  await db.deleteFrom('changes').execute();
  await db.deleteFrom('departures').execute();
}
