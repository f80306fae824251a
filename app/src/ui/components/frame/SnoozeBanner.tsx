import { formatDuration } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { useSnooze } from '~ui/hooks';

import { Banner } from '../feedback';

/** Shows itself only during a snooze: the time left, who started it, and a way to end it. */
export function SnoozeBanner() {
  const { isSnoozed, msLeft, snoozedBy, cancel } = useSnooze();
  if (!isSnoozed) return null;

  const left = formatDuration(msLeft);
  return (
    <Banner
      icon="bell-sleep"
      tone="warning"
      title={t('snooze.title')}
      message={snoozedBy ? t('snooze.leftBy', { left, by: snoozedBy }) : t('snooze.left', { left })}
      action={{
        label: t('common.cancel'),
        spokenLabel: t('snooze.cancel'),
        busy: cancel.busy,
        onPress: cancel.run,
      }}
    />
  );
}
