import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Accepts any message on loopback and puts it in the inbox. Nothing is delivered. */
export const startSmtpServer = async ({ port, inbox }) => {
  const storeMessage = async (stream, { envelope }) => {
    const { subject, text, html } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      inbox.addMessage({ to: address, subject, text, html });
    }
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => storeMessage(stream, session).then(callback, callback),
  });
  server.on('error', (error) => console.error(`[mail] ${error.message}`));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
};
