// The serializers are allowlists, which keeps emails, codes and tokens out of the logs.
import type { FastifyError, FastifyLoggerOptions, FastifyRequest } from 'fastify';

export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  // The route pattern replaces the URL, in which a caller can put anything.
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),

  // PostgreSQL and SMTP servers quote the values that they reject, so the message is left out.
  err: (error: FastifyError) => ({
    type: error.name,
    message: error.code ?? '',
    stack: (error.stack?.match(/^ {4}at .*$/gm) ?? []).join('\n'),
  }),
};
