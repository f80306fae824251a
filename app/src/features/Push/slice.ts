import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PushPermission } from '~common/services';

interface PushState {
  /** Null until the device has been asked. */
  permission: PushPermission | null;
}

const initialState: PushState = { permission: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionLearned: (_, { payload }: PayloadAction<PushPermission>) => ({ permission: payload }),
  },
  selectors: { selectPermission: (state) => state.permission },
});

export const permissionRequested = createAction('push/permissionRequested');
export const { permissionLearned } = pushSlice.actions;
