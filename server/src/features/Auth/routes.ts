import { z } from 'zod';

import { pushTokenSchema, tokensSchema } from '@pennyfrost/domain/api';
import { emailForm } from '@pennyfrost/domain/schemas';

import { deviceName } from '~server/common/deviceName';
import { anyone, signedOut } from '~server/common/guards';
import { route } from '~server/common/http';
import { clientKey } from '~server/common/rateLimit';

import { sendCode } from './codes';
import { proofForm, proveAddress } from './proof';
import { renewSession } from './renewSession';
import { endSession, startSession } from './sessions';
import { handOver, presentedToken, takeBack } from './transport';

const refreshBody = z.object({
  refreshToken: z.string('The refresh token must be text.').nullish(),
});

export const authRoutes = [
  route({
    method: 'post',
    path: '/auth/code',
    summary: 'E-mail a six-digit sign-in code',
    access: anyone,
    body: emailForm,
    async handle({ services, request, body: { email } }) {
      await services.rateLimits.spend('codesPerClient', clientKey(request));
      await services.rateLimits.spend('codesPerAddress', email);
      await services.rateLimits.spend('dailyCodesPerAddress', email);
      await sendCode(services, email);
    },
  }),
  route({
    method: 'post',
    path: '/auth/verify',
    summary: 'Sign in with a code or a passkey',
    access: anyone,
    body: proofForm,
    answer: tokensSchema,
    async handle(call) {
      const { services, request, body } = call;
      await services.rateLimits.spend('proofsPerClient', clientKey(request));
      const email = await proveAddress(services, body);
      return handOver(call, await startSession(services, email, deviceName(request)));
    },
  }),
  route({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: anyone,
    body: refreshBody,
    answer: tokensSchema,
    async handle(call) {
      const refreshToken = await presentedToken(call);
      const tokens = refreshToken && (await renewSession(call.services, refreshToken));
      if (!tokens) throw signedOut();
      return handOver(call, tokens);
    },
  }),
  route({
    method: 'post',
    path: '/auth/sign-out',
    summary: "End a session, and its device's pushes",
    access: anyone,
    body: refreshBody.extend({ pushToken: pushTokenSchema.nullish() }),
    async handle(call) {
      const refreshToken = await presentedToken(call);
      if (refreshToken) await endSession(call.services, refreshToken, call.body.pushToken);
      takeBack(call);
    },
  }),
];
