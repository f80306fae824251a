import type { Role } from '@pennyfrost/domain/access';
import type { TeamMember } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useChangeRoleMutation, useRemoveMemberMutation } from '~features/Team';
import { useNotice, useTask } from '~ui/hooks';

import { ConfirmRow } from '../cards';
import { FailureRow } from './FailureRow';
import { RoleRows } from './RoleRows';

export function MemberActions({ member, onDone }: { member: TeamMember; onDone: () => void }) {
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
      <ConfirmRow
        icon="crown-outline"
        label={t('team.handOver.label')}
        title={t('team.handOver.title')}
        message={t('team.handOver.message', { email })}
        confirmLabel={t('team.handOver.confirm')}
        onConfirm={() => changeRole({ id, role: 'owner' }).unwrap().then(onDone)}
      />
      <ConfirmRow
        icon="account-remove-outline"
        label={t('team.remove.label')}
        danger
        title={t('team.remove.title')}
        message={t('team.remove.message', { email })}
        confirmLabel={t('common.remove')}
        onConfirm={() => remove(id).unwrap().then(onDone)}
      />
    </>
  );
}
