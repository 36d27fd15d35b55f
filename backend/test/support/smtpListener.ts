import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** An SMTP server on a free loopback port. `options` are those of smtp-server. */
export async function startSmtpListener(options = {}) {
  const messages = [];
  const refusedRecipients = new Set();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(refusedRecipients.has(address) ? new Error(`No mailbox ${address}`) : null);
    },
    async onData(stream, { envelope, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, user, content: await text(stream) });
      callback();
    },
    ...options,
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  const getLastMessage = (email) =>
    messages.findLast(({ recipients }) => recipients.includes(email));
  return {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    messages,
    refusedRecipients,
    getLastMessage,
    getLastCode: (email) => getLastMessage(email)?.content.match(/^\d{6}$/m)[0],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
