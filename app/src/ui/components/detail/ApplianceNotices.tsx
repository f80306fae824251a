import type { Appliance } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { Banner } from '~ui/components';
import { useFormatMoment, useGo } from '~ui/hooks';

/** Says so when an appliance is not being checked, and leads to the remedy. */
export function ApplianceNotices({ appliance }: { appliance: Appliance }) {
  const { id: applianceId, pause, tempSensorId, doorSensorId, plugSensorId } = appliance;
  const go = useGo();
  const formatMoment = useFormatMoment();
  const canConfigure = useCan('configure');
  const link = (label: string, screen: 'AppliancePause' | 'ApplianceEdit') =>
    canConfigure ? { label, onPress: () => go.to(screen, { applianceId }) } : undefined;

  return (
    <>
      {pause && (
        <Banner
          icon="pause-circle"
          fill="paper"
          title={t('detail.paused.title')}
          message={t('detail.paused.message', {
            reason: pause.reason,
            time: formatMoment(pause.endsAt),
          })}
          action={link(t('detail.paused.change'), 'AppliancePause')}
        />
      )}
      {!(tempSensorId ?? doorSensorId ?? plugSensorId) && (
        <Banner
          icon="link-off"
          tone="warning"
          title={t('detail.unlinked.title')}
          message={t('detail.unlinked.message')}
          action={link(t('detail.unlinked.action'), 'ApplianceEdit')}
        />
      )}
    </>
  );
}
