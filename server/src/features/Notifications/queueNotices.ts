import type { Transaction } from 'sequelize';

import type { Services } from '~server/common/services';

export interface Notice {
  siteId: string;
  applianceId?: string;
  title: string;
  body: string;
  byMail: boolean;
}

/** Queues each notice for every device of every active member, and for their inboxes if it says so. */
export async function queueNotices(
  { database, clock, push }: Services,
  notices: Notice[],
  transaction?: Transaction,
) {
  if (notices.length === 0) return [];
  return database.query<{ isPush: boolean }>(
    `INSERT INTO deliveries (membership_id, push_token, site_id, appliance_id, title, body, queued_at, due_at)
     SELECT memberships.id, address.push_token, "siteId", "applianceId", title, body, $now, $now
     FROM ROWS FROM (json_to_recordset($notices)
         AS ("siteId" uuid, "applianceId" uuid, title text, body text, "byMail" bool)) WITH ORDINALITY notice
       JOIN sites ON sites.id = "siteId"
       JOIN memberships ON memberships.org_id = sites.org_id AND status = 'active',
       LATERAL (SELECT push_token FROM devices WHERE user_id = memberships.user_id AND $canPush
                UNION ALL SELECT NULL WHERE "byMail") address
     ORDER BY ordinality
     RETURNING push_token IS NOT NULL AS "isPush"`,
    { notices: JSON.stringify(notices), canPush: push !== null, now: new Date(clock.now()) },
    transaction,
  );
}
