import { t } from '~common/translations';
import { useMembership, useOpenSite, useSite } from '~features/CurrentSite';
import { useMe } from '~features/Session';
import { useDisclosure } from '~ui/hooks';
import { Group } from '~ui/layouts';

import { PickerCard } from '../cards';
import { FormActions, FormCard } from '../form';
import { ListRow } from '../rows';
import { DepartureRow } from './DepartureRow';
import { OrganisationFields, useOrganisationForm } from './OrganisationFields';

function SwitchCard({ onClose }: { onClose: () => void }) {
  const current = useSite();
  const openSite = useOpenSite();
  const options = useMe().memberships.flatMap(({ organisation, role, sites }) => {
    const site = organisation.id === current.orgId ? current : sites[0];
    return site ? { value: site.id, label: organisation.name, detail: t(`role.${role}`) } : [];
  });
  return (
    <PickerCard
      title={t('organisation.switch')}
      options={options}
      value={current.id}
      onPick={(siteId) => openSite(siteId, { name: 'Dashboard' })}
      onClose={onClose}
    />
  );
}

function CreateCard({ onClose }: { onClose: () => void }) {
  const form = useOrganisationForm(onClose);
  return (
    <FormCard form={form} title={t('organisation.another')} onClose={onClose}>
      <OrganisationFields />
      <FormActions label={t('organisation.create')} wide />
    </FormCard>
  );
}

export function OrganisationGroup() {
  const { id, organisation, role } = useMembership();
  const hasSeveral = useMe().memberships.length > 1;
  const switching = useDisclosure();
  const creating = useDisclosure();

  return (
    <Group title={t('organisation.title')}>
      <ListRow icon="domain" label={organisation.name} value={t(`role.${role}`)} />
      {hasSeveral && (
        <ListRow icon="swap-horizontal" label={t('organisation.switch')} onPress={switching.open} />
      )}
      <ListRow icon="plus" label={t('organisation.another')} onPress={creating.open} />
      <DepartureRow key={id} />
      {switching.isOpen && <SwitchCard onClose={switching.close} />}
      {creating.isOpen && <CreateCard onClose={creating.close} />}
    </Group>
  );
}
