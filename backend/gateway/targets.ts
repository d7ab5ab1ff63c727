import { isIPv6 } from 'node:net';

export interface Target {
  host: string;
  port: number;
}

/** Reads `host:port`. Names are lower-cased, and addresses are put in their usual form. */
export function parseTarget(text: string): Target | undefined {
  const [, host, port] = /^([^\s/\\@?#*:]+|\[.+\]):(\d+)$/.exec(text) ?? [];
  const url = host && URL.parse(`http://${host}`);
  if (!url || host.length > 253 || Number(port) < 1 || Number(port) > 65_535) return undefined;
  return { host: url.hostname.replace(/^\[|\]$/g, ''), port: Number(port) };
}

export const nameOf = ({ host, port }: Target) => `${isIPv6(host) ? `[${host}]` : host}:${port}`;
