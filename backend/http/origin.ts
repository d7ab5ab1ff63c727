import type { FastifyRequest } from 'fastify';
import { SatchelError } from '../../contract/errors';

/** Where users reach this server. With no public URL, that is wherever this request found it. */
export function originOf({ protocol, host }: FastifyRequest, publicUrl: URL | undefined): URL {
  const url = publicUrl ?? URL.parse(`${protocol === 'https' ? 'https' : 'http'}://${host}`);
  if (url) return new URL(url.origin);
  throw new SatchelError('invalid_request', 'The Host header is not a host.');
}
