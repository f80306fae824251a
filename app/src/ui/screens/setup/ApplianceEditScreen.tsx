import { skipToken } from '@reduxjs/toolkit/query';

import { t } from '~common/translations';
import { useApplianceQuery } from '~features/Appliances';
import { useSite } from '~features/CurrentSite';
import { QueryState, Screen } from '~ui/components';
import { ApplianceForm } from '~ui/components/applianceForm';
import { useParams } from '~ui/hooks';

export function ApplianceEditScreen() {
  const applianceId = useParams<'ApplianceEdit'>()?.applianceId;
  const site = useSite();
  const query = useApplianceQuery(applianceId ?? skipToken);

  return applianceId ? (
    <Screen look="editing" title={t('applianceEdit.editTitle')}>
      <QueryState query={query}>
        {(appliance) => <ApplianceForm appliance={appliance} />}
      </QueryState>
    </Screen>
  ) : (
    <Screen look="editing" title={t('applianceEdit.addTitle')} subtitle={site.name}>
      <ApplianceForm />
    </Screen>
  );
}
