import { formatCelsius, formatDuration } from '../../format';
import type { SensorKind } from '../../readings';
import type { Unit } from '../unit';
import type { Words } from '../verdict';

const NOUNS: Record<SensorKind, string> = {
  temp: 'temperature sensor',
  door: 'door sensor',
  power: 'plug',
};

const named = ({ name, sensors }: Unit, kind: SensorKind) =>
  `${NOUNS[kind]} (${sensors[kind]?.sensorId}) on ${name}`;

const subject = ([only, ...others]: { kind: SensorKind }[], one: string, many: string) =>
  only && others.length === 0 ? `${NOUNS[only.kind]} ${one}` : `sensors ${many}`;

interface Lapse {
  kind: SensorKind;
  isBroken: boolean;
  lasted: number;
}

export function offlineWords(unit: Unit, lapses: Lapse[], lastTempC: number | undefined): Words {
  const isBroken = lapses.every((lapse) => lapse.isBroken);
  const isBlind = lapses.some(({ kind }) => kind === 'temp');
  const sentences = lapses.map(({ kind, lasted, ...lapse }) =>
    lapse.isBroken
      ? `The ${named(unit, kind)} looks broken: it has sent only impossible values for ${formatDuration(lasted)}.`
      : `The ${named(unit, kind)} has sent no reading for ${formatDuration(lasted)}.`,
  );
  if (isBlind && lastTempC !== undefined)
    sentences.push(`The air was last ${formatCelsius(lastTempC)}.`);
  const cure = isBroken
    ? 'Check its cable for damage or damp, then replace it.'
    : 'Check the battery or power, then the signal to the gateway.';
  return {
    title: `${unit.name} ${isBroken ? subject(lapses, 'looks broken', 'look broken') : subject(lapses, 'is offline', 'are offline')}`,
    message: sentences.join(' '),
    advice: isBlind ? `${cure} Until then, take its temperature by hand.` : cure,
  };
}

export const lowBatteryWords = (
  unit: Unit,
  low: { kind: SensorKind; batteryPct: number }[],
): Words => ({
  title: `${unit.name} ${subject(low, 'has a low battery', 'have low batteries')}`,
  message: low
    .map(
      ({ kind, batteryPct }) =>
        `The battery in the ${named(unit, kind)} is down to ${batteryPct}%.`,
    )
    .join(' '),
  advice:
    'Change it this week, before the sensor goes quiet. Lithium cells last longest in the cold.',
});
