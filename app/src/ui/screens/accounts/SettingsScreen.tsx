import { appVersion } from '~common/constants';
import { t } from '~common/translations';
import { useDevicesQuery } from '~features/Account';
import { useCan, useMembership } from '~features/CurrentSite';
import { usePasskeysQuery } from '~features/Passkeys';
import { Screen } from '~ui/components';
import {
  AccountGroup,
  BusinessGroup,
  DeviceGroup,
  NotificationGroup,
  OrganisationGroup,
  PasskeyGroup,
} from '~ui/components/accounts';
import { Text } from '~ui/presentation';

export function SettingsScreen() {
  const { name } = useMembership().organisation;
  const canConfigure = useCan('configure');
  const passkeys = usePasskeysQuery();
  const devices = useDevicesQuery();

  return (
    <Screen look="editing" title={t('tabs.Settings')} subtitle={name} queries={[passkeys, devices]}>
      {canConfigure && <BusinessGroup />}
      <NotificationGroup />
      <PasskeyGroup query={passkeys} />
      <DeviceGroup query={devices} />
      <OrganisationGroup />
      <AccountGroup />
      <Text variant="caption" tone="muted" align="center">
        {t('settings.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
