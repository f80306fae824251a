import type { AlertKind, Clearing } from '../../alerts';
import { formatCelsius, formatDuration } from '../../format';
import type { AlertFacts } from '../scene';
import type { Unit } from '../unit';
import type { Words } from '../verdict';

const WAS: Record<AlertKind, string> = {
  power_off: 'had no power',
  temp_warning: 'was a little warm',
  temp_urgent: 'was too warm',
  temp_sustained: 'was too warm',
  temp_low: 'was too cold',
  cooling_failure: 'was not cooling',
  compressor_continuous: 'ran without stopping',
  sensor_offline: 'had a sensor offline',
  door_stuck: 'had a stuck door sensor',
  battery_low: 'had a low sensor battery',
  door_open: 'door was open',
};

const OUTCOMES: Record<Clearing, string> = {
  fixed: 'It is back to normal.',
  replaced: 'It then became urgent.',
  sensor_removed: 'Closed as sensor removed, so the problem itself may remain.',
  paused: 'Closed when the appliance was paused, so the problem itself may remain.',
};

interface Ending {
  clearedAs: Clearing;
  endedAt: number;
  needsReview: boolean;
}

/** How an alert reads once it is over. */
export function pastWords(
  { name }: Unit,
  { kind, startedAt, peakC, fromSilence, advice }: Omit<AlertFacts, 'title' | 'message'>,
  { clearedAs, endedAt, needsReview }: Ending,
): Words {
  const was = kind === 'power_off' && fromSilence ? 'may have had no power' : WAS[kind];
  const peak = peakC === null ? '' : `, and its air peaked at ${formatCelsius(peakC)}`;
  return {
    title: `${name} ${was}`,
    message: `${name} ${was} for ${formatDuration(endedAt - startedAt)}${peak}. ${OUTCOMES[clearedAs]}`,
    advice: needsReview ? 'Probe the food and check the stock before you use it.' : advice,
  };
}
