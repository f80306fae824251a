import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string;
  from?: string;
  subject: string;
  text: string;
  html?: string | false;
}

/** An SMTP server on loopback that records messages and rejects "unknown@" recipients. */
export async function startSmtpInbox() {
  const mail: ReceivedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown@') ? new Error('No such mailbox') : undefined),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream).then(({ from, subject = '', text = '', html }) => {
        mail.push({ to, from: from?.value[0]?.address, subject, text, html });
        done();
      }, done);
    },
  });
  // Fault tests kill clients during an SMTP session, which resets the connection.
  server.on('error', () => undefined);
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    /** Has the shape of the stand-in's outbox, so that `signIn` and `findLatestCode` accept it. */
    outbox: { mail },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
