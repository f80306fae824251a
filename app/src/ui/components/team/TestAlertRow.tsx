import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useSendTestAlertMutation } from '~features/Team';
import { useNotice } from '~ui/hooks';

import { ConfirmRow } from '../cards';

export function TestAlertRow() {
  const site = useSite();
  const [sendTestAlert] = useSendTestAlertMutation();
  const notify = useNotice();

  async function send() {
    const sent = await sendTestAlert(site.id).unwrap();
    const pushes = t('team.test.pushes', { count: sent.pushes });
    const mails = t('team.test.mails', { count: sent.mails });
    notify(t('team.test.sent', { pushes, mails }));
  }

  return (
    <ConfirmRow
      icon="bell-ring-outline"
      label={t('team.test.label')}
      detail={t('team.test.detail')}
      title={t('team.test.title')}
      message={t('team.test.message')}
      confirmLabel={t('team.test.confirm')}
      onConfirm={send}
    />
  );
}
