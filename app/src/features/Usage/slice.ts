import type { Period } from '@pennyfrost/domain/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { period: Period } = { period: 'yesterday' };

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: { periodChosen: (_, { payload }: PayloadAction<Period>) => ({ period: payload }) },
  selectors: { selectPeriod: (state) => state.period },
});
