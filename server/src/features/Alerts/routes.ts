import { alertPageSchema, alertSchema, siteStatusSchema } from '@pennyfrost/domain/api';
import { acknowledgementForm } from '@pennyfrost/domain/schemas';

import { onAlert, onSite } from '~server/common/guards';
import { Refusal, route } from '~server/common/http';

import { alertQuerySchema, listAlerts, readAlert } from './listAlerts';
import { readStatus } from './readStatus';

export const alertRoutes = [
  route({
    method: 'get',
    path: '/sites/:id/status',
    summary: "Sum up a site's alerts, snooze and last check",
    access: onSite('view'),
    answer: siteStatusSchema,
    handle: ({ services, caller }) => readStatus(services, caller.siteId),
  }),
  route({
    method: 'get',
    path: '/sites/:id/alerts',
    summary: 'List open alerts, cleared ones, or those that need review',
    access: onSite('view'),
    query: alertQuerySchema,
    answer: alertPageSchema,
    handle: ({ services, caller, query }) => listAlerts(services, caller.siteId, query),
  }),
  route({
    method: 'post',
    path: '/alerts/:id/acknowledgement',
    summary: 'Record what was done about an alert',
    access: onAlert('acknowledge'),
    body: acknowledgementForm,
    answer: alertSchema,
    async handle({ services, caller: { alertId, userId, email }, body: { note } }) {
      const acknowledgedAt = new Date(services.clock.now());
      // It is part of the temperature record, so it is never overwritten.
      await services.database.models.Alert.update(
        { acknowledgedAt, acknowledgedBy: userId, acknowledgement: note, needsReview: false },
        { where: { id: alertId, acknowledgedAt: null } },
      );
      const alert = await readAlert(services, alertId);
      const { by, note: recorded } = alert.acknowledgement ?? {};
      if (by === email && recorded === note) return alert;
      throw new Refusal('conflict', `${by ?? 'Someone'} has already acknowledged this alert.`);
    },
  }),
];
