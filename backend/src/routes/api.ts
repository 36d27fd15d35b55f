import { normalizeIP } from '@fastify/rate-limit';
import { BackendError } from '@steady-set/core/sync/backend';
import { MAX_BODY_BYTES } from '@steady-set/core/sync/limits';
import { codeRequestSchema, verifyRequestSchema } from '@steady-set/core/sync/signIn';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { joinPages } from '../sync/joinPages';
import type { ServerBackend } from '../types';
import { parseSyncRequest } from './parseRequest';

export const HEALTH_PATH = '/health';
const MAX_SMALL_BODY_BYTES = 16 * 1024;

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new BackendError('unauthorized', 'A bearer token is required');
  return token;
}

/** False for a chunked body, whose length is unknown. */
function hasSmallBody(request: FastifyRequest): boolean {
  return Number(request.headers['content-length'] ?? Infinity) <= MAX_SMALL_BODY_BYTES;
}

export function registerRoutes(server: FastifyInstance, backend: ServerBackend): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();

  routes.get(HEALTH_PATH, async () => {
    await backend.checkHealth();
    return { status: 'ok' };
  });

  routes.post('/auth/code', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    await backend.requestCode(request.body, normalizeIP(request.ip));
    return reply.code(204).send();
  });

  routes.post('/auth/verify', { schema: { body: verifyRequestSchema } }, (request) =>
    backend.verifyCode(request.body),
  );

  routes.delete('/auth/session', async (request, reply) => {
    await backend.signOut(getBearerToken(request));
    return reply.code(204).send();
  });

  routes.post(
    '/sync',
    {
      bodyLimit: MAX_BODY_BYTES,
      async onRequest(request) {
        const token = getBearerToken(request);
        // Only a signed-in user can make the server read and parse a large body.
        if (!hasSmallBody(request)) await backend.checkToken(token);
      },
    },
    async (request) => {
      const token = getBearerToken(request);
      const { paged, ...syncRequest } = parseSyncRequest(request.body);
      const page = await backend.sync(token, syncRequest);
      if (paged) return page;
      return joinPages(page, (since) => backend.sync(token, { since, setlists: [], songs: [] }));
    },
  );

  routes.delete('/account', async (request, reply) => {
    await backend.deleteAccount(getBearerToken(request));
    return reply.code(204).send();
  });
}
