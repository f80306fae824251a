import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useGo } from '~ui/hooks';
import { Group } from '~ui/layouts';

import { ListRow } from '../rows';

const links = [
  { screen: 'Tariff', icon: 'currency-gbp' },
  { screen: 'Sites', icon: 'storefront-outline' },
  { screen: 'Sensors', icon: 'access-point' },
  { screen: 'ConnectSensors', icon: 'connection' },
  { screen: 'FeedKeys', icon: 'key-outline' },
  { screen: 'Reports', icon: 'file-chart-outline' },
] as const;

export function BusinessGroup() {
  const go = useGo();
  const site = useSite().name;
  return (
    <Group title={t('settings.business')}>
      {links.map(({ screen, icon }) => (
        <ListRow
          key={screen}
          icon={icon}
          label={t(`settings.links.${screen}.label`)}
          detail={t(`settings.links.${screen}.detail`, { site })}
          onPress={() => go.to(screen)}
        />
      ))}
    </Group>
  );
}
