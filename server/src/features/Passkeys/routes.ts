import { z } from 'zod';

import { passkeyListSchema, passkeySchema, type Passkey } from '@pennyfrost/domain/api';

import type { PasskeyRow } from '~server/common/database';
import { deviceName } from '~server/common/deviceName';
import { anyone, onOwn, signedIn } from '~server/common/guards';
import { route } from '~server/common/http';
import { clientKey } from '~server/common/rateLimit';

import { addPasskey, optionsForAdding } from './adding';
import { associationRoutes } from './associationRoutes';
import { attestationSchema } from './credentials';
import { optionsForSigningIn } from './signingIn';

const optionsSchema: z.ZodType<{ challenge: string }> = z
  .looseObject({ challenge: z.string() })
  .describe("WebAuthn options in their JSON form, to hand to the device's authenticator");

const presentPasskey = ({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
});

export const passkeyRoutes = [
  route({
    method: 'post',
    path: '/auth/passkey-options',
    summary: 'Begin signing in with a passkey',
    access: anyone,
    answer: optionsSchema,
    async handle({ services, request }) {
      await services.rateLimits.spend('challengesPerClient', clientKey(request));
      return optionsForSigningIn(services);
    },
  }),
  route({
    method: 'post',
    path: '/me/passkey-options',
    summary: 'Begin adding a passkey',
    access: signedIn,
    answer: optionsSchema,
    async handle({ services, caller, request }) {
      await services.rateLimits.spend('challengesPerClient', clientKey(request));
      return optionsForAdding(services, caller);
    },
  }),
  route({
    method: 'post',
    path: '/me/passkeys',
    summary: 'Add the passkey that the device has made',
    access: signedIn,
    body: attestationSchema,
    answer: passkeySchema,
    handle: ({ services, caller, request, body }) =>
      addPasskey(services, caller.userId, deviceName(request), body).then(presentPasskey),
  }),
  route({
    method: 'get',
    path: '/me/passkeys',
    summary: "List one's own passkeys",
    access: signedIn,
    answer: passkeyListSchema,
    async handle({ services, caller: { userId } }) {
      const { Passkey } = services.database.models;
      const rows = await Passkey.findAll({ where: { userId }, order: ['createdAt'] });
      return { passkeys: rows.map(presentPasskey) };
    },
  }),
  route({
    method: 'delete',
    path: '/me/passkeys/:id',
    summary: "Remove one of one's own passkeys",
    access: onOwn('passkeys'),
    async handle({ services, caller: { id } }) {
      await services.database.models.Passkey.destroy({ where: { id } });
    },
  }),
  ...associationRoutes,
];
