import { KWH } from '../energy';
import { formatDate, formatKwh, formatWhole } from '../format';
import { meanOf, sumOf } from '../lists';
import { energyOf, type History, type Waste, type WholeDay } from './history';

const LEAST_DAYS = { earlier: 7, recent: 4 };
export const DAYS_TO_COMPARE = LEAST_DAYS.earlier + LEAST_DAYS.recent;

/** A warm week or a busy one adds less than this. */
const LEAST_RISE = 0.15;
/** How many standard errors the rise must be, since the best of many splits is taken. */
const LEAST_CERTAINTY = 5;

const scatter = (days: WholeDay[]) => {
  const mean = meanOf(days, energyOf);
  return sumOf(days, ({ energy }) => (energy - mean) ** 2);
};

/** The day from which its use stands most clearly above what went before. */
function clearestRise(days: WholeDay[]) {
  const splits = days.slice(DAYS_TO_COMPARE - 1).map((_, at) => {
    const [earlier, recent] = [
      days.slice(0, LEAST_DAYS.earlier + at),
      days.slice(LEAST_DAYS.earlier + at),
    ];
    const variance = (scatter(earlier) + scatter(recent)) / (days.length - 2);
    const error = Math.sqrt(variance / earlier.length + variance / recent.length);
    return {
      earlier,
      recent,
      certainty: (meanOf(recent, energyOf) - meanOf(earlier, energyOf)) / (error + 1),
    };
  });
  return splits.sort((a, b) => b.certainty - a.certainty)[0];
}

const weekdayOf = ({ date }: WholeDay) => new Date(date).getUTCDay();

/** What these days would have used before, Saturday for Saturday. */
const usualFor = (days: WholeDay[], earlier: WholeDay[]) =>
  meanOf(days, (day) => {
    const alike = earlier.filter((each) => weekdayOf(each) === weekdayOf(day));
    return meanOf(alike.length > 0 ? alike : earlier, energyOf);
  });

export function hungrier({ name, days }: History): Waste | undefined {
  const { earlier = [], recent = [], certainty = 0 } = clearestRise(days) ?? {};
  const [first] = recent;
  if (!first || certainty < LEAST_CERTAINTY) return undefined;

  const riseOver = (some: WholeDay[]) => meanOf(some, energyOf) / usualFor(some, earlier) - 1;
  const [now, usual] = [meanOf(recent, energyOf), usualFor(recent, earlier)];
  const isStillHigh = riseOver(recent.slice(-2)) >= LEAST_RISE / 2;
  if (riseOver(recent) < LEAST_RISE || !isStillHigh) return undefined;

  return {
    kind: 'hungrier',
    title: `${name} is using ${formatWhole(100 * riseOver(recent))}% more than it did`,
    evidence:
      `Since ${formatDate(first.date, 'D MMM')} it has used ${formatKwh(now / KWH)} a day, against ` +
      `${formatKwh(usual / KWH)} over its ${earlier.length} days before.`,
    advice:
      'Check the door seal for gaps, clear any ice, and brush the dust off the coils behind it.',
    dailyEnergy: now - usual,
    isEstimate: false,
  };
}
