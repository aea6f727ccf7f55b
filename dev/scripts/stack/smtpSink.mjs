import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './waitUntil.mjs';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/**
 * Starts an SMTP server on a free loopback port that accepts every message and relays none.
 *
 * @param {object} [options]
 * @param {(message: { recipient: string, subject: string, code?: string }) => void} [options.onMessage]
 */
export async function startSmtpSink({ onMessage } = {}) {
  const unreadMessages = [];

  function storeMessage({ subject, text, html }, { rcptTo }) {
    const code = subject?.match(SIGN_IN_CODE_PATTERN)?.[0];
    const message = { recipient: rcptTo[0].address, subject, text, html, code };
    unreadMessages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then((mail) => storeMessage(mail, session.envelope))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    unreadMessages,

    /** Waits for the oldest unread message to `email`, marks it read and returns it. */
    readMessage: (email) =>
      waitUntil(`a message to ${email}`, () => {
        const index = unreadMessages.findIndex(({ recipient }) => recipient === email);
        return index >= 0 && unreadMessages.splice(index, 1)[0];
      }),

    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
