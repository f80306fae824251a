import { createSelector } from '@reduxjs/toolkit';

import { selectMe, selectSessionStatus } from '~features/Session';

import { currentSiteSlice } from './slice';

export type Stage = 'restoring' | 'signedOut' | 'loadingAccount' | 'noOrganisation' | 'member';

/** Every site that this person can see, each with the membership that shows it to them. */
export const selectPlaces = createSelector(selectMe, (me) =>
  (me?.memberships ?? []).flatMap((membership) =>
    membership.sites.map((site) => ({ site, membership })),
  ),
);

/** The chosen site or, failing that, one of the person's own business before anyone else's. */
export const selectPlace = createSelector(
  [selectPlaces, currentSiteSlice.selectSlice],
  (places, { siteId }) =>
    places.find(({ site }) => site.id === siteId) ??
    places.find(({ membership }) => membership.role === 'owner') ??
    places[0],
);

export const selectDestination = createSelector(
  [selectPlace, currentSiteSlice.selectSlice],
  (place, { siteId, destination }) => (place?.site.id === siteId ? destination : null),
);

export const selectStage = createSelector(
  [selectSessionStatus, selectMe, selectPlace],
  (status, me, place): Stage => {
    if (status !== 'signedIn') return status;
    if (!me) return 'loadingAccount';
    return place ? 'member' : 'noOrganisation';
  },
);
