import type { Overview, Savings } from '@pennyfrost/domain/api';
import type { Period } from '@pennyfrost/domain/time';

import { api } from '~common/api';

const insightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSavings: build.query<Savings, string>({
      query: (siteId) => `/sites/${siteId}/savings`,
      providesTags: ['Insights', 'Appliances', 'Tariffs'],
    }),
    getOverview: build.query<Overview, { orgId: string; period: Period }>({
      query: ({ orgId, period }) => ({ url: `/orgs/${orgId}/overview`, params: { period } }),
      providesTags: ['Insights', 'Sites', 'Tariffs'],
    }),
  }),
});

export const { useGetSavingsQuery, useGetOverviewQuery } = insightsApi;
