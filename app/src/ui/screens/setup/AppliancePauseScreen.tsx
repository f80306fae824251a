import { t } from '~common/translations';
import { useApplianceQuery } from '~features/Appliances';
import { QueryState, Screen } from '~ui/components';
import { PauseForm, PauseInForce } from '~ui/components/applianceForm';
import { useParams } from '~ui/hooks';

export function AppliancePauseScreen() {
  const query = useApplianceQuery(useParams<'AppliancePause'>().applianceId);

  return (
    <Screen
      look="editing"
      title={t('pause.title')}
      subtitle={query.currentData?.name}
      queries={[query]}
    >
      <QueryState query={query}>
        {(appliance) => (
          <>
            <PauseInForce appliance={appliance} />
            <PauseForm appliance={appliance} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
