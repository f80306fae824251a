import { t } from '~common/translations';
import { useMembership } from '~features/CurrentSite';
import { useTeamQuery } from '~features/Team';
import { QueryState, Screen } from '~ui/components';
import { TeamGroups } from '~ui/components/team';

export function TeamScreen() {
  const { organisation } = useMembership();
  const team = useTeamQuery(organisation.id);
  return (
    <Screen look="editing" title={t('tabs.Team')} subtitle={organisation.name} queries={[team]}>
      <QueryState query={team}>{({ members }) => <TeamGroups members={members} />}</QueryState>
    </Screen>
  );
}
