// A closed page learns nothing to give notice of, and an open one shows it on screen.
import type * as Phone from './notices';

export const askToNotify: typeof Phone.askToNotify = async () => {};
export const raiseNotice: typeof Phone.raiseNotice = async () => {};
export const withdrawNotice: typeof Phone.withdrawNotice = async () => {};
