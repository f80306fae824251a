import { useSite } from '~features/CurrentSite';

import { useGetSiteStatusQuery } from './endpoints';

/** The current site's alert counts, snooze and last check. The tab bar keeps it fresh. */
export const useSiteStatus = () =>
  useGetSiteStatusQuery(useSite().id, { refetchOnMountOrArgChange: false });
