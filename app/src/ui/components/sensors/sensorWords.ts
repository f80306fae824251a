import type { Sensor } from '@pennyfrost/domain/api';
import { formatCelsius, formatWatts } from '@pennyfrost/domain/format';
import type { SensorKind } from '@pennyfrost/domain/readings';

import { t } from '~common/translations';
import { formatAge } from '~features/Clock';
import type { IconName } from '~ui/presentation';

export const sensorIcons: Record<SensorKind, IconName> = {
  temp: 'thermometer',
  door: 'door',
  power: 'power-plug',
};

export function latestValue({ latest, faulty }: Sensor): string {
  if (!latest) return t('sensors.notHeard');
  if (faulty) return t('sensors.fault');
  if (latest.tempC !== null) return formatCelsius(latest.tempC);
  if (latest.doorOpen !== null) return t(latest.doorOpen ? 'sensors.open' : 'sensors.closed');
  if (latest.relayOn === false) return t('sensors.off');
  return latest.watts === null ? t('sensors.noValue') : formatWatts(latest.watts);
}

/** "−13.2 °C, 4 min ago". */
export const valueAndAge = (sensor: Sensor, now: number): string =>
  sensor.latest
    ? `${latestValue(sensor)}, ${formatAge(sensor.latest.ts, now)}`
    : latestValue(sensor);
