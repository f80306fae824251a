import { t } from '~common/translations';
import { useMembership } from '~features/CurrentSite';
import { useGo } from '~ui/hooks';
import { Panel, Row, Stack } from '~ui/layouts';
import { Icon, Text, type IconName } from '~ui/presentation';

function Shortcut({ to, icon }: { to: 'Savings' | 'Reports' | 'AllSites'; icon: IconName }) {
  const go = useGo();
  return (
    <Stack grow>
      <Panel stretch onPress={() => go.to(to)}>
        <Stack align="center" gap="xs">
          <Icon name={icon} tone="info" />
          <Text variant="caption" align="center">
            {t(`dashboard.links.${to}`)}
          </Text>
        </Stack>
      </Panel>
    </Stack>
  );
}

export function Shortcuts() {
  const { sites } = useMembership();
  return (
    <Row align="stretch" gap="m">
      <Shortcut to="Savings" icon="piggy-bank-outline" />
      <Shortcut to="Reports" icon="file-chart-outline" />
      {sites.length > 1 && <Shortcut to="AllSites" icon="storefront-outline" />}
    </Row>
  );
}
