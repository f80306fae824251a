import type { Appliance } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { Banner } from '~ui/components';
import { useGo } from '~ui/hooks';

export function ApplianceLinks({
  appliance: { id: applianceId, pause },
}: {
  appliance: Appliance;
}) {
  const go = useGo();
  const canPause = useCan('configure') && !pause;
  return (
    <>
      <Banner
        icon="file-chart-outline"
        title={t('detail.links.reports')}
        message={t('detail.links.reportsDetail')}
        onPress={() => go.to('Reports', { applianceId })}
      />
      {canPause && (
        <Banner
          icon="pause-circle-outline"
          title={t('detail.links.pause')}
          message={t('detail.links.pauseDetail')}
          onPress={() => go.to('AppliancePause', { applianceId })}
        />
      )}
    </>
  );
}
