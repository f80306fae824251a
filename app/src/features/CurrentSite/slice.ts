import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Destination } from '~common/navigation';
import { sessionStarted } from '~features/Session';

interface CurrentSiteState {
  siteId: string | null;
  /** A screen to open as soon as that site is on show. */
  destination: Destination | null;
}

const initialState: CurrentSiteState = { siteId: null, destination: null };

export const currentSiteSlice = createSlice({
  name: 'currentSite',
  initialState,
  reducers: {
    siteOpened: (_, { payload }: PayloadAction<{ siteId: string; destination?: Destination }>) => ({
      siteId: payload.siteId,
      destination: payload.destination ?? null,
    }),
    destinationReached(state) {
      state.destination = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload }) => {
      state.siteId ??= payload?.siteId ?? null;
    }),
});

export const { siteOpened, destinationReached } = currentSiteSlice.actions;
