import type { Appliance } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useResumeApplianceMutation } from '~features/Appliances';
import { Banner } from '~ui/components';
import { useFormatMoment, useGo, useNotice, useTask } from '~ui/hooks';

export function PauseInForce({ appliance: { id, pause } }: { appliance: Appliance }) {
  const go = useGo();
  const notice = useNotice();
  const formatMoment = useFormatMoment();
  const [resumeAppliance] = useResumeApplianceMutation();
  const resume = useTask(() => resumeAppliance(id).unwrap().then(go.back), notice);

  return (
    pause && (
      <Banner
        icon="pause-circle-outline"
        title={t('pause.until', { time: formatMoment(pause.endsAt) })}
        message={pause.reason}
        action={{ label: t('pause.resume'), busy: resume.busy, onPress: resume.run }}
      />
    )
  );
}
