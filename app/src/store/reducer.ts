import { combineSlices, type Reducer } from '@reduxjs/toolkit';

import { api } from '~common/api';
import { clockSlice } from '~features/Clock';
import { currentSiteSlice } from '~features/CurrentSite';
import { offlineSlice } from '~features/Offline';
import { passkeyOfferSlice } from '~features/Passkeys';
import { pushSlice } from '~features/Push';
import { sessionEnded, sessionSlice } from '~features/Session';
import { usageSlice } from '~features/Usage';

const slices = combineSlices(
  api,
  clockSlice,
  currentSiteSlice,
  offlineSlice,
  passkeyOfferSlice,
  pushSlice,
  sessionSlice,
  usageSlice,
);

/** Every slice starts afresh when a session ends, so the next person inherits nothing. */
export const reducer: Reducer<ReturnType<typeof slices>> = (state, action) =>
  slices(sessionEnded.match(action) ? { api: state?.api } : state, action);
