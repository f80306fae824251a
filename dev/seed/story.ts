import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import type { Fault, FaultKind } from '../kitchen';
import { HISTORY_DAYS } from './business';

type Mishap = [kind: FaultKind, unit: string, daysAgo: number, hour: number, minutes: number];

/** The server's clock is stepped through these, so each leaves its alert in the history. */
const WATCHED: Mishap[] = [
  ['door_open', 'dairy-fridge', 5, 7.2, 6],
  ['probe_silent', 'milk-fridge', 5, 15, 45],
  ['runs_warm', 'sandwich-counter', 5, 19, 55],
  ['door_open', 'drinks-chiller', 4, 8.4, 4],
  ['battery_low', 'gelato-counter', 3, 10, 20],
  ['door_open', 'cake-display', 2, 12.6, 7],
];

const UNWATCHED: Mishap[] = [
  // The failing unit.
  ['never_stops', 'dough-fridge', 9, 14, Infinity],
  // Found in late readings, so it waits under "Needs review".
  ['runs_hot', 'cake-display', 1, 1, 150],
];

/** What goes wrong in a business that began at the midnight `foundedAt`. */
export function storyFrom(foundedAt: number) {
  const dated = ([kind, unit, daysAgo, hour, minutes]: Mishap): Required<Fault> => {
    const from = foundedAt + (HISTORY_DAYS - daysAgo) * DAY + Math.round(hour * HOUR);
    return { kind, unit, from, to: from + minutes * MINUTE };
  };
  return { watched: WATCHED.map(dated), faults: [...WATCHED, ...UNWATCHED].map(dated) };
}
