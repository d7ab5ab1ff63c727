import type * as Phone from './app-switcher';

/** A page has no say in the browser's tab previews. */
export const hideInAppSwitcher = (() => () => {}) satisfies typeof Phone.hideInAppSwitcher;
