import type { Passkey, PasskeyList } from '@pennyfrost/domain/api';

import { api } from '~common/api';
import type { Services } from '~common/services';

type OptionsFor<Call extends 'create' | 'get'> = Parameters<Services['passkeys'][Call]>[0];

export const {
  usePasskeysQuery,
  useBeginAddingPasskeyMutation,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
  useBeginPasskeySignInMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    passkeys: build.query<PasskeyList, void>({
      query: () => '/me/passkeys',
      providesTags: ['Passkeys'],
    }),
    beginAddingPasskey: build.mutation<OptionsFor<'create'>, void>({
      query: () => ({ url: '/me/passkey-options', method: 'POST' }),
    }),
    addPasskey: build.mutation<Passkey, object>({
      query: (data) => ({ url: '/me/passkeys', method: 'POST', data }),
      invalidatesTags: ['Passkeys'],
    }),
    removePasskey: build.mutation<unknown, string>({
      query: (id) => ({ url: `/me/passkeys/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Passkeys'],
    }),
    beginPasskeySignIn: build.mutation<OptionsFor<'get'>, void>({
      query: () => ({ url: '/auth/passkey-options', method: 'POST' }),
    }),
  }),
});
