import type { Mailer } from '~server/common/mail';

import { codeIn } from '../client';

export const printedMail: Mailer = {
  async send(mail) {
    const code = codeIn(mail);
    console.log(
      code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`,
    );
  },
};
