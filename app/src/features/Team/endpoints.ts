import type { Role } from '@pennyfrost/domain/access';
import type { Membership, Team, TestAlert } from '@pennyfrost/domain/api';
import type { InvitationForm } from '@pennyfrost/domain/schemas';

import { api } from '~common/api';

export const {
  useTeamQuery,
  useInviteMutation,
  useResendInvitationMutation,
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useSendTestAlertMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    team: build.query<Team, string>({
      query: (orgId) => `/orgs/${orgId}/members`,
      providesTags: ['Members'],
    }),
    invite: build.mutation<Membership, InvitationForm & { orgId: string }>({
      query: ({ orgId, ...data }) => ({ url: `/orgs/${orgId}/members`, method: 'POST', data }),
      invalidatesTags: ['Members'],
    }),
    resendInvitation: build.mutation<Membership, string>({
      query: (id) => ({ url: `/members/${id}/resend`, method: 'POST' }),
      invalidatesTags: ['Members'],
    }),
    changeRole: build.mutation<Membership, { id: string; role: Role }>({
      query: ({ id, ...data }) => ({ url: `/members/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Members', 'Me'],
    }),
    removeMember: build.mutation<unknown, string>({
      query: (id) => ({ url: `/members/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Members'],
    }),
    sendTestAlert: build.mutation<TestAlert, string>({
      query: (siteId) => ({ url: `/sites/${siteId}/test-alert`, method: 'POST' }),
    }),
  }),
});
