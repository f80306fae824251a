import type { SiteUsage } from '@pennyfrost/domain/api';
import type { Period } from '@pennyfrost/domain/time';

import { api } from '~common/api';

const usageApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUsage: build.query<SiteUsage, { siteId: string; period: Period }>({
      query: ({ siteId, period }) => ({ url: `/sites/${siteId}/usage`, params: { period } }),
      providesTags: ['Usage', 'Appliances', 'Tariffs'],
    }),
  }),
});

export const { useGetUsageQuery } = usageApi;
export const { getUsage } = usageApi.endpoints;
