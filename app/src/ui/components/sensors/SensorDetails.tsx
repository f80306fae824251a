import type { Sensor } from '@pennyfrost/domain/api';
import { formatKwh, formatVolts } from '@pennyfrost/domain/format';
import { familyName } from '@pennyfrost/domain/sensors';

import { t } from '~common/translations';
import { CopyRow, ListRow } from '~ui/components';
import { Group } from '~ui/layouts';

export function SensorDetails({ sensor: { sensorId, family, latest } }: { sensor: Sensor }) {
  const { batteryPct = null, volts = null, kwhTotal = null } = latest ?? {};
  return (
    <Group title={t('sensorEdit.about')}>
      <CopyRow label={t('sensorLinks.id')} value={sensorId} />
      {latest && (
        <ListRow
          label={t('sensorEdit.make')}
          value={family ? familyName(family) : t('sensorEdit.postsReadings')}
        />
      )}
      {batteryPct !== null && <ListRow label={t('sensorEdit.battery')} value={`${batteryPct}%`} />}
      {volts !== null && <ListRow label={t('sensorEdit.mains')} value={formatVolts(volts)} />}
      {kwhTotal !== null && <ListRow label={t('sensorEdit.counter')} value={formatKwh(kwhTotal)} />}
    </Group>
  );
}
