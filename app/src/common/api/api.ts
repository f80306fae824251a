import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import { toApiError, type ApiError } from './ApiError';
import type { Client } from './createClient';

export const serverTimeHeard = createAction<{ serverMs: number; deviceMs: number }>(
  'api/serverTimeHeard',
);

/** An endpoint gives a path to GET, or an axios request. The store supplies the client. */
const baseQuery: BaseQueryFn<string | AxiosRequestConfig, unknown, ApiError> = async (
  request,
  { dispatch, extra },
) => {
  try {
    const config = typeof request === 'string' ? { url: request } : request;
    const { data, headers } = await (extra as Client).request(config);
    const serverMs = Date.parse(String(headers.date));
    if (serverMs) dispatch(serverTimeHeard({ serverMs, deviceMs: Date.now() }));
    return { data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const api = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: [
    'Alerts',
    'Appliances',
    'Devices',
    'FeedKeys',
    'Insights',
    'Live',
    'Me',
    'Members',
    'Passkeys',
    'Routine',
    'Sensors',
    'Series',
    'Sites',
    'Status',
    'Tariffs',
    'Usage',
  ],
  endpoints: () => ({}),
});
