import serveStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { resolve } from 'node:path';
import type { Api } from '../http/api';

// Sent with every file, since a worker takes its policy from its own script's reply.
const pagePolicy = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' blob: data:",
  "media-src 'self'",
  "worker-src 'self'",
  "frame-src 'self' blob:",
  "form-action 'self'",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const namedByContent = /^(_expo\/static|assets)\//;

export async function webRoutes(api: Api, webDir: string) {
  await api.register(serveStatic, {
    root: resolve(webDir),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    // Builds are swapped whole, in either direction, so a date does not tell which is current.
    lastModified: false,
  });

  api.addHook('onSend', async (request, reply) => {
    if (reply.statusCode >= 400) return;
    const lasting = namedByContent.test(request.url.slice(1));
    reply.headers({
      'cache-control': lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      'content-security-policy': pagePolicy,
      vary: 'accept-encoding',
    });
  });

  const options = { config: { admits: 'anyone' }, schema: { hide: true } } as const;
  const sendApp = (_request: unknown, reply: FastifyReply) => reply.sendFile('index.html');
  for (const url of ['/', '/app', '/app/*']) api.get(url, options, sendApp);
  api.get<{ Params: { '*': string } }>('/*', options, ({ params }, reply) =>
    reply.sendFile(params['*']),
  );
}
