import { SatchelError } from '../../contract/errors';
import type { Biometrics } from '../container/ports';

/** A browser has no key store for a face or finger to guard. */
export const biometrics = {
  available: async () => false,
  keep: () => Promise.reject(new SatchelError('biometrics_failed')),
  release: async () => null,
  forget: async () => {},
} satisfies Biometrics;
