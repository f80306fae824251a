import moment from 'moment-timezone';

import { HOUR, type LocalDate } from '@pennyfrost/domain/time';

export const pauseHours = [1, 2, 4, 8, 24];

export interface PauseLength {
  /** Null for a pause that lasts until `date`. */
  hours: number | null;
  date: LocalDate;
}

/** A pause to a date ends in the morning, so that a unit still switched off wakes nobody. */
export const pauseEnd = ({ hours, date }: PauseLength, now: number, timezone: string): number =>
  hours === null ? moment.tz(`${date}T08:00`, timezone).valueOf() : now + hours * HOUR;
