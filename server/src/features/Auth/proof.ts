import { mixed, type InferType } from 'yup';

import { codeField, emailField, form } from '@pennyfrost/domain/schemas';

import { fieldRefusal } from '~server/common/http';
import type { Services } from '~server/common/services';
import { provePasskey } from '~server/features/Passkeys';

import { spendCode } from './codes';

export const proofForm = form({
  email: emailField().notRequired(),
  code: codeField().notRequired(),
  passkey: mixed().nullable(),
});

/** Gives the address that a code or a passkey proves to be the caller's. */
export async function proveAddress(
  services: Services,
  { email, code, passkey }: InferType<typeof proofForm>,
) {
  if (passkey) return provePasskey(services, passkey, email);
  if (!email || !code) {
    throw fieldRefusal(
      'invalid',
      email ? 'code' : 'email',
      'Send an e-mail address with its code, or a passkey.',
    );
  }
  await spendCode(services, { email, code });
  return email;
}
