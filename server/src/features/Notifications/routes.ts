import { snoozeSchema, testAlertSchema, type Snooze } from '@pennyfrost/domain/api';
import { SNOOZE_DURATION } from '@pennyfrost/domain/notifications';

import { onOrg, onSite, type Member } from '~server/common/guards';
import { Refusal, route } from '~server/common/http';
import type { Services } from '~server/common/services';

import { queueNotices } from './queueNotices';

async function setSnooze(
  { database }: Services,
  caller: Member,
  snoozeUntil: Date | null,
): Promise<Snooze> {
  await database.models.Organisation.update(
    { snoozeUntil, snoozedBy: snoozeUntil && caller.userId },
    { where: { id: caller.orgId } },
  );
  return {
    snoozeUntil: snoozeUntil?.toISOString() ?? null,
    snoozedBy: snoozeUntil && caller.email,
  };
}

export const notificationRoutes = [
  route({
    method: 'post',
    path: '/orgs/:id/snooze',
    summary: "Hold back the whole team's notifications for two hours from now",
    access: onOrg('snooze'),
    answer: snoozeSchema,
    handle: ({ services, caller }) =>
      setSnooze(services, caller, new Date(services.clock.now() + SNOOZE_DURATION)),
  }),
  route({
    method: 'delete',
    path: '/orgs/:id/snooze',
    summary: 'End the snooze, and notify of what is still open',
    access: onOrg('snooze'),
    answer: snoozeSchema,
    handle: ({ services, caller }) => setSnooze(services, caller, null),
  }),
  route({
    method: 'post',
    path: '/sites/:id/test-alert',
    summary: 'Send the whole team a test, by the same ways as an urgent alert',
    access: onSite('configure'),
    answer: testAlertSchema,
    async handle({ services, caller: { orgId, siteId, email } }) {
      const organisation = await services.database.models.Organisation.findByPk(orgId);
      if (Number(organisation?.snoozeUntil) > services.clock.now()) {
        throw new Refusal('conflict', 'Alerts are snoozed. Cancel the snooze to send a test.');
      }
      await services.rateLimits.spend('testAlertsPerOrganisation', orgId);
      const body = `${email} sent this test. Nothing is wrong: urgent alerts will reach you this way.`;
      const queued = await queueNotices(services, [
        { siteId, title: 'Test alert from Pennyfrost', body, byMail: true },
      ]);
      const pushes = queued.filter(({ isPush }) => isPush).length;
      return { pushes, mails: queued.length - pushes };
    },
  }),
];
