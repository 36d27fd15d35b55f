import { createServer } from '../../backend/src/server';
import { createMemoryBackend } from '../../dev/memoryBackend';
import { API_PORT } from '../support/syncServer';

/**
 * Answers the app's requests from the real routes on the in-memory backend, without a port, so
 * that walks run in parallel. `state` is `online`, `offline` or `losingReplies`.
 */
export async function createNetwork(webUrl) {
  let clockOffsetMs = 0;
  const backend = createMemoryBackend({ clock: { now: () => Date.now() + clockOffsetMs } });
  const server = await createServer({ backend, logLevel: 'error', corsOrigins: [webUrl] });

  async function handleRoute(route) {
    if (network.state === 'offline') return route.abort('internetdisconnected');
    const request = route.request();
    const reply = await server.inject({
      method: request.method(),
      url: request.url(),
      headers: { ...request.headers(), origin: webUrl },
      body: request.postData() ?? undefined,
    });
    if (network.state === 'losingReplies') return route.abort('connectionreset');
    return route.fulfill({ status: reply.statusCode, headers: reply.headers, body: reply.body });
  }

  const network = {
    state: 'online',
    connectPage: (page) => page.route(`http://127.0.0.1:${API_PORT}/**`, handleRoute),
    getLastCode: backend.outbox.getLastCode,
    skipResendInterval() {
      clockOffsetMs += 60_000;
    },
  };
  return network;
}
