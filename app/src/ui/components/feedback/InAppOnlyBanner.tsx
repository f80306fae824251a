import { use } from 'react';

import { t } from '~common/translations';
import { usePush } from '~features/Push';
import { Surface } from '~ui/presentation';

import { Banner } from './Banner';

/** Shows itself only when no push can reach this device, and says why. */
export function InAppOnlyBanner() {
  const { obstacle, requestPermission } = usePush();
  const onPaper = use(Surface) === 'paper';
  if (!obstacle) return null;

  const canAsk = obstacle === 'denied' || obstacle === 'undetermined';
  return (
    <Banner
      icon="bell-off-outline"
      tone="warning"
      fill={onPaper ? 'paper' : 'plain'}
      title={t('push.inAppOnly')}
      message={t(`push.obstacle.${obstacle}`)}
      action={canAsk ? { label: t('push.turnOn'), onPress: requestPermission } : undefined}
    />
  );
}
