import { t } from '~common/translations';
import { getMe, useMe } from '~features/Session';
import { useNotice, useTask } from '~ui/hooks';
import { Group } from '~ui/layouts';

import { ListRow } from '../rows';

/** For staff who signed in before anyone had invited them. */
export function JoiningGroup() {
  const { email } = useMe().user;
  const [rereadAccount] = getMe.useLazyQuery();
  const notify = useNotice();
  const check = useTask(async () => {
    const { memberships } = await rereadAccount().unwrap();
    if (memberships.length === 0) notify(t('organisation.noInvitation'));
  }, notify);

  return (
    <Group title={t('organisation.joining')}>
      <ListRow
        icon="email-search-outline"
        label={t('organisation.checkInvitation')}
        detail={t('organisation.joiningHint', { email })}
        trailing={null}
        busy={check.busy}
        onPress={check.run}
      />
    </Group>
  );
}
