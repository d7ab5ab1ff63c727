import type { Platform } from '../container/ports';

/** In a browser, plaintext never leaves memory. */
export const sweepPlaintext = (async () => {}) satisfies Platform['sweepPlaintext'];
