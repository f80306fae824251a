import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useTariffsQuery } from '~features/Tariffs';
import { EmptyState, QueryState, Screen } from '~ui/components';
import { TariffCorrection } from '~ui/components/tariffs';
import { useParams } from '~ui/hooks';

export function TariffEditScreen() {
  const { validFrom } = useParams<'TariffEdit'>();
  const site = useSite();
  const query = useTariffsQuery(site.id);

  return (
    <Screen look="editing" title={t('tariff.editTitle')} subtitle={site.name}>
      <QueryState query={query}>
        {({ tariffs }) => {
          const tariff = tariffs.find((each) => each.validFrom === validFrom);
          return tariff ? (
            <TariffCorrection tariff={tariff} isOnly={tariffs.length === 1} />
          ) : (
            <EmptyState
              icon="currency-gbp"
              title={t('tariff.gone.title')}
              message={t('tariff.gone.message')}
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
