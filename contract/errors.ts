/** Every code the backend answers with, and its HTTP status. */
export const serverErrorStatus = {
  invalid_request: 400,
  malformed_json: 400,
  name_empty: 400,
  name_too_long: 400,
  name_forbidden_character: 400,
  name_reserved: 400,
  email_invalid: 400,
  password_wrong: 400,
  sign_in_failed: 400,
  provider_secret_needed: 400,
  unauthenticated: 401,
  session_ended: 401,
  device_wiped: 401,
  forbidden: 403,
  device_noncompliant: 403,
  not_found: 404,
  organisation_not_found: 404,
  version_conflict: 409,
  already_exists: 409,
  last_administrator: 409,
  folder_into_itself: 409,
  folder_too_deep: 409,
  request_too_large: 413,
  file_too_large: 413,
  range_not_satisfiable: 416,
  file_damaged: 422,
  file_empty: 422,
  file_password_protected: 422,
  preview_unsupported: 422,
  preview_too_large: 422,
  preview_too_heavy: 422,
  preview_failed: 422,
  preview_timed_out: 422,
  preview_tool_missing: 422,
  image_too_large: 422,
  archive_too_many_entries: 422,
  archive_entry_too_large: 422,
  archive_too_deep: 422,
  edit_unsupported: 422,
  edit_too_large: 422,
  edit_protected: 422,
  edit_character_unsupported: 422,
  repository_address_invalid: 400,
  repository_password_needed: 400,
  repository_not_empty: 409,
  repository_move_unsupported: 409,
  repository_busy: 423,
  repository_sign_in_refused: 424,
  repository_not_found: 424,
  repository_certificate_invalid: 424,
  repository_tool_missing: 424,
  repository_refused: 424,
  repository_full: 424,
  secret_unreadable: 424,
  provider_unavailable: 424,
  server_busy: 503,
  server_unhealthy: 503,
  repository_unreachable: 503,
  tunnel_down: 503,
  too_many_attempts: 429,
  internal: 500,
  server_storage_full: 507,
} as const;

export type ServerErrorCode = keyof typeof serverErrorStatus;

/** Failures that arise on the device and never cross the network. */
export const deviceErrorCodes = [
  'unreachable',
  'cancelled',
  'server_address_invalid',
  'organisation_code_invalid',
  'storage_full',
  'copy_damaged',
  'copy_stale',
  'not_available_offline',
  'container_closed',
  'format_too_new',
  'passcode_wrong',
  'passcode_too_weak',
  'passcode_needed',
  'biometrics_failed',
  'file_unreadable',
  'player_unavailable',
] as const;

export type ErrorCode = ServerErrorCode | (typeof deviceErrorCodes)[number];

/** Code decides by `code`; `message` is English for logs and scripts, and the app translates. */
export class SatchelError extends Error {
  override name = 'SatchelError';

  constructor(
    readonly code: ErrorCode,
    message: string = code,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function codeOf(error: unknown): ErrorCode {
  return error instanceof SatchelError ? error.code : 'internal';
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof SatchelError && codes.includes(error.code);
}
