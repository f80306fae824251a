import type { Sensor } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { formatAge } from '~features/Clock';
import { concernAbout } from '~features/Sensors';
import { useNow } from '~ui/hooks';
import { Panel, Row, Stack } from '~ui/layouts';
import { BigNumber, Icon, Tag, Text } from '~ui/presentation';

import { latestValue, sensorIcons } from './sensorWords';

const FIGURE_AND_UNIT = /^(.*\d) (\S+)$/;

export function SensorReading({ sensor }: { sensor: Sensor }) {
  const now = useNow();
  const concern = concernAbout(sensor, now);
  const shown = latestValue(sensor);
  const [, figure = shown, unit] = FIGURE_AND_UNIT.exec(shown) ?? [];

  return (
    <Panel fill={concern === 'offline' || !sensor.latest ? 'stale' : 'plain'}>
      <Row gap="l">
        <Stack gap="xs" grow>
          <BigNumber value={figure} unit={unit} size={sensor.latest ? 'tile' : 'row'} />
          {sensor.latest && (
            <Text variant="detail" tone="muted">
              {t('sensorEdit.lastHeard', { age: formatAge(sensor.latest.ts, now) })}
            </Text>
          )}
          {concern && concern !== 'rare' && (
            <Tag fill="warning" icon="alert" label={t(`sensors.concern.${concern}`)} />
          )}
        </Stack>
        <Icon name={sensorIcons[sensor.kind]} size={40} tone="muted" />
      </Row>
    </Panel>
  );
}
