import { z } from 'zod';

import { deviceListSchema, meSchema, pushTokenSchema } from '@pennyfrost/domain/api';

import { onOwn, signedIn } from '~server/common/guards';
import { route } from '~server/common/http';
import { takeUpInvitations } from '~server/features/Team';

import { deleteAccount } from './deleteAccount';
import { describeMe } from './describeMe';
import { listDevices, registerDevice } from './devices';

export const meRoutes = [
  route({
    method: 'get',
    path: '/me',
    summary: 'Who is signed in, with their organisations and sites',
    access: signedIn,
    answer: meSchema,
    async handle({ services, caller }) {
      // Someone who stays signed in would otherwise never join.
      await takeUpInvitations(services, caller);
      return describeMe(services, caller);
    },
  }),
  route({
    method: 'delete',
    path: '/me',
    summary: "Delete one's own account",
    access: signedIn,
    handle: ({ services, caller }) => deleteAccount(services, caller),
  }),
  route({
    method: 'get',
    path: '/me/devices',
    summary: 'List the devices that one is signed in on',
    access: signedIn,
    answer: deviceListSchema,
    handle: ({ services, caller }) => listDevices(services, caller),
  }),
  route({
    method: 'put',
    path: '/me/devices',
    summary: 'Receive pushes on this device',
    access: signedIn,
    body: z.object({ pushToken: pushTokenSchema }),
    handle: ({ services, caller, body }) => registerDevice(services, caller, body.pushToken),
  }),
  route({
    method: 'delete',
    path: '/me/devices/:id',
    summary: "Sign out one of one's own devices",
    access: onOwn('sessions'),
    async handle({ services, caller: { id } }) {
      await services.database.models.Session.destroy({ where: { id } });
    },
  }),
];
