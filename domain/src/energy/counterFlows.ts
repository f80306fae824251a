import { HOUR, type Span } from '../time';
import {
  counterMarks,
  estimateBetween,
  peakWattsFinder,
  type Mark,
  type PlugSample,
} from './counterMarks';
import { fromKwh, type Energy } from './units';

/** Energy used evenly over a span. */
export interface Flow extends Span {
  energy: Energy | null;
  estimated: boolean;
  /** Decided by readings beyond its own two ends, which late ones may yet overturn. */
  irregular: boolean;
}

/** How far either side of a drop or jump the evidence about it can lie: whichever is further. */
export const COUNTER_CONTEXT = { time: 12 * HOUR, readings: 3 };

/** A rise that implies no more than this, or than twice the plug's own peak, is believed. */
export const TRUSTED_WATTS = 4000;

const MOST_READINGS_AHEAD = 1500;
const COARSEST_STEP = fromKwh(0.1);

type Follows = (earlier: Mark, later: Mark) => boolean;

const flow = (a: Mark, b: Mark, energy: Energy | null, estimated = false): Flow => ({
  from: a.ts,
  to: b.ts,
  energy,
  estimated,
  irregular: true,
});

const estimatedFlow = (a: Mark, b: Mark) => flow(a, b, estimateBetween(a, b), true);

/** Reads on from a break: does the counter come back to its old track, or carry on from the new? */
function whatFollows(marks: Mark[], breakAt: number, [last, odd]: [Mark, Mark], follows: Follows) {
  const dropped = odd.total < last.total;
  let carriedOn = false;
  let previous = odd;
  let at = breakAt + 1;
  for (let mark = marks[at]; mark && at - breakAt < MOST_READINGS_AHEAD; mark = marks[++at]) {
    if (at - breakAt >= COUNTER_CONTEXT.readings && mark.ts - odd.ts > COUNTER_CONTEXT.time) break;
    const isSmooth = follows(previous, mark);
    if ((dropped || mark.total < odd.total) && follows(last, mark)) {
      // A restarted counter passes its old value too, but by climbing to it.
      if (carriedOn && isSmooth) break;
      return { back: mark, at, carriedOn };
    }
    carriedOn ||= isSmooth && mark.total > previous.total;
    // After a confirmed reset, an outlier must not become the reference for the next mark.
    if (isSmooth || !carriedOn) previous = mark;
  }
  return { back: undefined, at, carriedOn };
}

/** A counter that restarts has counted from nothing. One that slips back says nothing at all. */
function restartFlow(last: Mark, first: Mark, follows: Follows): Flow {
  const isFromZero = first.total < last.total / 2 && follows({ ...last, total: 0 }, first);
  return isFromZero ? flow(last, first, first.total) : estimatedFlow(last, first);
}

/** A counter that is coarse, or seldom refreshed, stands still and then catches up in one step. */
function jumpFlow(stillFrom: Mark, jumped: Mark, follows: Follows): Flow {
  const rise = jumped.total - stillFrom.total;
  const wattsAgree = rise <= 2 * (estimateBetween(stillFrom, jumped) ?? rise) + COARSEST_STEP;
  return wattsAgree && follows(stillFrom, jumped)
    ? flow(stillFrom, jumped, rise)
    : estimatedFlow(stillFrom, jumped);
}

/** The energy between a counter's first and last readings, through its resets, dips and jumps. */
export function counterFlows(samples: PlugSample[], holdLimit: number): Flow[] {
  const marks = counterMarks(samples, holdLimit);
  const peakWatts = peakWattsFinder(samples, COUNTER_CONTEXT.time);
  const follows: Follows = (a, b) => {
    const watts = (b.total - a.total) / (b.ts - a.ts);
    if (watts <= TRUSTED_WATTS) return watts >= 0;
    return watts <= 2 * Math.max(peakWatts(a.ts), peakWatts(b.ts));
  };

  const steps: { start: Mark; flow: Flow }[] = [];

  /** Takes back the latest steps in which the counter stood still, and says where they began. */
  function reopenStandstill(end: Mark): Mark {
    let start = end;
    for (let step = steps.at(-1); step?.start.total === end.total; step = steps.at(-1)) {
      if (end.ts - step.start.ts > COUNTER_CONTEXT.time) break;
      start = step.start;
      steps.pop();
    }
    return start;
  }

  let settledFrom = 0;
  for (let at = 1; ; at++) {
    const [last, mark] = [marks[at - 1], marks[at]];
    if (!last || !mark) return steps.map((step) => step.flow);
    if (follows(last, mark)) {
      const smooth = flow(last, mark, mark.total - last.total);
      smooth.irregular = at < settledFrom;
      steps.push({ start: last, flow: smooth });
      continue;
    }

    const ahead = whatFollows(marks, at, [last, mark], follows);
    if (ahead.back) {
      steps.push({ start: last, flow: flow(last, ahead.back, ahead.back.total - last.total) });
      at = ahead.at;
    } else if (mark.total > last.total) {
      const start = reopenStandstill(last);
      steps.push({ start, flow: jumpFlow(start, mark, follows) });
    } else {
      const restart = ahead.carriedOn ? restartFlow(last, mark, follows) : flow(last, mark, 0);
      steps.push({ start: last, flow: restart });
      settledFrom = ahead.at;
    }
  }
}
