import type { Appliance, LiveAppliance } from '@pennyfrost/domain/api';
import { formatRange } from '@pennyfrost/domain/format';
import { SECOND } from '@pennyfrost/domain/time';
import { StyleSheet } from 'react-native';

import { t } from '~common/translations';
import { getFreshness } from '~features/Live';
import { useNow } from '~ui/hooks';
import { Facts, Panel, Row, Stack } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { getLiveFill, LiveFacts, LiveTemperature } from '../live';

export function ApplianceSummary({
  appliance,
  live,
}: {
  appliance: Appliance;
  live: LiveAppliance | undefined;
}) {
  const now = useNow(5 * SECOND);
  const liveProps = live && { live, ...getFreshness(live, now) };
  return (
    <Row gap="m" style={styles.summary}>
      {liveProps && (
        <Panel fill={getLiveFill(liveProps)}>
          <LiveTemperature {...liveProps} />
        </Panel>
      )}
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="heading">{t(`applianceType.${appliance.type}`)}</Text>
          <Text variant="detail">{t('detail.safeRange', { range: formatRange(appliance) })}</Text>
        </Stack>
        <Facts>{liveProps && <LiveFacts {...liveProps} />}</Facts>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 86 } });
