import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { reportCrash } from './crash-reports';
import type { ScreenGuard } from './screen-guard-types';

let guards = 0;

export const screenGuard: ScreenGuard = {
  blocksScreenshots: true,
  guard(_view, { screenshot }) {
    if (screenshot) return () => {};
    // A key each, so that a viewer that is closing cannot unblock the one that is opening.
    const key = `viewer-${guards++}`;
    preventScreenCaptureAsync(key).catch(reportCrash);
    return () => void allowScreenCaptureAsync(key).catch(reportCrash);
  },
};
