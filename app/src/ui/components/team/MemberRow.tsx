import type { TeamMember } from '@pennyfrost/domain/api';
import { formatDate } from '@pennyfrost/domain/format';
import { localDate } from '@pennyfrost/domain/time';
import { useState } from 'react';

import { t } from '~common/translations';
import { useCan, useMembership, useSite } from '~features/CurrentSite';
import { useDisclosure } from '~ui/hooks';

import { BottomCard, ConfirmCard, type Confirmation } from '../cards';
import { ListRow } from '../rows';
import { InvitationActions } from './InvitationActions';
import { MemberActions } from './MemberActions';

const icons = {
  owner: 'crown-outline',
  admin: 'account-cog-outline',
  viewer: 'account-outline',
} as const;

function describeReach({ expired, expiresAt, pushDevices }: TeamMember, timezone: string) {
  if (expired) return t('team.expired');
  if (expiresAt) {
    return t('team.expires', {
      date: formatDate(localDate(Date.parse(expiresAt), timezone), 'D MMM'),
    });
  }
  return pushDevices > 0 ? t('team.byPush', { count: pushDevices }) : t('team.byMail');
}

export function MemberRow({ member }: { member: TeamMember }) {
  const isInvited = member.status === 'invited';
  const isSelf = useMembership().id === member.id;
  const canManage = useCan(isInvited ? 'invite' : 'manageTeam') && !isSelf;
  const reach = describeReach(member, useSite().timezone);
  const card = useDisclosure();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const role = t(`role.${member.role}`);
  const Actions = isInvited ? InvitationActions : MemberActions;

  function requestConfirmation(request: Confirmation) {
    card.close();
    setConfirmation(request);
  }

  return (
    <>
      <ListRow
        icon={isInvited ? 'email-outline' : icons[member.role]}
        label={member.email}
        detail={`${isSelf ? t('team.you', { role }) : role} · ${reach}`}
        detailTone={member.expired ? 'warning' : undefined}
        onPress={canManage ? card.open : undefined}
      />
      {card.isOpen && (
        <BottomCard title={member.email} onClose={card.close} flush>
          <Actions
            member={member}
            onDone={card.close}
            onRequestConfirmation={requestConfirmation}
          />
        </BottomCard>
      )}
      {confirmation && <ConfirmCard {...confirmation} onClose={() => setConfirmation(undefined)} />}
    </>
  );
}
