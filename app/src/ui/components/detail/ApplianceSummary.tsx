import type { Appliance, LiveAppliance } from '@pennyfrost/domain/api';
import { formatRange } from '@pennyfrost/domain/format';
import { SECOND } from '@pennyfrost/domain/time';
import { StyleSheet } from 'react-native';

import { t } from '~common/translations';
import { useNow } from '~ui/hooks';
import { Facts, Panel, Row, Stack } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { LiveFacts, liveFill, LiveTemperature } from '../live';

export function ApplianceSummary({
  appliance,
  live,
}: {
  appliance: Appliance;
  live: LiveAppliance | undefined;
}) {
  const now = useNow(5 * SECOND);
  return (
    <Row gap="m" style={styles.summary}>
      {live && (
        <Panel fill={liveFill({ live, now })}>
          <LiveTemperature live={live} now={now} />
        </Panel>
      )}
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="heading">{t(`applianceType.${appliance.type}`)}</Text>
          <Text variant="detail">{t('detail.safeRange', { range: formatRange(appliance) })}</Text>
        </Stack>
        <Facts>{live && <LiveFacts live={live} now={now} />}</Facts>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 86 } });
