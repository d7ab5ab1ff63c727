/** From a page to a waiting service worker: replace the running version now. */
export const takeOverMessage = 'take-over';
