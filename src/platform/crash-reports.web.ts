// Crashlytics has no browser side, and the web app talks to no other origin.
import type * as Phone from './crash-reports';

export const reportCrash: typeof Phone.reportCrash = () => {};
export const leaveBreadcrumb: typeof Phone.leaveBreadcrumb = () => {};
