import { t } from '~common/translations';
import { useSiteStatus } from '~features/SiteStatus';
import { ListRow } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Panel, Stack } from '~ui/layouts';
import { Text } from '~ui/presentation';

/** Shows itself after a power cut, for as long as some units have not come back. */
export function NotRestarted() {
  const go = useGo();
  const units = useSiteStatus().currentData?.notRestarted ?? [];
  if (units.length === 0) return null;

  return (
    <Panel fill="urgent" title={t('alerts.notRestarted.title', { count: units.length })}>
      <Text variant="detail">{t('alerts.notRestarted.message')}</Text>
      <Stack gap="none">
        {units.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="power-plug-off"
            label={name}
            onPress={() => go.to('ApplianceDetail', { applianceId: id })}
          />
        ))}
      </Stack>
    </Panel>
  );
}
