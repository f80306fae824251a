import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { brandedMail, type MailContent } from './brandedMail';

/** For mail that someone is waiting on: they are told at once if it did not go. */
export async function mailNow({ mailer, log }: Services, to: string, content: MailContent) {
  try {
    await mailer.send(brandedMail(to, content));
  } catch (error) {
    // A mail server's reply may quote the message, and so the code in it.
    log.error({ reason: String(error).replace(/\d{6}/g, '[hidden]') }, 'Mail was not sent');
    throw new Refusal(
      'unavailable',
      'The e-mail could not be sent. Check the address and try again.',
    );
  }
}
