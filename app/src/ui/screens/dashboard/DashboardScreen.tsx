import { MINUTE } from '@pennyfrost/domain/time';

import { useKeptStatus, useKeptUsage } from '~features/Offline';
import { usePeriod } from '~features/Usage';
import { OfflineBanner, PeriodTabs, QueryState, Screen } from '~ui/components';
import { PasskeyOffer } from '~ui/components/accounts';
import {
  CostPanel,
  CostRanking,
  FirstAppliance,
  LastChecked,
  Shortcuts,
  StatusBanners,
} from '~ui/components/dashboard';
import { usePolling } from '~ui/hooks';
import { Columns } from '~ui/layouts';

export function DashboardScreen() {
  const [period] = usePeriod();
  const polling = usePolling(MINUTE);
  const status = useKeptStatus();
  const usage = useKeptUsage(period, polling);
  // One bar says nothing, so yesterday is drawn at the end of its week.
  const trend = useKeptUsage(period === 'yesterday' ? '7d' : period, polling);
  const staleSince = usage.staleSince ?? status.staleSince;

  return (
    <Screen queries={[usage, trend, status]}>
      {staleSince !== undefined && <OfflineBanner since={staleSince} />}
      {status.currentData && <StatusBanners status={status.currentData} />}
      <PasskeyOffer />
      <PeriodTabs />
      <QueryState query={usage}>
        {(figures) => (
          <Columns>
            {figures.appliances.length === 0 && <FirstAppliance />}
            <CostPanel usage={figures} days={trend.currentData?.days} />
            {(figures.appliances.length > 0 || figures.removedAppliances) && (
              <>
                <CostRanking usage={figures} />
                <Shortcuts />
              </>
            )}
          </Columns>
        )}
      </QueryState>
      {status.currentData && (
        <LastChecked
          at={status.currentData.lastCheckedAt}
          updating={status.isCatchingUp || usage.isCatchingUp}
        />
      )}
    </Screen>
  );
}
