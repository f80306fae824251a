import type { Tariff, TariffList } from '@pennyfrost/domain/api';
import type { TariffForm } from '@pennyfrost/domain/schemas';
import type { LocalDate } from '@pennyfrost/domain/time';

import { api } from '~common/api';

const invalidatesTags = ['Tariffs', 'Insights'] as const;

const tariffsApi = api.injectEndpoints({
  endpoints: (build) => ({
    tariffs: build.query<TariffList, string>({
      query: (siteId) => `/sites/${siteId}/tariffs`,
      providesTags: ['Tariffs'],
      // A form starts from this answer, so an old one must not stand in while the new one loads.
      keepUnusedDataFor: 0,
    }),
    saveTariff: build.mutation<Tariff, TariffForm & { siteId: string; replaces?: LocalDate }>({
      query: ({ siteId, replaces, ...data }) => ({
        method: 'put',
        url: `/sites/${siteId}/tariff`,
        params: { replaces },
        data,
      }),
      invalidatesTags,
    }),
    removeTariff: build.mutation<void, Tariff>({
      query: ({ siteId, validFrom }) => ({
        method: 'delete',
        url: `/sites/${siteId}/tariff`,
        params: { validFrom },
      }),
      invalidatesTags,
    }),
  }),
});

export const { useTariffsQuery, useSaveTariffMutation, useRemoveTariffMutation } = tariffsApi;
