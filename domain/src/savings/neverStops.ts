import { KWH } from '../energy';
import { formatDate, formatKwh, formatWhole } from '../format';
import { COMPRESSOR } from '../health';
import { meanOf } from '../lists';
import { energyOf, type History, type Waste, type WholeDay } from './history';

const NONSTOP_PCT = 100 * (1 - COMPRESSOR.mostIdle / COMPRESSOR.window);
const LEAST_USUAL_DAYS = 2;

const dutyOf = ({ dutyPct }: WholeDay) => dutyPct ?? 0;
const rests = (day: WholeDay) => dutyOf(day) < NONSTOP_PCT;

export function neverStops({ name, days }: History): Waste | undefined {
  const nonstop = days.slice(days.findLastIndex(rests) + 1);
  // The day on which it began is neither one thing nor the other.
  const usual = days.filter(rests).slice(0, -1);
  const [first] = nonstop;
  if (!first || usual.length < LEAST_USUAL_DAYS) return undefined;

  const [now, before] = [meanOf(nonstop, energyOf), meanOf(usual, energyOf)];
  return {
    kind: 'never_stops',
    title: `${name} is running without a break`,
    evidence:
      `Since ${formatDate(first.date, 'D MMM')} its compressor has run ${formatWhole(meanOf(nonstop, dutyOf))}% ` +
      `of the time and used ${formatKwh(now / KWH)} a day. It used to run ` +
      `${formatWhole(meanOf(usual, dutyOf))}% of the time and use ${formatKwh(before / KWH)}.`,
    advice:
      'Defrost it, check the door seal, and clean the coils. If it still never rests, call an engineer.',
    dailyEnergy: now - before,
    isEstimate: false,
  };
}
