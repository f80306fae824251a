import { tariffListSchema, tariffSchema } from '@pennyfrost/domain/api';
import { dateField, form, tariffForm } from '@pennyfrost/domain/schemas';
import { localDate } from '@pennyfrost/domain/time';

import { onSite } from '~server/common/guards';
import { route } from '~server/common/http';

import { removeTariff, saveTariff, tariffsOf } from './tariffs';

export const tariffRoutes = [
  route({
    method: 'get',
    path: '/sites/:id/tariffs',
    summary: "List a site's past, present and future tariffs",
    access: onSite('configure'),
    answer: tariffListSchema,
    handle: async ({ services, caller }) => ({ tariffs: await tariffsOf(services, caller.siteId) }),
  }),
  route({
    method: 'put',
    path: '/sites/:id/tariff',
    summary: 'Set the tariff from a date, by default today',
    access: onSite('configure'),
    query: form({ replaces: dateField('start date of the tariff to replace') }),
    body: tariffForm,
    answer: tariffSchema,
    handle({ services, caller: { siteId, timezone }, query, body }) {
      const validFrom = body.validFrom ?? localDate(services.clock.now(), timezone);
      return saveTariff(services, { siteId, ...body, validFrom }, query.replaces);
    },
  }),
  route({
    method: 'delete',
    path: '/sites/:id/tariff',
    summary: 'Remove the tariff that starts on a date',
    access: onSite('configure'),
    query: form({ validFrom: dateField('start date').required('Enter the start date.') }),
    handle: ({ services, caller, query }) => removeTariff(services, caller.siteId, query.validFrom),
  }),
];
