import { createHmac, randomInt } from 'node:crypto';

import type { CodeForm } from '@pennyfrost/domain/schemas';
import { MINUTE } from '@pennyfrost/domain/time';

import { fieldRefusal } from '~server/common/http';
import { mailNow } from '~server/common/mail';
import type { Services } from '~server/common/services';

const LIFETIME_MINUTES = 10;
const TRIES = 5;

/** Keyed, since a million codes could otherwise be tried against a stolen table in a second. */
const hashCode = ({ options }: Services, { email, code }: CodeForm) =>
  createHmac('sha256', options.tokenSecret).update(`sign-in code ${code} ${email}`).digest('hex');

/** Replaces any earlier code. It never looks for an account, so it cannot betray one. */
export async function sendCode(services: Services, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await services.database.query(
    `INSERT INTO sign_in_codes VALUES ($email, $codeHash, $tries, $expiresAt)
     ON CONFLICT (email)
     DO UPDATE SET code_hash = $codeHash, tries_left = $tries, expires_at = $expiresAt`,
    {
      email,
      codeHash: hashCode(services, { email, code }),
      tries: TRIES,
      expiresAt: new Date(services.clock.now() + LIFETIME_MINUTES * MINUTE),
    },
  );
  await mailNow(services, email, {
    subject: 'Your Pennyfrost sign-in code',
    heading: 'Your sign-in code',
    highlight: code,
    paragraphs: [
      `It works once, for the next ${LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ],
  });
}

/** One statement judges the code and counts the try, so guesses sent at once gain nothing. */
export async function spendCode(services: Services, typed: CodeForm): Promise<void> {
  const [attempt] = await services.database.query<{ isRight: boolean }>(
    `UPDATE sign_in_codes
     SET tries_left = CASE WHEN code_hash = $codeHash THEN 0 ELSE tries_left - 1 END
     WHERE email = $email AND tries_left > 0 AND expires_at > $now
     RETURNING code_hash = $codeHash AS "isRight"`,
    {
      email: typed.email,
      codeHash: hashCode(services, typed),
      now: new Date(services.clock.now()),
    },
  );
  if (!attempt?.isRight) {
    throw fieldRefusal(
      'unauthorised',
      'code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
  }
}
