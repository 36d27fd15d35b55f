import {
  BackendError,
  errorReplySchema,
  type Backend,
  type BackendErrorCode,
} from '@steady-set/core/sync/backend';
import { REQUEST_TIMEOUT_MS } from '@steady-set/core/sync/limits';
import { isLoopbackHost } from '@steady-set/core/sync/loopback';
import { syncReplySchema } from '@steady-set/core/sync/protocol';
import { sessionSchema } from '@steady-set/core/sync/signIn';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

// A reverse proxy answers with these statuses and a body of its own.
const PROXY_ERROR_CODES: Record<number, BackendErrorCode> = {
  401: 'unauthorized',
  413: 'requestTooLarge',
  429: 'rateLimited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

const emptyReplySchema = z.literal('').transform(() => undefined);

/** True for HTTPS, and for HTTP on loopback. */
export function isSecureApiUrl(apiUrl: string): boolean {
  if (!z.url().safeParse(apiUrl).success) return false;
  const { protocol, hostname } = new URL(apiUrl);
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname));
}

function createResponseError({ status, data }: AxiosResponse<unknown>): BackendError {
  const reply = errorReplySchema.safeParse(data).data;
  if (reply) return new BackendError(reply.error, reply.message, reply.retryAfterSeconds);
  const code = PROXY_ERROR_CODES[status] ?? 'serverError';
  return new BackendError(code, `Unexpected response body with status ${status}`);
}

function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createHttpBackend(apiUrl: string): Backend {
  const client = axios.create({ baseURL: apiUrl, validateStatus: null });

  async function sendRequest<Reply>(
    replySchema: z.ZodType<Reply>,
    config: AxiosRequestConfig,
  ): Promise<Reply> {
    // On iOS the `timeout` option counts idle time only, so a slow reply would never reach it.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const response = await client
      .request<unknown>({ ...config, signal: controller.signal })
      .catch((error: Error) => {
        throw new BackendError('noConnection', error.message);
      })
      .finally(() => clearTimeout(timer));

    const reply = replySchema.safeParse(response.data);
    if (response.status >= 300 || !reply.success) throw createResponseError(response);
    return reply.data;
  }

  return {
    requestCode: (data) =>
      sendRequest(emptyReplySchema, { method: 'POST', url: '/auth/code', data }),
    verifyCode: (data) => sendRequest(sessionSchema, { method: 'POST', url: '/auth/verify', data }),
    sync: (token, data) =>
      sendRequest(syncReplySchema, {
        method: 'POST',
        url: '/sync',
        headers: createAuthHeaders(token),
        data: { ...data, paged: true },
      }),
    signOut: (token) =>
      sendRequest(emptyReplySchema, {
        method: 'DELETE',
        url: '/auth/session',
        headers: createAuthHeaders(token),
      }),
    deleteAccount: (token) =>
      sendRequest(emptyReplySchema, {
        method: 'DELETE',
        url: '/account',
        headers: createAuthHeaders(token),
      }),
  };
}
