import { formatCelsius, formatSetting } from '../format';
import { isFrozen } from '../health';
import { meanOf } from '../lists';
import { energyOf, type History, type Waste } from './history';

/** The Carbon Trust's rule of thumb: each degree colder than needed adds 2%. */
const EXTRA_PER_DEGREE = 0.02;
/** Room below the limit for the thermostat's swing and the door. */
const MARGIN_C = 3;
const DAYS = { judged: 7, least: 3 };

export function tooCold(history: History): Waste | undefined {
  const { name, minC, maxC } = history;
  const days = history.days.slice(-DAYS.judged);
  const temps = days.flatMap(({ avgTempC }) => avgTempC ?? []);
  const meanC = meanOf(temps, Number);
  const targetC = Math.max(maxC - MARGIN_C, (minC + maxC) / 2);
  const isTooCold = meanC < minC && (temps.at(-1) ?? minC) < minC;
  if (!isFrozen(history) || temps.length < DAYS.least || !isTooCold) return undefined;

  const extra = EXTRA_PER_DEGREE * (targetC - meanC);
  return {
    kind: 'too_cold',
    title: `${name} is colder than it needs to be`,
    evidence:
      `Its air has averaged ${formatCelsius(meanC)} over ${temps.length} days, and only has to stay below ` +
      `${formatSetting(maxC)} °C. The Carbon Trust reckons each extra degree adds about 2%.`,
    advice: `Turn its thermostat up a degree a day, to about ${formatSetting(targetC)} °C.`,
    dailyEnergy: (meanOf(days, energyOf) * extra) / (1 + extra),
    isEstimate: true,
  };
}
