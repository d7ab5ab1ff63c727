import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { reportCrash } from './crash-reports';
import type { ScreenGuard } from './screen-guard-types';

let guards = 0;

export const screenGuard: ScreenGuard = {
  blocksScreenshots: true,
  guard(_view, { screenshot }) {
    if (screenshot) return () => {};
    // A key each, given up a moment late, so that there is no gap from one viewer to the next.
    const key = `viewer-${guards++}`;
    preventScreenCaptureAsync(key).catch(reportCrash);
    return () => void Promise.resolve(key).then(allowScreenCaptureAsync).catch(reportCrash);
  },
};
