import { t } from '~common/translations';
import { useAppliancesQuery } from '~features/Appliances';
import { useSite } from '~features/CurrentSite';
import { QueryState, Screen } from '~ui/components';
import { ReportForm } from '~ui/components/reports';
import { useParams } from '~ui/hooks';

export function ReportsScreen() {
  const applianceId = useParams<'Reports'>()?.applianceId;
  const site = useSite();
  const query = useAppliancesQuery(site.id);

  return (
    <Screen look="editing" title={t('reports.title')} subtitle={site.name} queries={[query]}>
      <QueryState query={query}>
        {({ appliances }) => <ReportForm appliances={appliances} applianceId={applianceId} />}
      </QueryState>
    </Screen>
  );
}
