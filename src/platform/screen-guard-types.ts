import type { View } from 'react-native';
import type { Unsubscribe } from '../container/ports';

export interface GuardRules {
  copy: boolean;
  openIn: boolean;
  screenshot: boolean;
  /** Otherwise a field holds only what the user typed, which may always be copied. */
  fieldsHoldDocument?: boolean;
  /** What the browser's own print command prints in place of the page. */
  printNotice: string;
  /** The user reached for a shortcut, whose own effect has been stopped. */
  onShortcut(action: 'print' | 'openIn'): void;
  onCopyRefused(): void;
}

export interface ScreenGuard {
  /** False where screenshots can only be discouraged, by a watermark. */
  blocksScreenshots: boolean;
  /** Closes the system's own ways out of `view` until the returned function is called. */
  guard(view: View, rules: GuardRules): Unsubscribe;
}
