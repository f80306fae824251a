import { createSlice } from '@reduxjs/toolkit';

import { serverTimeHeard } from '~common/api';

/** What the server's clock and this device's read at the moment of the last answer. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { serverMs: 0, deviceMs: 0 },
  reducers: {},
  extraReducers: (builder) => builder.addCase(serverTimeHeard, (_, { payload }) => payload),
  selectors: {
    selectServerTime: ({ serverMs, deviceMs }, deviceNow: number) =>
      serverMs + Math.max(0, deviceNow - deviceMs),
  },
});

export const { selectServerTime } = clockSlice.selectors;
