import { MINUTE, SECOND, type ChartSpan } from '@pennyfrost/domain/time';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useAlerts } from '~features/Alerts';
import { useApplianceQuery } from '~features/Appliances';
import { useGetSeriesQuery } from '~features/Charts';
import { siteOpened } from '~features/CurrentSite';
import { useGetLiveApplianceQuery } from '~features/Live';
import { useKeptUsage } from '~features/Offline';
import { useGetRoutineQuery } from '~features/Routine';
import { usePeriod } from '~features/Usage';
import { usePolling } from '~ui/hooks';

/** Everything that Appliance detail shows, each part refreshed as often as it changes. */
export function useApplianceDetail(applianceId: string, span: ChartSpan) {
  const dispatch = useDispatch();
  const [period] = usePeriod();
  const often = usePolling(4 * SECOND);
  const seldom = usePolling(MINUTE);
  const appliance = useApplianceQuery(applianceId, seldom);
  const siteId = appliance.currentData?.siteId;

  // A link may lead to another site's appliance, whose time zone and roles then apply.
  useEffect(() => {
    if (siteId) dispatch(siteOpened({ siteId }));
  }, [dispatch, siteId]);

  return {
    appliance,
    live: useGetLiveApplianceQuery(applianceId, often),
    alerts: useAlerts({ state: 'open', applianceId }, often),
    series: useGetSeriesQuery({ applianceId, span }, seldom),
    usage: useKeptUsage(period, seldom),
    routine: useGetRoutineQuery(applianceId),
  };
}
