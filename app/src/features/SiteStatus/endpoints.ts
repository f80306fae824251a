import type { SiteStatus } from '@pennyfrost/domain/api';

import { api } from '~common/api';

const statusApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSiteStatus: build.query<SiteStatus, string>({
      query: (siteId) => `/sites/${siteId}/status`,
      providesTags: ['Status'],
    }),
    setSnooze: build.mutation<unknown, { orgId: string; on: boolean }>({
      query: ({ orgId, on }) => ({ url: `/orgs/${orgId}/snooze`, method: on ? 'POST' : 'DELETE' }),
      invalidatesTags: ['Status'],
    }),
  }),
});

export const { useGetSiteStatusQuery, useSetSnoozeMutation } = statusApi;
export const { getSiteStatus } = statusApi.endpoints;
