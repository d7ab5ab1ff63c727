import type { ErrorCode } from './errors';

/** Failures of an internal repository. They say nothing of the file, and may not hold next time. */
export const sourceFailures: readonly ErrorCode[] = [
  'tunnel_down',
  'repository_unreachable',
  'repository_busy',
  'repository_sign_in_refused',
  'repository_not_found',
  'repository_certificate_invalid',
  'repository_tool_missing',
  'repository_refused',
  'repository_full',
  'secret_unreadable',
];

/** Those that are about the whole repository and end by themselves, so the app keeps trying. */
export const sourceOutages: readonly ErrorCode[] = ['tunnel_down', 'repository_unreachable'];
