import { createSlice } from '@reduxjs/toolkit';

import { verify } from '~features/SignIn';

/** A passkey is offered just after signing in by code, when the chore that it saves is fresh. */
export const passkeyOfferSlice = createSlice({
  name: 'passkeyOffer',
  initialState: { isDue: false },
  reducers: { offerDeclined: () => ({ isDue: false }) },
  extraReducers: (builder) =>
    builder.addMatcher(verify.matchFulfilled, (_, { meta }) => ({
      isDue: 'code' in meta.arg.originalArgs,
    })),
  selectors: { selectOfferIsDue: (state) => state.isDue },
});

export const { offerDeclined } = passkeyOfferSlice.actions;
export const { selectOfferIsDue } = passkeyOfferSlice.selectors;
