import Fastify, { LogController, type RouteOptions } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { limits } from '../contract/protocol';
import { notFound } from './access/refusals';
import { activityRoutes } from './activity/routes';
import { adminListRoutes } from './admin/routes';
import { changeRoutes } from './changes/routes';
import { commentRoutes } from './comments/routes';
import type { Context } from './context';
import { deviceRoutes } from './devices/routes';
import { groupRoutes } from './directory/group-routes';
import { directoryRoutes } from './directory/routes';
import { userRoutes } from './directory/user-routes';
import { fileRoutes } from './files/routes';
import { memberRoutes } from './folders/member-routes';
import { folderRoutes } from './folders/routes';
import { acceptLinks } from './gateway/endpoint';
import { gatewayRoutes } from './gateway/routes';
import type { Api } from './http/api';
import { answerError } from './http/errors';
import { compressText, forgetTypeOfAbsentBody, stampReply } from './http/headers';
import { describeRoutes } from './http/openapi';
import { healthRoute } from './operations/health';
import { loggerOptions, type LogOptions } from './operations/log';
import type { Identity } from './operations/tls';
import { watchTraffic } from './operations/traffic';
import { registerPreviews } from './previews/register';
import type { PreviewSettings } from './previews/settings';
import { repositoryRoutes } from './repositories/routes';
import { searchRoutes } from './search/routes';
import { colleagueRoutes } from './sharing/colleagues';
import { linkRoutes } from './sharing/link-routes';
import { shareRoutes } from './sharing/routes';
import { admit } from './sign-in/admission';
import { signInPageRoutes } from './sign-in/page-routes';
import { tokenRoutes } from './sign-in/token-routes';
import { uploadRoutes } from './uploads/routes';
import { versionRoutes } from './versions/routes';
import { viewRoutes } from './views/routes';
import { webRoutes } from './web/routes';

export interface ServerOptions {
  /** Where users reach the server, if not on loopback. */
  publicUrl?: URL;
  /** The built web app. */
  webDir?: string;
  /** Addresses of proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  /** Where other nodes reach this one, if not at the address that a gateway's link arrives on. */
  nodeUrl?: URL;
  /** With it, the server speaks HTTPS. */
  tls?: Identity;
  /** Without it, there is no `/metrics`. */
  metricsToken?: string;
  log?: LogOptions;
  previews?: PreviewSettings;
  /** Told of every route, whether or not the OpenAPI document shows it. */
  onRoute?: (route: RouteOptions) => void;
}

const subjects: ((api: Api, context: Context, publicUrl?: URL) => unknown)[] = [
  healthRoute,
  directoryRoutes,
  signInPageRoutes,
  tokenRoutes,
  deviceRoutes,
  userRoutes,
  groupRoutes,
  adminListRoutes,
  gatewayRoutes,
  repositoryRoutes,
  folderRoutes,
  memberRoutes,
  fileRoutes,
  uploadRoutes,
  versionRoutes,
  shareRoutes,
  linkRoutes,
  colleagueRoutes,
  commentRoutes,
  activityRoutes,
  viewRoutes,
  searchRoutes,
  changeRoutes,
];

export async function createServer(context: Context, options: ServerOptions = {}): Promise<Api> {
  const { publicUrl, webDir, trustProxy, metricsToken, onRoute } = options;
  const traffic = watchTraffic();
  const api: Api = Fastify({
    https: options.tls ?? null,
    logger: loggerOptions(options.log),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBytes,
    routerOptions: { maxParamLength: 4096 },
    forceCloseConnections: true,
    return503OnClosing: false,
    trustProxy,
    frameworkErrors: (error, request, reply) => {
      traffic.follow(request, reply);
      void answerError(error, request, stampReply(reply, context.now()));
    },
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => Promise.reject(notFound('route')));
  api.decorate('traffic', traffic);
  api.decorateRequest('caller');
  if (onRoute) api.addHook('onRoute', onRoute);
  api.addHook('onRequest', async (request, reply) => {
    traffic.follow(request, reply);
    stampReply(reply, context.now());
    if (publicUrl?.protocol === 'https:') {
      reply.header('strict-transport-security', 'max-age=31536000');
    }
    forgetTypeOfAbsentBody(request);
    const { admits = 'compliant' } = request.routeOptions.config;
    if (admits !== 'anyone' && admits !== 'key' && !request.is404)
      request.caller = await admit(context, request, admits);
  });
  api.addHook('onSend', compressText);

  await describeRoutes(api);
  // Each subject gets a scope of its own, so that its body parsers and hooks stay there.
  for (const routes of subjects) {
    api.register(async (scope: Api) => void (await routes(scope, context, publicUrl)));
  }
  api.register(async (scope: Api) => registerPreviews(scope, context, options.previews));
  acceptLinks(api, context, options.nodeUrl);
  if (metricsToken) (await import('./operations/metrics')).metricsRoute(api, metricsToken);
  if (webDir) api.register((scope: Api) => webRoutes(scope, webDir));
  await api.ready();
  return api;
}
