import { HOUR, MINUTE, SECOND, getDaySpan, localDate } from '@pennyfrost/domain/time';

import { seededChance, type Chance } from './chance';
import type { Unit } from './units';

export const USUAL_ROOM_C = 21;

const OPENS_AT = 7;
/** How busy each hour is, from opening at 07:00 to closing at 18:00. */
const TRADE = [0.6, 0.9, 0.7, 0.5, 0.7, 1, 1, 0.6, 0.5, 0.5, 0.3];
/** From Sunday. */
const WEEK = [0.7, 0.85, 0.9, 0.9, 1, 1.1, 1.25];
const DELIVERY_DAYS = [1, 3, 5];

interface Opening {
  from: number;
  to: number;
}

export interface WorkingDay {
  endsAt: number;
  /** In order of starting. They may overlap. */
  openings: Opening[];
  /** When warm stock goes in, or Infinity on a day with no delivery. */
  stockedAt: number;
  roomC(time: number): number;
}

const opening = (at: number, seconds: number): Opening => {
  const from = Math.round(at / SECOND) * SECOND;
  return { from, to: from + Math.round(seconds) * SECOND };
};

const service = (opensAt: number, busiest: number, chance: Chance) =>
  TRADE.flatMap((share, hour) =>
    Array.from({ length: Math.floor(busiest * share + chance(0, 1)) }, () =>
      opening(opensAt + chance(hour, hour + 1) * HOUR, chance(4, 20)),
    ),
  );

/** Six crates, with the door shut between them. */
const delivery = (arrivesAt: number, chance: Chance) =>
  Array.from({ length: 6 }, (_, crate) => opening(arrivesAt + crate * 2 * MINUTE, chance(25, 55)));

/** What people and the weather do to one unit on the local day that holds `time`. */
export function planDay(unit: Unit, seed: number, timezone: string, time: number): WorkingDay {
  const date = localDate(time, timezone);
  const weekday = new Date(date).getUTCDay();
  const endsAt = getDaySpan(date, timezone).to;
  // Counted back from the day's end, since clocks change before opening time.
  const opensAt = endsAt - (24 - OPENS_AT) * HOUR;

  const siteChance = seededChance(`${seed} ${date}`);
  const afternoonRiseC = siteChance(3, 6);
  const arrivesAt = opensAt - siteChance(25, 45) * MINUTE;
  const delivered = DELIVERY_DAYS.includes(weekday);

  const chance = seededChance(`${seed} ${date} ${unit.id}`);
  const openings = service(opensAt, unit.openingsPerHour * (WEEK[weekday] ?? 1), chance);
  if (delivered) openings.push(...delivery(arrivesAt, chance));

  return {
    endsAt,
    openings: openings.sort((a, b) => a.from - b.from),
    stockedAt: delivered ? arrivesAt + 6 * MINUTE : Infinity,
    roomC(at) {
      const throughWarmHours = Math.max((at - opensAt) / (endsAt - opensAt), 0);
      return USUAL_ROOM_C - 2 + afternoonRiseC * Math.sin(Math.PI * throughWarmHours);
    },
  };
}
