import type { Me } from '@pennyfrost/domain/api';

import { api } from '~common/api';

const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<Me, void>({ query: () => '/me', providesTags: ['Me'] }),
  }),
});

export const { useGetMeQuery } = sessionApi;
export const { getMe } = sessionApi.endpoints;
