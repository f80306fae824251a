import type { Appliance, ApplianceList } from '@pennyfrost/domain/api';
import type { ApplianceForm, PauseForm } from '@pennyfrost/domain/schemas';

import { api } from '~common/api';

/** Nearly everything on show carries an appliance's name, range or sensors. */
const invalidatesTags = [
  'Alerts',
  'Appliances',
  'Insights',
  'Live',
  'Routine',
  'Sensors',
  'Series',
  'Status',
] as const;

const appliancesApi = api.injectEndpoints({
  endpoints: (build) => ({
    appliances: build.query<ApplianceList, string>({
      query: (siteId) => `/sites/${siteId}/appliances`,
      providesTags: ['Appliances'],
    }),
    appliance: build.query<Appliance, string>({
      query: (id) => `/appliances/${id}`,
      providesTags: ['Appliances'],
    }),
    addAppliance: build.mutation<Appliance, ApplianceForm & { siteId: string }>({
      query: ({ siteId, ...data }) => ({
        method: 'post',
        url: `/sites/${siteId}/appliances`,
        data,
      }),
      invalidatesTags,
    }),
    changeAppliance: build.mutation<Appliance, ApplianceForm & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'put', url: `/appliances/${id}`, data }),
      invalidatesTags,
    }),
    deleteAppliance: build.mutation<void, string>({
      query: (id) => ({ method: 'delete', url: `/appliances/${id}` }),
      // Not 'Appliances', which would have the screen still on show ask for what has just gone.
      invalidatesTags: ['Alerts', 'Live', 'Status', 'Usage'],
    }),
    pauseAppliance: build.mutation<Appliance, PauseForm & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'put', url: `/appliances/${id}/pause`, data }),
      invalidatesTags,
    }),
    resumeAppliance: build.mutation<Appliance, string>({
      query: (id) => ({ method: 'delete', url: `/appliances/${id}/pause` }),
      invalidatesTags,
    }),
  }),
});

export const {
  useAppliancesQuery,
  useApplianceQuery,
  useAddApplianceMutation,
  useChangeApplianceMutation,
  useDeleteApplianceMutation,
  usePauseApplianceMutation,
  useResumeApplianceMutation,
} = appliancesApi;
