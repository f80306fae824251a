import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useSetSnoozeMutation, useSiteStatus } from '~features/SiteStatus';

import { useNotice } from './useNotice';
import { useNow } from './useNow';
import { useTask } from './useTask';

export function useSnooze() {
  const { orgId } = useSite();
  const { snoozeUntil, snoozedBy } = useSiteStatus().currentData ?? {};
  const [setSnooze] = useSetSnoozeMutation();
  const notice = useNotice();
  const now = useNow();
  const msLeft = snoozeUntil ? Date.parse(snoozeUntil) - now : 0;

  const cancel = useTask(() => setSnooze({ orgId, on: false }).unwrap(), notice);
  const start = useTask(async () => {
    await setSnooze({ orgId, on: true }).unwrap();
    notice(t('snooze.started'), { label: t('snooze.undo'), onPress: cancel.run });
  }, notice);

  return { isSnoozed: msLeft > 0, msLeft, snoozedBy, start, cancel };
}
