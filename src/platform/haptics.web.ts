import type * as Phone from './haptics';

export const haptics = {
  selected() {},
  confirmed() {},
  refused() {},
} satisfies typeof Phone.haptics;
