import { can, type Action } from '@pennyfrost/domain/access';
import { useDispatch, useSelector } from 'react-redux';

import type { Destination } from '~common/navigation';

import { selectPlace, selectPlaces } from './selectors';
import { siteOpened } from './slice';

function usePlace() {
  const place = useSelector(selectPlace);
  if (!place) throw new Error('There is no current site until the person has an organisation');
  return place;
}

export const useSite = () => usePlace().site;

/** The role, organisation and sites that go with the current site. */
export const useMembership = () => usePlace().membership;

export const useCan = (action: Action) => can(useMembership().role, action);

export const usePlaces = () => useSelector(selectPlaces);

/** Switches site, and organisation with it. A site just made opens once the account lists it. */
export function useOpenSite() {
  const dispatch = useDispatch();
  return (siteId: string, destination?: Destination) =>
    void dispatch(siteOpened({ siteId, destination }));
}
