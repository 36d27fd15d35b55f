import { BackendError } from '@steady-set/core/sync/backend';
import { syncReplySchema } from '@steady-set/core/sync/protocol';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/**
 * One launch's view of `server`. In `network.mode` "lossy" the server applies a sync but the
 * reply is lost; in "slow" the reply waits for `deliverReplies`.
 */
export function createConnection(server, network, onUpload) {
  const heldReplies = [];
  let isClosed = false;

  function checkOnline() {
    if (isClosed || network.mode === 'offline') throw new BackendError('noConnection');
  }

  const backend = {
    async verifyCode({ email }) {
      checkOnline();
      return server.signIn(email);
    },
    async sync(token, request) {
      checkOnline();
      const reply = await server.sync(token, copyAsJson(request));
      onUpload(token, request);
      if (network.mode === 'lossy') throw new BackendError('noConnection');
      if (network.mode === 'slow') await new Promise((resolve) => heldReplies.push(resolve));
      return syncReplySchema.parse(copyAsJson(reply));
    },
    async signOut(token) {
      checkOnline();
      await server.signOut(token);
    },
    async deleteAccount(token) {
      checkOnline();
      await server.deleteAccount(token);
    },
  };

  return {
    backend,
    deliverReplies: () => heldReplies.splice(0).forEach((deliverReply) => deliverReply()),
    close() {
      isClosed = true;
    },
  };
}
