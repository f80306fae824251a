import type { Series, Sparklines } from '@pennyfrost/domain/api';
import type { ChartSpan, Period } from '@pennyfrost/domain/time';

import { api } from '~common/api';

const chartsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSeries: build.query<Series, { applianceId: string; span: ChartSpan }>({
      query: ({ applianceId, span }) => ({
        url: `/appliances/${applianceId}/series`,
        params: { span },
      }),
      providesTags: ['Series', 'Appliances'],
    }),
    getSparklines: build.query<Sparklines, { siteId: string; period: Period }>({
      query: ({ siteId, period }) => ({ url: `/sites/${siteId}/sparklines`, params: { period } }),
      providesTags: ['Series', 'Appliances'],
    }),
  }),
});

export const { useGetSeriesQuery, useGetSparklinesQuery } = chartsApi;
