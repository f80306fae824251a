import { z } from 'zod';

import { ROLES } from '../access';
import { id, time } from './fields';
import { siteSchema } from './sites';

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Left out when it travels in a cookie'),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const pushTokenSchema = z
  .string('Send the push token as text.')
  .trim()
  .regex(/^[ -~]{1,2048}$/, 'A push token is 1 to 2,048 printable ASCII characters.');

export const organisationSchema = z.object({
  id,
  name: z.string(),
  createdAt: time,
  snoozeUntil: time.nullable(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const newOrganisationSchema = z.object({
  organisation: organisationSchema,
  site: siteSchema,
});
export type NewOrganisation = z.infer<typeof newOrganisationSchema>;

export const meSchema = z.object({
  user: z.object({ id, email: z.string() }),
  memberships: z.array(
    z.object({
      id,
      role: z.enum(ROLES),
      organisation: organisationSchema,
      sites: z.array(siteSchema),
    }),
  ),
  pushAvailable: z.boolean().describe('Whether this server can send push notifications'),
});
export type Me = z.infer<typeof meSchema>;

export const deviceListSchema = z.object({
  devices: z.array(
    z.object({
      id,
      name: z.string(),
      lastUsedAt: time,
      current: z.boolean().describe('Whether it is the device that is asking'),
      receivesPush: z.boolean(),
    }),
  ),
});
export type DeviceList = z.infer<typeof deviceListSchema>;
export type Device = DeviceList['devices'][number];

export const passkeySchema = z.object({
  id,
  name: z.string(),
  createdAt: time,
  lastUsedAt: time.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyListSchema = z.object({ passkeys: z.array(passkeySchema) });
export type PasskeyList = z.infer<typeof passkeyListSchema>;
