import { StyleSheet } from 'react-native';

import { space } from '~common/theme';
import { t } from '~common/translations';
import { useCan, useMembership, useOpenSite, usePlaces, useSite } from '~features/CurrentSite';
import { useDisclosure, useGo } from '~ui/hooks';
import { Icon, Text, Touchable } from '~ui/presentation';

import { PickerCard } from '../cards';
import { ListRow } from '../rows';

function SiteCard({ onClose }: { onClose: () => void }) {
  const go = useGo();
  const hasSeveral = useMembership().sites.length > 1;
  const canAdd = useCan('configure');
  const options = usePlaces().map(({ site, membership }) => ({
    value: site.id,
    label: site.name,
    detail: membership.organisation.name,
    icon: 'storefront-outline' as const,
  }));

  const open = (screen: 'AllSites' | 'SiteEdit') => {
    onClose();
    go.to(screen);
  };

  return (
    <PickerCard
      title={t('sitePicker.title')}
      options={options}
      value={useSite().id}
      onPick={useOpenSite()}
      onClose={onClose}
    >
      {hasSeveral && (
        <ListRow
          icon="view-list-outline"
          label={t('sitePicker.all')}
          onPress={() => open('AllSites')}
        />
      )}
      {canAdd && (
        <ListRow icon="plus" label={t('sitePicker.add')} onPress={() => open('SiteEdit')} />
      )}
    </PickerCard>
  );
}

export function SitePicker() {
  const { name } = useSite();
  const card = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={t('sitePicker.label', { name })}
        onPress={card.open}
        style={styles.button}
      >
        <Text variant="title" numberOfLines={1}>
          {name}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {card.isOpen && <SiteCard onClose={card.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.xs },
});
