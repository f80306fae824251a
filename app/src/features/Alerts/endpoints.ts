import type { AlertState } from '@pennyfrost/domain/alerts';
import type { Alert, AlertPage } from '@pennyfrost/domain/api';

import { api } from '~common/api';

export interface AlertFilter {
  state: AlertState | 'review';
  applianceId?: string;
}

const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlerts: build.infiniteQuery<AlertPage, AlertFilter & { siteId: string }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { siteId, ...filter }, pageParam }) => ({
        url: `/sites/${siteId}/alerts`,
        params: { ...filter, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Alerts', 'Appliances'],
    }),
    acknowledge: build.mutation<Alert, { alertId: string; note: string }>({
      query: ({ alertId, note }) => ({
        url: `/alerts/${alertId}/acknowledgement`,
        method: 'POST',
        data: { note },
      }),
      invalidatesTags: ['Alerts', 'Status', 'Insights'],
    }),
  }),
});

export const { useGetAlertsInfiniteQuery, useAcknowledgeMutation } = alertsApi;
