import type { FeedKeyList, NewFeedKey } from '@pennyfrost/domain/api';
import type { FeedKeyForm } from '@pennyfrost/domain/schemas';

import { api } from '~common/api';

const feedKeysApi = api.injectEndpoints({
  endpoints: (build) => ({
    feedKeys: build.query<FeedKeyList, string>({
      query: (siteId) => `/sites/${siteId}/feed-keys`,
      providesTags: ['FeedKeys'],
    }),
    makeFeedKey: build.mutation<NewFeedKey, FeedKeyForm & { siteId: string }>({
      query: ({ siteId, ...data }) => ({ method: 'post', url: `/sites/${siteId}/feed-keys`, data }),
      invalidatesTags: ['FeedKeys'],
    }),
    revokeFeedKey: build.mutation<void, string>({
      query: (id) => ({ method: 'delete', url: `/feed-keys/${id}` }),
      invalidatesTags: ['FeedKeys'],
    }),
  }),
});

export const { useFeedKeysQuery, useMakeFeedKeyMutation, useRevokeFeedKeyMutation } = feedKeysApi;
