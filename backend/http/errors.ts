import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { SatchelError, serverErrorStatus, type ServerErrorCode } from '../../contract/errors';
import { bytesPerMb, limits } from '../../contract/protocol';

export const errorBody = z.object({ code: z.string(), message: z.string() });

type Cause = [code: ServerErrorCode, message: string];

const jsonMb = limits.jsonBytes / bytesPerMb;
const outOfSpace: Cause = ['server_storage_full', 'The server has no space left.'];
const outOfFiles: Cause = ['server_busy', 'The server has too many connections and files open.'];

const knownCauses: Record<string, Cause> = {
  FST_ERR_CTP_INVALID_JSON_BODY: ['malformed_json', 'The request body is not valid JSON.'],
  FST_ERR_CTP_BODY_TOO_LARGE: ['request_too_large', `A request has at most ${jsonMb} MB.`],
  EMFILE: outOfFiles,
  ENFILE: outOfFiles,
  ENOSPC: outOfSpace,
  EDQUOT: outOfSpace,
  SQLITE_FULL: outOfSpace,
  // PostgreSQL's.
  53100: outOfSpace,
  22021: ['invalid_request', 'Text must not contain the character U+0000.'],
  '22P02': ['invalid_request', 'A value is not of the kind that is wanted here.'],
};

function explain(error: FastifyError): Cause {
  if (error instanceof SatchelError) {
    const isServers = error.code in serverErrorStatus;
    return [isServers ? (error.code as ServerErrorCode) : 'invalid_request', error.message];
  }
  // An address with a malformed id names nothing.
  if (error.validationContext === 'params' || error.statusCode === 404) {
    return ['not_found', 'There is nothing at this address.'];
  }
  const known = knownCauses[error.code];
  if (known) return known;
  if ((error.statusCode ?? 500) < 500) return ['invalid_request', error.message];
  return ['internal', 'The server failed. Its log has the cause.'];
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const [code, message] = explain(error);
  const status = serverErrorStatus[code];
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url });
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(status).type('application/json').send({ code, message });
}
