import { overviewSchema, periodQuerySchema, savingsSchema } from '@pennyfrost/domain/api';

import { onOrg, onSite } from '~server/common/guards';
import { route } from '~server/common/http';

import { readOverview } from './readOverview';
import { readSavings } from './readSavings';

export const insightRoutes = [
  route({
    method: 'get',
    path: '/sites/:id/savings',
    summary: 'Find up to three ways to save, each with its evidence and yearly cost',
    access: onSite('view'),
    answer: savingsSchema,
    handle: ({ services, caller }) => readSavings(services, caller),
  }),
  route({
    method: 'get',
    path: '/orgs/:id/overview',
    summary: "Give every site's worst alert, reviews due and cost",
    access: onOrg('view'),
    query: periodQuerySchema,
    answer: overviewSchema,
    handle: ({ services, caller, query }) => readOverview(services, caller.orgId, query.period),
  }),
];
