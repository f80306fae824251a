import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useTariffsQuery } from '~features/Tariffs';
import { QueryState, Screen } from '~ui/components';
import { NewTariff, TariffHistory } from '~ui/components/tariffs';
import { useParams } from '~ui/hooks';

export function TariffScreen() {
  const firstRun = useParams<'Tariff'>()?.firstRun ?? false;
  const site = useSite();
  const query = useTariffsQuery(site.id);

  return (
    <Screen look="editing" title={t('tariff.title')} subtitle={site.name} queries={[query]}>
      <QueryState query={query}>
        {({ tariffs }) => (
          <>
            <NewTariff tariffs={tariffs} firstRun={firstRun} />
            <TariffHistory tariffs={tariffs} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
