import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';

import type { Person } from '~server/common/guards';
import { Refusal } from '~server/common/http';
import type { Services } from '~server/common/services';

import { CHALLENGE_LIFETIME, challengesOf } from './challenges';
import { asUnverified, type Attestation } from './credentials';
import { expectedParty, relyingPartyId } from './relyingParty';

export async function optionsForAdding(services: Services, { userId, email }: Person) {
  const held = await services.database.models.Passkey.findAll({ where: { userId } });
  const options = await generateRegistrationOptions({
    rpName: 'Pennyfrost',
    rpID: relyingPartyId(services.options),
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_LIFETIME,
    excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await challengesOf(services, userId).keep(options.challenge);
  return options;
}

export async function addPasskey(
  services: Services,
  userId: string,
  name: string,
  response: Attestation,
) {
  const outcome = await verifyRegistrationResponse({
    ...expectedParty(services.options),
    response,
    expectedChallenge: challengesOf(services, userId).spend,
  }).catch(asUnverified);
  if (!outcome?.verified)
    throw new Refusal('invalid', 'That passkey could not be added. Try again.');

  const { id: credentialId, publicKey, counter } = outcome.registrationInfo.credential;
  const [passkey, isNew] = await services.database.models.Passkey.findCreateFind({
    where: { credentialId },
    defaults: {
      userId,
      credentialId,
      name,
      publicKey: Buffer.from(publicKey),
      counter: String(counter),
      createdAt: new Date(services.clock.now()),
    },
  });
  if (!isNew) throw new Refusal('conflict', 'That passkey has already been added.');
  return passkey;
}
