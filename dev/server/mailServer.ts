import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@marram/backend/gateways/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailServer {
  url: string;
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that hands each message to `onMail`. */
export async function startMailServer(onMail: (mail: Mail) => void): Promise<MailServer> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) onMail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message is not a failure of this server.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
