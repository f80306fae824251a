import type { SiteStatus, SiteUsage } from '@pennyfrost/domain/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Snapshot<Data> {
  data: Data;
  /** When the server gave this answer, by its own clock. */
  savedAt: number;
}

export interface Snapshots {
  usage: Record<string, Snapshot<SiteUsage>>;
  status: Record<string, Snapshot<SiteStatus>>;
}

const initialState: Snapshots = { usage: {}, status: {} };

/** Kept apart from the query cache, which would pass an old answer off as a new one. */
export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    snapshotsAdded(state, { payload }: PayloadAction<Partial<Snapshots>>) {
      Object.assign(state.usage, payload.usage);
      Object.assign(state.status, payload.status);
    },
  },
});

export const { snapshotsAdded } = offlineSlice.actions;

export const usageKey = ({ siteId, period }: { siteId: string; period: string }) =>
  `${siteId}/${period}`;
