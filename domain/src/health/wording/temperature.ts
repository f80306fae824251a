import type { Severity } from '../../alerts';
import { formatCelsius, formatDuration, formatSetting, formatWatts } from '../../format';
import { MINUTE } from '../../time';
import { COOLING } from '../thresholds';
import type { Unit } from '../unit';
import type { Words } from '../verdict';

const MOVE_THE_FOOD = 'Probe the food, and move it if it is warming.';

function aboveLimit({ name, maxC }: Unit, tempC: number, lasted: number): string {
  const limit = `${formatSetting(maxC)} °C`;
  const course =
    lasted < MINUTE
      ? `has just passed its limit of ${limit}`
      : `has been above ${limit} for ${formatDuration(lasted)}`;
  return `The air in ${name} is ${formatCelsius(tempC)}, and ${course}.`;
}

export const warmWords = (
  unit: Unit,
  severity: Severity,
  tempC: number,
  lasted: number,
): Words => ({
  title: `${unit.name} is ${severity === 'urgent' ? 'too warm' : 'a little warm'}`,
  message: aboveLimit(unit, tempC, lasted),
  advice:
    severity === 'urgent'
      ? `Check that the door is shut, the power is on and the vents are clear. ${MOVE_THE_FOOD}`
      : 'Check that the door seals and the vents are clear, then check the thermostat. Probe the food if it stays warm.',
});

export const sustainedWords = (unit: Unit, tempC: number, lasted: number): Words => ({
  title: `${unit.name} has stayed too warm`,
  message: aboveLimit(unit, tempC, lasted),
  advice: `Keep the door shut and see that it cools, then check the seal and thermostat. ${MOVE_THE_FOOD}`,
});

export const coldWords = ({ name, minC }: Unit, tempC: number, lasted: number): Words => ({
  title: `${name} is too cold`,
  message: `The air in ${name} is ${formatCelsius(tempC)}, and has been below ${formatSetting(minC)} °C for ${formatDuration(lasted)}.`,
  advice:
    'Check the thermostat, then that the sensor is clear of the cold back wall. Probe the food, which may be freezing.',
});

export const notCoolingWords = (
  { name, sensors }: Unit,
  tempC: number,
  riseC: number,
  watts: number,
): Words => ({
  title: `${name} is running but getting warmer`,
  message:
    `The air in ${name} has risen ${formatCelsius(riseC)} in ${formatDuration(COOLING.window)}, to ` +
    `${formatCelsius(tempC)}, while it draws ${formatWatts(watts)}${sensors.door ? ' with the door shut' : ''}.`,
  advice: `Check that the fan turns and the vents and coils are clear. If they are, call an engineer. ${MOVE_THE_FOOD}`,
});
