import type { Sensor } from '@pennyfrost/domain/api';
import { formatDuration } from '@pennyfrost/domain/format';
import { offlineLimit } from '@pennyfrost/domain/readings';
import { SECOND } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { Banner, ListRow } from '~ui/components';
import { useDisclosure } from '~ui/hooks';
import { Group } from '~ui/layouts';

import { IntervalCard } from './IntervalCard';

export function SensorReporting({ sensor }: { sensor: Sensor }) {
  const { intervalSeconds, hamperedChecks } = sensor;
  const card = useDisclosure();
  const effects = hamperedChecks.map((check) => t(`sensorEdit.hampered.${check}`));

  return (
    <>
      <Group
        title={t('sensorEdit.reporting')}
        footer={t('sensorEdit.offlineAfter', {
          span: formatDuration(offlineLimit(intervalSeconds)),
        })}
      >
        <ListRow
          icon="timer-outline"
          label={t('sensorEdit.interval')}
          value={
            intervalSeconds
              ? formatDuration(intervalSeconds * SECOND)
              : t('sensorEdit.intervalUnset')
          }
          onPress={card.open}
        />
      </Group>
      {effects.length > 0 && (
        <Banner
          icon="clock-alert-outline"
          fill="warning"
          title={t('sensors.concern.rare')}
          message={[...effects, t('sensorEdit.rareAdvice')].join(' ')}
        />
      )}
      {card.isOpen && <IntervalCard sensor={sensor} onClose={card.close} />}
    </>
  );
}
