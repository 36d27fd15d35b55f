import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { BackendError } from '@steady-set/core/sync/backend';
import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type LogLevel,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { HOUR_MS } from './accounts/rules';
import type { TlsCredentials } from './config';
import { LOG_SERIALIZERS } from './logging';
import { HEALTH_PATH, registerRoutes } from './routes/api';
import { handleError } from './routes/errors';
import type { ServerBackend } from './types';

// Ten devices behind one IP address can each exchange the largest library within a minute.
const DEFAULT_REQUESTS_PER_MINUTE = 3000;
/** For every route except /sync. */
const DEFAULT_BODY_LIMIT_BYTES = 4096;
const RECEIVE_TIMEOUT_MS = 120_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface ServerOptions {
  backend: ServerBackend;
  logLevel: LogLevel;
  corsOrigins?: (string | RegExp)[];
  trustedProxies?: string[];
  tls?: TlsCredentials | null;
  /** For each IP address and each server process. */
  requestsPerMinute?: number;
}

/** A load balancer's health probe does not pass through the proxy, so it is exempt. */
async function requireHttps(request: FastifyRequest): Promise<void> {
  if (request.protocol !== 'https' && request.routeOptions.url !== HEALTH_PATH) {
    throw new BackendError('httpsRequired', 'Requests must use HTTPS');
  }
}

/** iOS would otherwise write replies, tokens included, to the app's HTTP cache on disk. */
async function disableCaching(_request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.header('cache-control', 'no-store');
}

/** Runs the cleanup at start and then hourly, until the server closes. */
function scheduleCleanup(server: FastifyInstance, backend: ServerBackend): void {
  let timer: NodeJS.Timeout | undefined;
  let lastCleanup = Promise.resolve();

  function startCleanup(): void {
    lastCleanup = backend
      .deleteExpiredData()
      .catch((error: unknown) => server.log.error({ err: error }, 'Cleanup failed'));
  }

  server.addHook('onListen', async () => {
    startCleanup();
    timer = setInterval(startCleanup, HOUR_MS);
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await lastCleanup;
  });
}

/** A connection that is busy at shutdown would otherwise stay open until its keep-alive timeout. */
function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

export async function createServer({
  backend,
  logLevel,
  corsOrigins = [],
  trustedProxies = [],
  tls = null,
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
}: ServerOptions): Promise<FastifyInstance> {
  const isBehindProxy = trustedProxies.length > 0;
  const server: FastifyInstance = Fastify({
    https: tls,
    trustProxy: isBehindProxy && trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    logger: { level: logLevel, serializers: LOG_SERIALIZERS },
    // Only refused and failed requests are logged, by handleError.
    logController: new LogController({ disableRequestLogging: true }),
    // The default message lists every issue, which can be longer than the request.
    schemaErrorFormatter: ([issue], part) =>
      new Error(`${part}${issue?.instancePath}: ${issue?.message}`),
  });
  // Some clients send a JSON content type on every request, also without a body.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(async () => {
    throw new BackendError('notFound', 'No such route');
  });

  // The API serves only JSON, to which a content security policy does not apply.
  await server.register(helmet, { contentSecurityPolicy: false });
  await server.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max, ttl }) => {
      const message = `The limit is ${max} requests per IP address per minute`;
      return new BackendError('rateLimited', message, Math.ceil(ttl / 1000));
    },
  });
  server.addHook('onRequest', disableCaching);
  if (isBehindProxy) server.addHook('onRequest', requireHttps);

  registerRoutes(server, backend);
  scheduleCleanup(server, backend);
  disableKeepAliveOnClose(server);
  return server;
}
