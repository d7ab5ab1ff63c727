/** What device management can tell the app about the device that it runs on. */
export const managedKeys = [
  'enrolmentToken',
  'serial',
  'imei',
  'simId',
  'phoneNumber',
  'macAddress',
  'ssid',
] as const;

/** A value that the device report can carry, or null. */
export function reportable(value: unknown): string | null {
  const text = typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
  return text.slice(0, 255) || null;
}

export function managedIdentity(config: Record<string, unknown>) {
  const entries = managedKeys.map((key) => [key, reportable(config[key])]);
  return Object.fromEntries(entries) as Record<(typeof managedKeys)[number], string | null>;
}
