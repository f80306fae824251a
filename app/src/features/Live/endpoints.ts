import type { LiveAppliance, LiveSite } from '@pennyfrost/domain/api';

import { api } from '~common/api';

const liveApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLiveSite: build.query<LiveSite, string>({
      query: (siteId) => `/sites/${siteId}/live`,
      providesTags: ['Live', 'Appliances'],
    }),
    getLiveAppliance: build.query<LiveAppliance, string>({
      query: (applianceId) => `/appliances/${applianceId}/live`,
      providesTags: ['Live', 'Appliances'],
    }),
  }),
});

export const { useGetLiveSiteQuery, useGetLiveApplianceQuery } = liveApi;
