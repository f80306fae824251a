import type { DeviceList, NewOrganisation } from '@pennyfrost/domain/api';
import type { OrganisationForm } from '@pennyfrost/domain/schemas';

import { api } from '~common/api';

export const {
  useCreateOrganisationMutation,
  useCloseOrganisationMutation,
  useLeaveOrganisationMutation,
  useDevicesQuery,
  useSignOutDeviceMutation,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createOrganisation: build.mutation<NewOrganisation, OrganisationForm>({
      query: (data) => ({ url: '/orgs', method: 'POST', data }),
      invalidatesTags: ['Me'],
    }),
    closeOrganisation: build.mutation<unknown, string>({
      query: (orgId) => ({ url: `/orgs/${orgId}`, method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),
    leaveOrganisation: build.mutation<unknown, string>({
      query: (membershipId) => ({ url: `/members/${membershipId}`, method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),
    devices: build.query<DeviceList, void>({
      query: () => '/me/devices',
      providesTags: ['Devices'],
    }),
    signOutDevice: build.mutation<unknown, string>({
      query: (id) => ({ url: `/me/devices/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Devices', 'Members'],
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ url: '/me', method: 'DELETE' }),
    }),
  }),
});
