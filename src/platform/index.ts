import './globals';
import './fast-text';
import type { Platform } from '../container/ports';
import { biometrics } from './biometrics';
import { cryptography } from './cryptography';
import { identity, platformName, presetServer } from './device';
import { preferences, secrets } from './key-values';
import { sweepPlaintext } from './plaintext';
import { shelf } from './shelf';
import { signInWindow } from './sign-in-window';
import { streamingFetch } from './streaming-fetch';
import { surroundings } from './surroundings';
import { tenancy } from './tenancy';

export const platform: Platform = {
  name: platformName,
  shelf,
  crypto: cryptography,
  secrets,
  preferences,
  biometrics,
  signInWindow,
  surroundings,
  tenancy,
  fetch: streamingFetch,
  presetServer,
  identity,
  sweepPlaintext,
};
