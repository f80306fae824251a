import type { Role } from '@pennyfrost/domain/access';

import { t } from '~common/translations';
import { useChangeRoleMutation, useRemoveMemberMutation } from '~features/Team';
import { useNotice, useTask } from '~ui/hooks';

import { ListRow } from '../rows';
import { FailureRow } from './FailureRow';
import type { MemberActionsProps } from './MemberActionsProps';
import { RoleRows } from './RoleRows';

export function MemberActions({ member, onDone, onRequestConfirmation }: MemberActionsProps) {
  const { id, email } = member;
  const [changeRole] = useChangeRoleMutation();
  const [remove] = useRemoveMemberMutation();
  const notify = useNotice();
  const pick = useTask(async (role: Role) => {
    if (role !== member.role) {
      await changeRole({ id, role }).unwrap();
      notify(t('team.roleChanged', { role: t(`role.${role}`) }));
    }
    onDone();
  });

  return (
    <>
      <RoleRows value={member.role} busy={pick.busy} onPick={pick.run} />
      <FailureRow message={pick.error} />
      <ListRow
        icon="crown-outline"
        label={t('team.handOver.label')}
        onPress={() =>
          onRequestConfirmation({
            title: t('team.handOver.title'),
            message: t('team.handOver.message', { email }),
            confirmLabel: t('team.handOver.confirm'),
            onConfirm: () => changeRole({ id, role: 'owner' }).unwrap(),
          })
        }
      />
      <ListRow
        icon="account-remove-outline"
        label={t('team.remove.label')}
        danger
        onPress={() =>
          onRequestConfirmation({
            title: t('team.remove.title'),
            message: t('team.remove.message', { email }),
            confirmLabel: t('common.remove'),
            danger: true,
            onConfirm: () => remove(id).unwrap(),
          })
        }
      />
    </>
  );
}
