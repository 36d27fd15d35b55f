import { BackendError, ERROR_STATUSES, type ErrorReply } from '@steady-set/core/sync/backend';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isConnectionError } from '../db/database';

function convertError(error: FastifyError | BackendError, request: FastifyRequest): BackendError {
  if (error instanceof BackendError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `The limit is ${request.routeOptions.bodyLimit} bytes per request body`;
    return new BackendError('requestTooLarge', message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new BackendError('invalidRequest', error.message);
  }
  return isConnectionError(error)
    ? new BackendError('unavailable', 'The database is unavailable')
    : new BackendError('serverError', 'Internal server error');
}

export function handleError(
  error: FastifyError | BackendError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorReply {
  const { code: errorCode, message, retryAfterSeconds } = convertError(error, request);
  const code = errorCode === 'noConnection' ? 'unavailable' : errorCode;
  const status = ERROR_STATUSES[code];
  if (status >= 500) request.log.error({ req: request, err: error.cause ?? error }, message);
  else request.log.info({ req: request, code }, 'Request refused');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  // Fastify would close the connection, and a client that is still sending would miss the reply.
  if (code === 'requestTooLarge') reply.removeHeader('connection');
  reply.code(status);
  return { error: code, message, retryAfterSeconds };
}
