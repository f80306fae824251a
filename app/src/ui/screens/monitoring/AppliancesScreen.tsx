import { MINUTE, SECOND } from '@pennyfrost/domain/time';
import { useState } from 'react';

import { t } from '~common/translations';
import { useAlerts } from '~features/Alerts';
import { useGetSparklinesQuery } from '~features/Charts';
import { useSite } from '~features/CurrentSite';
import { useKeptUsage } from '~features/Offline';
import { rankedBy, usePeriod, type Ranking } from '~features/Usage';
import { EmptyState, FilterBox, ListScreen, OfflineBanner, PeriodTabs } from '~ui/components';
import { ApplianceRow, ListTools } from '~ui/components/applianceList';
import { FirstAppliance } from '~ui/components/dashboard';
import { usePolling, useSearch } from '~ui/hooks';
import { Columns } from '~ui/layouts';

export function AppliancesScreen() {
  const [period] = usePeriod();
  const usage = useKeptUsage(period, usePolling(MINUTE));
  const sparklines = useGetSparklinesQuery({ siteId: useSite().id, period });
  const alerts = useAlerts({ state: 'open' }, usePolling(15 * SECOND));
  const [ranking, setRanking] = useState<Ranking>('cost');

  const all = usage.currentData?.appliances;
  const { isSearchable, matches, inputProps } = useSearch(all ?? [], ({ name }) => name);
  const noMatch = (
    <EmptyState icon="magnify" title={t('applianceList.noMatch')} message={t('picker.noMatch')} />
  );

  return (
    <ListScreen
      queries={[usage, sparklines, alerts]}
      items={all && rankedBy(ranking, matches)}
      keyOf={({ id }) => id}
      columnWidth={340}
      empty={isSearchable ? noMatch : <FirstAppliance />}
      renderItem={(appliance) => (
        <ApplianceRow
          usage={appliance}
          temps={sparklines.currentData?.appliances.find(({ id }) => id === appliance.id)?.tempC}
          alert={alerts.currentData?.find(({ applianceId }) => applianceId === appliance.id)}
        />
      )}
    >
      {usage.staleSince !== undefined && <OfflineBanner since={usage.staleSince} />}
      <Columns>
        <PeriodTabs />
        {all?.length !== 0 && <ListTools ranking={ranking} onRank={setRanking} />}
      </Columns>
      {isSearchable && <FilterBox {...inputProps} />}
    </ListScreen>
  );
}
