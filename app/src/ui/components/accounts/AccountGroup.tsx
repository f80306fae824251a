import { t } from '~common/translations';
import { useDeleteAccountMutation } from '~features/Account';
import { useMe, useSession } from '~features/Session';
import { useDisclosure } from '~ui/hooks';
import { Group } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { BottomCard, ConfirmCard } from '../cards';
import { ListRow } from '../rows';

function DeleteAccountCard({ onClose }: { onClose: () => void }) {
  const owned = useMe().memberships.find(({ role }) => role === 'owner')?.organisation;
  const [deleteAccount] = useDeleteAccountMutation();
  const { signOut } = useSession();

  return owned ? (
    <BottomCard title={t('settings.delete.ownerTitle', { name: owned.name })} onClose={onClose}>
      <Text tone="muted">{t('settings.delete.ownerMessage')}</Text>
    </BottomCard>
  ) : (
    <ConfirmCard
      title={t('settings.delete.title')}
      message={t('settings.delete.message')}
      confirmLabel={t('common.delete')}
      danger
      onConfirm={() => deleteAccount().unwrap().then(signOut)}
      onClose={onClose}
    />
  );
}

export function AccountGroup() {
  const { email } = useMe().user;
  const { signOut } = useSession();
  const card = useDisclosure();
  return (
    <Group title={t('settings.account')}>
      <ListRow
        icon="logout"
        label={t('settings.signOut')}
        detail={email}
        trailing={null}
        onPress={signOut}
      />
      <ListRow
        icon="trash-can-outline"
        label={t('settings.delete.label')}
        danger
        onPress={card.open}
      />
      {card.isOpen && <DeleteAccountCard onClose={card.close} />}
    </Group>
  );
}
