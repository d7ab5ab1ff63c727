import type * as Phone from './CodeScanner';

/** The web app takes its server from its own address, so it has no code to scan. */
export const canScanCodes: typeof Phone.canScanCodes = false;
export const CodeScanner: typeof Phone.CodeScanner = () => null;
