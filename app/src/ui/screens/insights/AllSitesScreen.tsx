import { SECOND } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { useMembership } from '~features/CurrentSite';
import { useGetOverviewQuery } from '~features/Insights';
import { usePeriod } from '~features/Usage';
import { ListScreen, PeriodTabs, StaleBanner } from '~ui/components';
import { SiteGlanceRow } from '~ui/components/insights';
import { usePolling } from '~ui/hooks';

export function AllSitesScreen() {
  const { organisation } = useMembership();
  const [period] = usePeriod();
  const overview = useGetOverviewQuery({ orgId: organisation.id, period }, usePolling(15 * SECOND));

  return (
    <ListScreen
      title={t('dashboard.links.AllSites')}
      subtitle={organisation.name}
      queries={[overview]}
      items={overview.currentData?.sites}
      keyOf={({ id }) => id}
      columnWidth={340}
      renderItem={(site) => <SiteGlanceRow site={site} period={period} />}
    >
      <StaleBanner query={overview} />
      <PeriodTabs />
    </ListScreen>
  );
}
