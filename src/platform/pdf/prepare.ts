/** A phone's PDF view is native, and has nothing to load. */
export function preparePdf(): void {}
