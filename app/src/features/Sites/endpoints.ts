import type { Site } from '@pennyfrost/domain/api';
import type { SiteForm } from '@pennyfrost/domain/schemas';

import { api } from '~common/api';

const sitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    addSite: build.mutation<Site, SiteForm & { orgId: string }>({
      query: ({ orgId, ...data }) => ({ method: 'post', url: `/orgs/${orgId}/sites`, data }),
      invalidatesTags: ['Me', 'Sites'],
    }),
    changeSite: build.mutation<Site, SiteForm & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'put', url: `/sites/${id}`, data }),
      invalidatesTags: ['Me', 'Sites', 'Usage'],
    }),
  }),
});

export const { useAddSiteMutation, useChangeSiteMutation } = sitesApi;
