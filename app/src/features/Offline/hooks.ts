import type { Period } from '@pennyfrost/domain/time';
import type { SubscriptionOptions } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';

import type { Query } from '~common/api';
import { useSite } from '~features/CurrentSite';
import { selectIsOnline } from '~features/Foreground';
import { useSiteStatus } from '~features/SiteStatus';
import { useGetUsageQuery } from '~features/Usage';

import { usageKey, type Snapshot, type Snapshots } from './slice';

/** The server's answer or, until there is one, the last that was kept on the device. */
function useKept<Data>(query: Query<Data>, find: (all: Snapshots) => Snapshot<Data> | undefined) {
  const isStale = !useSelector(selectIsOnline) || query.error !== undefined;
  const needsSnapshot = isStale || query.currentData === undefined;
  const snapshot = useSelector(({ offline }: { offline: Snapshots }) =>
    needsSnapshot ? find(offline) : undefined,
  );

  return {
    ...query,
    currentData: query.currentData ?? snapshot?.data,
    /** The snapshot is on show while the first answer is awaited. */
    isCatchingUp: !isStale && snapshot !== undefined,
    /** When what is shown was last true. Undefined while the server is answering. */
    staleSince: isStale ? snapshot?.savedAt : undefined,
  };
}

export function useKeptUsage(period: Period, polling: SubscriptionOptions) {
  const request = { siteId: useSite().id, period };
  return useKept(useGetUsageQuery(request, polling), ({ usage }) => usage[usageKey(request)]);
}

export function useKeptStatus() {
  const { id } = useSite();
  return useKept(useSiteStatus(), ({ status }) => status[id]);
}
