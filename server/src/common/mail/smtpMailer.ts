import { createTransport } from 'nodemailer';

import { SECOND } from '@pennyfrost/domain/time';

import type { Mailer } from './mailer';

const TIMEOUTS = {
  connectionTimeout: 8 * SECOND,
  greetingTimeout: 8 * SECOND,
  socketTimeout: 20 * SECOND,
};

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Given a URL, Nodemailer takes its options from the query alone.
  const url = new URL(smtpUrl);
  for (const [name, wait] of Object.entries(TIMEOUTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(wait));
  }
  const transport = createTransport(url.href, { from });
  return {
    async send({ to, ...content }) {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
  };
}
