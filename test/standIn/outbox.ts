import type { Mail, Mailer } from '~server/common/mail';
import type { PushData, PushSender } from '~server/common/push';

export interface Outbox {
  mail: Mail[];
  pushes: { token: string; title: string; body: string; data: PushData }[];
}

export function createOutbox(): { outbox: Outbox; mailer: Mailer; push: PushSender } {
  const outbox: Outbox = { mail: [], pushes: [] };
  return {
    outbox,
    mailer: {
      async send(mail) {
        outbox.mail.push(mail);
      },
    },
    push: {
      async send(token, title, body, data) {
        outbox.pushes.push({ token, title, body, data });
      },
    },
  };
}
