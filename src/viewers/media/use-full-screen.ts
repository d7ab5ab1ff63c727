export interface FullScreen {
  on: boolean;
  toggle(): void;
}

/** Null where it is not offered. On a phone the Viewer already fills the screen. */
export function useFullScreen(): FullScreen | null {
  return null;
}
