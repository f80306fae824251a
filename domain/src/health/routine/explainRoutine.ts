import type { Routine } from '../../api';
import { formatCelsius, formatDuration } from '../../format';
import type { Scene } from '../scene';
import { DEFROSTS } from '../thresholds';
import { envelopeInForce } from './defrosts';
import { longestRest, restLimit } from './rests';

export function explainRoutine({ unit, watch, now }: Scene): Routine {
  const learned: Routine['learned'] = [];

  const rest = longestRest(watch.rests, unit, now);
  if (rest !== null) {
    learned.push({
      pattern: 'rests',
      explanation:
        `Its compressor rests for up to ${formatDuration(rest)} between runs. It counts as ` +
        `switched off after ${formatDuration(restLimit(rest))} without power, or sooner if it warms up.`,
    });
  }

  const envelope = envelopeInForce(watch.defrosts, unit);
  if (envelope) {
    learned.push({
      pattern: 'defrosts',
      explanation:
        `It defrosts itself for about ${formatDuration(envelope.longest - DEFROSTS.extraTime)} at a time. ` +
        `You are alerted if a defrost lasts over ${formatDuration(envelope.longest)} ` +
        `or gets warmer than ${formatCelsius(envelope.warmestC)}.`,
    });
  }
  return { learning: unit.learning, learned };
}
