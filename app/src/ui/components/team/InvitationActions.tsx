import { t } from '~common/translations';
import { useRemoveMemberMutation, useResendInvitationMutation } from '~features/Team';
import { useNotice, useTask } from '~ui/hooks';

import { ListRow } from '../rows';
import { FailureRow } from './FailureRow';
import type { MemberActionsProps } from './MemberActionsProps';

export function InvitationActions({ member, onDone, onRequestConfirmation }: MemberActionsProps) {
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
      <ListRow
        icon="email-remove-outline"
        label={t('team.revoke.label')}
        danger
        onPress={() =>
          onRequestConfirmation({
            title: t('team.revoke.title'),
            message: t('team.revoke.message', { email }),
            confirmLabel: t('team.revoke.confirm'),
            danger: true,
            onConfirm: () => revoke(id).unwrap(),
          })
        }
      />
    </>
  );
}
