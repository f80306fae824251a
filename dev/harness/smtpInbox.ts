import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It keeps what it is sent, and knows no "unknown@" mailbox. */
export async function startSmtpInbox() {
  const mail = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown@') ? new Error('No such mailbox') : undefined),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream).then(({ from, subject, text, html }) => {
        mail.push({ to, from: from.value[0].address, subject, text, html });
        done();
      }, done);
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    /** Shaped like the stand-in's, so that `signIn` and `lastCodeFor` can read it. */
    outbox: { mail },
    stop: () => new Promise<void>((closed) => server.close(closed)),
  };
}
