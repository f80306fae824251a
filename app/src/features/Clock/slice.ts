import { createSlice } from '@reduxjs/toolkit';

import { serverTimeHeard } from '~common/api';

const initialState = { serverMs: 0, deviceMs: 0 };
const offsetOf = ({ serverMs, deviceMs }: typeof initialState) => serverMs - deviceMs;

/** The server tells its time in whole seconds, so a smaller difference is noise, not worth a redraw. */
const toleranceMs = 2_000;

/** What the server's clock and this device's read at one and the same moment. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(serverTimeHeard, (state, { payload }) =>
      Math.abs(offsetOf(payload) - offsetOf(state)) > toleranceMs ? payload : state,
    ),
  selectors: {
    selectClockOffset: offsetOf,
    selectServerTime: ({ serverMs, deviceMs }, deviceNow: number) =>
      serverMs + Math.max(0, deviceNow - deviceMs),
  },
});

export const { selectClockOffset, selectServerTime } = clockSlice.selectors;
