import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import type { StandIn } from '~test/standIn';

import { feedTo } from '../client';
import type { SiteKitchen } from './openKitchens';

/** Long enough after a fault ends for its alert to clear. */
const AFTERMATH = 30 * MINUTE;
const LONGEST_LEAP = 10 * DAY;

/** Older history is thinner, which keeps the first run short. No chart shows it closely. */
const DETAIL = [
  { olderThan: 8 * DAY, reportEvery: 20 * MINUTE },
  { olderThan: 25 * HOUR, reportEvery: 5 * MINUTE },
  { olderThan: 0, reportEvery: 2 * MINUTE },
];

interface Span {
  from: number;
  to: number;
}

/** Posts the kitchens' readings from the stand-in's time until `now`, and has them worked through. */
export async function fillHistory(
  standIn: StandIn,
  kitchens: SiteKitchen[],
  watched: Span[],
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

  async function leapTo(to: number) {
    for (const { olderThan, reportEvery } of DETAIL) {
      const end = Math.min(to, now - olderThan);
      while (clock.now() < end) {
        clock.jumpTo(Math.min(end, clock.now() + LONGEST_LEAP));
        await postUntil(clock.now(), reportEvery);
      }
    }
    await standIn.advance();
  }

  async function stepTo(to: number, step: number) {
    while (clock.now() < to) {
      const next = Math.min(to, clock.now() + step);
      await standIn.advanceTo(next);
      await postUntil(next, MINUTE);
    }
  }

  for (const { from, to } of watched.filter((span) => span.from > clock.now())) {
    await leapTo(to - MINUTE);
    await stepTo(to + AFTERMATH, MINUTE);
  }
  await leapTo(now);
}
