import type { Ref } from 'react';

/** Times are in seconds. */
export interface Playback {
  position: number;
  /** Zero until it is known, which for a browser's own recording is only at its end. */
  duration: number;
  playing: boolean;
  /** Loading, seeking or out of data. */
  waiting: boolean;
}

export interface PlayerControls {
  play(): void;
  pause(): void;
  seek(position: number): void;
}

/** A player is mounted for one address. It draws the picture, if any, and no controls. */
export interface PlayerProps {
  url: string;
  ref: Ref<PlayerControls>;
  speed: number;
  muted: boolean;
  /** Once, when it can be told to seek and play. */
  onReady(found: { duration: number; hasPicture: boolean }): void;
  onChange(change: Partial<Playback>): void;
  onEnd(): void;
  onFailure(): void;
}
