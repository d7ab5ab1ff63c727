// What the QR code that sets up a phone holds. It signs nobody in.
export interface SetupCode {
  server: string;
  organisation: string;
}

const prefix = 'satchel://setup?';

export function writeSetupCode({ server, organisation }: SetupCode): string {
  return prefix + new URLSearchParams({ server, organisation }).toString();
}

export function readSetupCode(text: string): SetupCode | null {
  if (!text.startsWith(prefix)) return null;
  const fields = new URLSearchParams(text.slice(prefix.length));
  const server = fields.get('server');
  const organisation = fields.get('organisation');
  return server && organisation ? { server, organisation } : null;
}
