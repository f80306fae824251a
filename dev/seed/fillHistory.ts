import { DAY, HOUR, MINUTE, type Span } from '@pennyfrost/domain/time';

import type { StandIn } from '~test/standIn';

import { feedTo } from '../client';
import type { SiteKitchen } from './openKitchens';

/** Long enough after a fault ends for its alert to clear. */
const RECOVERY_MS = 30 * MINUTE;
const MAX_JUMP_MS = 10 * DAY;
/** Readings are posted one step ahead of the clock, and the feed accepts 5 minutes at most. */
const MAX_STEP_MS = 5 * MINUTE;
const MIN_STEPS_PER_FAULT = 6;

/**
 * Older history is sparser, which shortens the first run. The 20-minute interval ends before the
 * period that the checks learn from, because it misses compressor rests and defrost peaks.
 */
const REPORT_INTERVALS = [
  { olderThan: 14 * DAY, reportEvery: 20 * MINUTE },
  { olderThan: 25 * HOUR, reportEvery: 4 * MINUTE },
  { olderThan: 0, reportEvery: 2 * MINUTE },
];

/** Posts readings from the stand-in's current time until `now`, running the checks during `faultSpans`. */
export async function fillHistory(
  standIn: StandIn,
  kitchens: SiteKitchen[],
  faultSpans: Span[],
  now: number,
  stopped?: AbortSignal,
) {
  const { clock } = standIn;

  async function postUntil(to: number, reportEvery: number) {
    stopped?.throwIfAborted();
    await Promise.all(
      kitchens.map(({ kitchen, feedKey }) =>
        feedTo(standIn.url, feedKey)(kitchen.readingsUntil(to, reportEvery)),
      ),
    );
  }

  async function postBacklogUntil(to: number) {
    for (const { olderThan, reportEvery } of REPORT_INTERVALS) {
      const end = Math.min(to, now - olderThan);
      while (clock.now() < end) {
        clock.jumpTo(Math.min(end, clock.now() + MAX_JUMP_MS));
        await postUntil(clock.now(), reportEvery);
      }
    }
    await standIn.advance();
  }

  async function runChecksUntil(to: number, stepMs = MAX_STEP_MS) {
    while (clock.now() < to) {
      const next = Math.min(to, clock.now() + stepMs);
      await postUntil(next, MINUTE);
      await standIn.advanceTo(next);
    }
  }

  for (const { from, to } of faultSpans.filter((span) => span.from > clock.now())) {
    await postBacklogUntil(from);
    await runChecksUntil(to, Math.min((to - from) / MIN_STEPS_PER_FAULT, MAX_STEP_MS));
    await runChecksUntil(to + RECOVERY_MS);
  }
  // Ends with a scheduled health check, so that the Dashboard does not report it as overdue.
  await postBacklogUntil(now - MAX_STEP_MS);
  await runChecksUntil(now);
}
