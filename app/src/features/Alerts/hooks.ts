import type { SubscriptionOptions } from '@reduxjs/toolkit/query';

import { useSite } from '~features/CurrentSite';

import { useGetAlertsInfiniteQuery, type AlertFilter } from './endpoints';

/** The current site's alerts, with the pages read so far joined into one list. */
export function useAlerts(filter: AlertFilter, options?: SubscriptionOptions & { skip?: boolean }) {
  const query = useGetAlertsInfiniteQuery({ siteId: useSite().id, ...filter }, options);
  return { ...query, currentData: query.currentData?.pages.flatMap((page) => page.alerts) };
}

export type AlertsQuery = ReturnType<typeof useAlerts>;
