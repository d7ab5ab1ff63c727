import type { Tenancy } from '../container/ports';

/** The app and its background task share one JavaScript runtime. */
export const tenancy = { claim: async () => true } satisfies Tenancy;
