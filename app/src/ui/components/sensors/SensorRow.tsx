import type { Sensor } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { formatAge } from '~features/Clock';
import { concernAbout } from '~features/Sensors';
import { ListRow } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Row } from '~ui/layouts';
import { Icon, Text } from '~ui/presentation';

import { latestValue, sensorIcons } from './sensorWords';

export function SensorRow({ sensor, now }: { sensor: Sensor; now: number }) {
  const go = useGo();
  const { key, kind, sensorId, applianceName, latest } = sensor;
  const concern = concernAbout(sensor, now);
  const facts = [
    latest ? formatAge(latest.ts, now) : t('sensors.notHeard'),
    latest?.batteryPct != null && t('sensors.battery', { percent: latest.batteryPct }),
  ];
  const lines = [
    applianceName && sensorId,
    facts.filter(Boolean).join(' · '),
    concern && t(`sensors.concern.${concern}`),
  ];

  return (
    <ListRow
      icon={sensorIcons[kind]}
      label={applianceName ?? sensorId}
      detail={lines.filter(Boolean).join('\n')}
      detailTone={concern && concern !== 'rare' ? 'urgent' : undefined}
      onPress={() => go.to('SensorEdit', { sensorKey: key })}
      trailing={
        <Row gap="xs">
          {latest && (
            <Text variant="heading" tone={concern === 'offline' ? 'muted' : 'main'}>
              {latestValue(sensor)}
            </Text>
          )}
          <Icon name="chevron-right" tone="muted" />
        </Row>
      }
    />
  );
}
