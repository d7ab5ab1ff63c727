import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/lib/programs';

/** The system's Chromium, which can resolve no name but loopback. */
export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
} satisfies LaunchOptions;

export const phoneViewport = { width: 390, height: 844 };
