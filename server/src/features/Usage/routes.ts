import { z } from 'zod';

import {
  periodQuerySchema,
  seriesSchema,
  siteUsageSchema,
  sparklinesSchema,
} from '@pennyfrost/domain/api';
import { CHART_SPANS } from '@pennyfrost/domain/time';

import { onAppliance, onSite } from '~server/common/guards';
import { route } from '~server/common/http';

import { readSeries } from './readSeries';
import { readSparklines } from './readSparklines';
import { readUsage } from './readUsage';

export const usageRoutes = [
  route({
    method: 'get',
    path: '/sites/:id/usage',
    summary: "Give a site's energy and cost for a period, with its appliances ranked",
    access: onSite('view'),
    query: periodQuerySchema,
    answer: siteUsageSchema,
    handle: ({ services, caller, query }) => readUsage(services, caller, query.period),
  }),
  route({
    method: 'get',
    path: '/sites/:id/sparklines',
    summary: "Give each appliance's mean temperature in a few steps over a period",
    access: onSite('view'),
    query: periodQuerySchema,
    answer: sparklinesSchema,
    handle: ({ services, caller, query }) => readSparklines(services, caller, query.period),
  }),
  route({
    method: 'get',
    path: '/appliances/:id/series',
    summary: "Give an appliance's temperature and power over 24 hours or 7 days",
    access: onAppliance('view'),
    query: z.object({
      span: z.enum(CHART_SPANS, `The span must be ${CHART_SPANS.join(' or ')}.`).default('24h'),
    }),
    answer: seriesSchema,
    handle: ({ services, caller, query }) => readSeries(services, caller, query.span),
  }),
];
