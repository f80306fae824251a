import type { Routine } from '@pennyfrost/domain/api';

import { api } from '~common/api';

const path = (applianceId: string) => `/appliances/${applianceId}/routine`;

const routineApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRoutine: build.query<Routine, string>({
      query: path,
      providesTags: ['Routine', 'Appliances'],
    }),
    setLearning: build.mutation<Routine, { applianceId: string; learning: boolean }>({
      query: ({ applianceId, learning }) => ({
        url: path(applianceId),
        method: 'PUT',
        data: { learning },
      }),
      invalidatesTags: ['Routine', 'Live'],
    }),
    relearn: build.mutation<Routine, string>({
      query: (applianceId) => ({ url: `${path(applianceId)}/relearn`, method: 'POST' }),
      invalidatesTags: ['Routine', 'Live'],
    }),
  }),
});

export const { useGetRoutineQuery, useSetLearningMutation, useRelearnMutation } = routineApi;
