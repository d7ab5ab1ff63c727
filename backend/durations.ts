import { limits } from '../contract/protocol';

export const minutes = (count: number) => count * 60_000;
export const days = (count: number) => minutes(count * 24 * 60);

/** What was deleted at or before this moment is gone for good. */
export const restorableSince = (now: number) => now - days(limits.deletedDays);
