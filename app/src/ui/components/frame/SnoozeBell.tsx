import { t } from '~common/translations';
import { useSnooze } from '~ui/hooks';

import { IconButton } from '../controls';

export function SnoozeBell() {
  const { isSnoozed, start } = useSnooze();
  return (
    <IconButton
      icon={isSnoozed ? 'bell-sleep' : 'bell-sleep-outline'}
      tone={isSnoozed ? 'warning' : 'main'}
      label={t(isSnoozed ? 'snooze.restart' : 'snooze.all')}
      onPress={start.run}
    />
  );
}
