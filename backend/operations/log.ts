import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: 'info' | 'warn';
  stream?: { write(line: string): void };
}

/** Fastify quotes a request's whole address in its warning about a second reply. */
const withoutAddress = (text: string) => text.replace(/ in (the )?"\/.*"/g, '');

/** Libraries hang requests, replies and rows on their errors, so only these fields are kept. */
function loggedForm(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    stack: withoutAddress(error.stack ?? error.message),
    cause: error.cause && depth < 3 ? loggedForm(error.cause, depth + 1) : undefined,
  };
}

/** JSON lines. A request shows as its route, since its address holds search words and codes. */
export function loggerOptions({ level, stream = process.stderr }: LogOptions = { level: 'warn' }) {
  const serializers: Record<string, (value: never) => unknown> = {
    msg: (text: unknown) => withoutAddress(String(text)),
    err: loggedForm,
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions?.url }),
  };
  return { level, stream, serializers } as FastifyServerOptions['logger'];
}
