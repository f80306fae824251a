import type { Team, TeamMember } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { useGo } from '~ui/hooks';
import { Group } from '~ui/layouts';

import { ListRow } from '../rows';
import { MemberRow } from './MemberRow';
import { TestAlertRow } from './TestAlertRow';

export function TeamGroups({ members }: Team) {
  const go = useGo();
  const canInvite = useCan('invite');
  const canTest = useCan('configure');
  const rowsOf = (status: TeamMember['status']) =>
    members
      .filter((member) => member.status === status)
      .map((member) => <MemberRow key={member.id} member={member} />);
  const invitations = rowsOf('invited');

  return (
    <>
      <Group
        title={t('team.members')}
        footer={t(members.length > 1 ? 'team.reachNote' : 'team.alone')}
      >
        {rowsOf('active')}
        {canInvite && (
          <ListRow icon="plus" label={t('invite.title')} onPress={() => go.to('Invite')} />
        )}
      </Group>
      {invitations.length > 0 && <Group title={t('team.invitations')}>{invitations}</Group>}
      {canTest && (
        <Group title={t('tabs.Alerts')}>
          <TestAlertRow />
        </Group>
      )}
    </>
  );
}
