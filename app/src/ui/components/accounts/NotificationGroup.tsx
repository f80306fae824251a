import { t } from '~common/translations';
import { usePush } from '~features/Push';
import { Group } from '~ui/layouts';

import { InAppOnlyBanner } from '../feedback';
import { ListRow } from '../rows';

export function NotificationGroup() {
  const { permission } = usePush();
  return (
    <Group title={t('settings.notifications.title')}>
      <ListRow
        icon="bell-outline"
        label={t('settings.notifications.permission')}
        value={permission ? t(`settings.notifications.${permission}`) : undefined}
      />
      <InAppOnlyBanner />
    </Group>
  );
}
