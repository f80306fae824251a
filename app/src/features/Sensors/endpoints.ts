import type { FeedProblemList, Sensor, SensorChange, SensorList } from '@pennyfrost/domain/api';

import { api } from '~common/api';

const sensorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    sensors: build.query<SensorList, string>({
      query: (siteId) => `/sites/${siteId}/sensors`,
      providesTags: ['Sensors'],
    }),
    feedProblems: build.query<FeedProblemList, string>({
      query: (siteId) => `/sites/${siteId}/feed-problems`,
    }),
    changeSensor: build.mutation<Sensor, SensorChange & Pick<Sensor, 'key'>>({
      query: ({ key, ...data }) => ({ method: 'patch', url: `/sensors/${key}`, data }),
      invalidatesTags: ['Sensors', 'Live', 'Alerts', 'Status', 'Usage'],
    }),
  }),
});

export const { useSensorsQuery, useFeedProblemsQuery, useChangeSensorMutation } = sensorsApi;
