import { t } from '~common/translations';
import { useMembership } from '~features/CurrentSite';
import { useGetMeQuery } from '~features/Session';
import { timezonePlace } from '~features/Sites';
import { ListRow, Pill, Screen } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Group } from '~ui/layouts';

export function SitesScreen() {
  const go = useGo();
  const { organisation, sites } = useMembership();
  const account = useGetMeQuery();

  return (
    <Screen
      look="editing"
      title={t('sites.title')}
      subtitle={organisation.name}
      queries={[account]}
    >
      <Group title={t('sites.count', { count: sites.length })} footer={t('sites.footer')}>
        {sites.map(({ id, name, timezone }) => (
          <ListRow
            key={id}
            icon="storefront-outline"
            label={name}
            detail={t('sites.time', { place: timezonePlace(timezone) })}
            onPress={() => go.to('SiteEdit', { siteId: id })}
          />
        ))}
      </Group>
      <Pill icon="plus" label={t('sites.add')} onPress={() => go.to('SiteEdit')} />
    </Screen>
  );
}
