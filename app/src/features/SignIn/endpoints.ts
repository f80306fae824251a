import type { Tokens } from '@pennyfrost/domain/api';
import type { CodeForm, EmailForm } from '@pennyfrost/domain/schemas';

import { api } from '~common/api';

const signInApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendCode: build.mutation<unknown, EmailForm>({
      query: (data) => ({ url: '/auth/code', method: 'POST', data }),
    }),
    verify: build.mutation<Tokens, CodeForm | { email?: string; passkey: object }>({
      query: (data) => ({ url: '/auth/verify', method: 'POST', data }),
    }),
  }),
});

export const { useSendCodeMutation, useVerifyMutation } = signInApi;
export const { verify } = signInApi.endpoints;
