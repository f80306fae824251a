import { t } from '~common/translations';
import { useLeaveOrganisationMutation } from '~features/Account';
import { useCan, useMembership } from '~features/CurrentSite';
import { useDisclosure, useNotice } from '~ui/hooks';

import { ConfirmRow } from '../cards';
import { ListRow } from '../rows';
import { CloseOrganisationCard } from './CloseOrganisationCard';

function CloseRow() {
  const card = useDisclosure();
  return (
    <>
      <ListRow
        icon="store-remove-outline"
        label={t('organisation.close.label')}
        danger
        onPress={card.open}
      />
      {card.isOpen && <CloseOrganisationCard onClose={card.close} />}
    </>
  );
}

function LeaveRow() {
  const { id, organisation } = useMembership();
  const { name } = organisation;
  const [leave] = useLeaveOrganisationMutation();
  const notify = useNotice();
  return (
    <ConfirmRow
      icon="exit-run"
      label={t('organisation.leave.label')}
      danger
      title={t('organisation.leave.title', { name })}
      message={t('organisation.leave.message')}
      confirmLabel={t('organisation.leave.confirm')}
      onConfirm={async () => {
        await leave(id).unwrap();
        notify(t('organisation.leave.done', { name }));
      }}
    />
  );
}

/** The owner cannot leave, and nobody else can close. */
export function DepartureRow() {
  return useCan('closeOrganisation') ? <CloseRow /> : <LeaveRow />;
}
