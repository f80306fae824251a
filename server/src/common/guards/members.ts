import { z } from 'zod';

import { can, type Action, type Role } from '@pennyfrost/domain/access';

import { forbidden, notFound, type Guard } from '../http';
import { claimedSession, signedOut, type Person } from './people';

export interface Member extends Person {
  orgId: string;
  membershipId: string;
  role: Role;
}

export interface SiteMember extends Member {
  siteId: string;
  timezone: string;
}

const uuid = z.guid();
const serial = z.string().regex(/^\d{1,9}$/);

/**
 * Guards whatever `:id` names. `resource` selects its "orgId" and anything else the caller should
 * carry. Session and role are read afresh each time, so a removal takes effect at once.
 */
const guardOf =
  <Caller extends Member>(resource: string, idFormat: z.ZodType<string> = uuid) =>
  (action: Action): Guard<Caller> => ({
    policy: action,
    async admit(services, request) {
      const [caller] = await services.database.query<Caller | { role: null }>(
        `SELECT sessions.id AS "sessionId", sessions.user_id AS "userId", resource.*,
                memberships.id AS "membershipId", memberships.email, memberships.role
         FROM sessions
         LEFT JOIN (${resource}) resource ON true
         LEFT JOIN memberships
           ON memberships.user_id = sessions.user_id AND memberships.org_id = resource."orgId"
         WHERE sessions.id = $sessionId`,
        {
          sessionId: await claimedSession(services, request),
          id: idFormat.safeParse(request.params.id).data ?? null,
        },
      );
      if (!caller) throw signedOut();
      // Another organisation's resource is indistinguishable from none.
      if (caller.role === null) throw notFound();
      if (!can(caller.role, action)) throw forbidden();
      return caller;
    },
  });

const SITE = 'sites.org_id AS "orgId", sites.id AS "siteId", sites.timezone';

const atSite = (table: string, key: string, name: string) =>
  `SELECT ${SITE}, ${table}.${key} AS "${name}"
   FROM ${table} JOIN sites ON sites.id = ${table}.site_id WHERE ${table}.${key} = $id`;

export const onOrg = guardOf<Member>('SELECT $id::uuid AS "orgId"');

export const onMember = guardOf<Member & { memberId: string }>(
  'SELECT org_id AS "orgId", id AS "memberId" FROM memberships WHERE id = $id',
);

export const onSite = guardOf<SiteMember>(`SELECT ${SITE} FROM sites WHERE id = $id`);

export const onAppliance = guardOf<SiteMember & { applianceId: string }>(
  `${atSite('appliances', 'id', 'applianceId')} AND deleted_at IS NULL`,
);

export const onAlert = guardOf<SiteMember & { alertId: string }>(atSite('alerts', 'id', 'alertId'));

export const onFeedKey = guardOf<SiteMember & { feedKeyId: string }>(
  atSite('feed_keys', 'id', 'feedKeyId'),
);

export const onSensor = guardOf<SiteMember & { sensorKey: number }>(
  atSite('sensors', 'key', 'sensorKey'),
  serial,
);
