import type { Me, Tokens } from '@pennyfrost/domain/api';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getMe } from './endpoints';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  me: Me | null;
}

/** What the app needs in order to open where it left off, with or without a network. */
export interface Resumption {
  me: Me;
  siteId: string | null;
}

const initialState: SessionState = { status: 'restoring', me: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload }: PayloadAction<Resumption | null>) {
      state.status = 'signedIn';
      state.me = payload?.me ?? null;
    },
    sessionEnded(state) {
      state.status = 'signedOut';
      state.me = null;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(getMe.matchFulfilled, (state, { payload }) => {
      // An unchanged answer keeps its identity, so that it redraws nothing.
      const changed = JSON.stringify(payload) !== JSON.stringify(state.me);
      if (state.status === 'signedIn' && changed) state.me = payload;
    }),
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectMe: (state) => state.me,
  },
});

export const tokensIssued = createAction<Tokens>('session/tokensIssued');
export const signOutRequested = createAction('session/signOutRequested');
export const refreshRefused = createAction('session/refreshRefused');

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectSessionStatus, selectMe } = sessionSlice.selectors;
