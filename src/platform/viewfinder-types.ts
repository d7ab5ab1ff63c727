import type { ReactNode, Ref } from 'react';
import type { ChosenFile } from '../container/ports';

/** Of the names that it gives its files, only the extension means anything. */
export interface Shutter {
  photograph(): Promise<ChosenFile>;
  /** Ends at `stop`, near `maxBytes`, or when the app leaves the front. */
  record(maxBytes: number): Promise<ChosenFile>;
  stop(): void;
}

/** Runs a prompt that takes the app out of the front, as each permission request does on Android. */
export type WhileAway = <Result>(prompt: () => Promise<Result>) => Promise<Result>;

export type Obstacle = 'camera' | 'microphone' | 'unavailable';

/** It fills its parent. Mount it anew to change a setting. */
export interface ViewfinderProps {
  mode: 'photo' | 'video';
  facing: 'back' | 'front';
  ref: Ref<Shutter>;
  onReady(): void;
  whileAway: WhileAway;
  /** A page has no way to open the browser's settings. */
  renderObstacle(obstacle: Obstacle, openSettings?: () => void): ReactNode;
}
