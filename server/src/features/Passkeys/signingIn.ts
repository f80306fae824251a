import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';

import { Refusal } from '~server/common/http';
import type { Services } from '~server/common/services';

import { CHALLENGE_LIFETIME, challengesOf } from './challenges';
import { assertionSchema, asUnverified } from './credentials';
import { expectedParty, relyingPartyId } from './relyingParty';

const notAccepted = () =>
  new Refusal('unauthorised', 'That passkey was not accepted. Sign in with a code instead.');

/** The device finds its own passkey, so this says nothing about who has one. */
export async function optionsForSigningIn(services: Services) {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(services.options),
    timeout: CHALLENGE_LIFETIME,
    userVerification: 'required',
  });
  await challengesOf(services, null).keep(options.challenge);
  return options;
}

/** Gives the address that an assertion proves, which must be the claimed one if there is one. */
export async function provePasskey(
  services: Services,
  assertion: unknown,
  claimedEmail?: string | null,
) {
  const { Passkey, User } = services.database.models;
  const response = assertionSchema.safeParse(assertion).data;
  if (!response) throw notAccepted();
  const passkey = await Passkey.findOne({
    where: { credentialId: response.id },
    rejectOnEmpty: notAccepted(),
  });

  const outcome = await verifyAuthenticationResponse({
    ...expectedParty(services.options),
    response,
    expectedChallenge: challengesOf(services, null).spend,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: Number(passkey.counter),
    },
  }).catch(asUnverified);
  const { email } = await User.findByPk(passkey.userId, { rejectOnEmpty: notAccepted() });
  if (!outcome?.verified || (claimedEmail && claimedEmail !== email)) throw notAccepted();

  await passkey.update({
    counter: String(outcome.authenticationInfo.newCounter),
    lastUsedAt: new Date(services.clock.now()),
  });
  return email;
}
