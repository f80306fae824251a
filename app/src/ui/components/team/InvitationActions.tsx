import type { TeamMember } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useRemoveMemberMutation, useResendInvitationMutation } from '~features/Team';
import { useNotice, useTask } from '~ui/hooks';

import { ConfirmRow } from '../cards';
import { ListRow } from '../rows';
import { FailureRow } from './FailureRow';

export function InvitationActions({ member, onDone }: { member: TeamMember; onDone: () => void }) {
  const { id, email } = member;
  const [resendInvitation] = useResendInvitationMutation();
  const [revoke] = useRemoveMemberMutation();
  const notify = useNotice();
  const resend = useTask(async () => {
    await resendInvitation(id).unwrap();
    notify(t('invite.sent', { email }));
    onDone();
  });

  return (
    <>
      <ListRow
        icon="email-sync-outline"
        label={t('team.resend')}
        trailing={null}
        busy={resend.busy}
        onPress={resend.run}
      />
      <FailureRow message={resend.error} />
      <ConfirmRow
        icon="email-remove-outline"
        label={t('team.revoke.label')}
        danger
        title={t('team.revoke.title')}
        message={t('team.revoke.message', { email })}
        confirmLabel={t('team.revoke.confirm')}
        onConfirm={() => revoke(id).unwrap().then(onDone)}
      />
    </>
  );
}
