import moment from 'moment-timezone';

import { isLocalDate } from '../time';
import { typedText } from './textFields';

/** Day before month, as in Britain. Separators have become spaces by the time these are tried. */
const DATE_PATTERNS = ['M', 'MM', 'MMM', 'MMMM'].flatMap((month) =>
  ['D', 'DD', 'Do'].flatMap((day) => [
    `YYYY ${month} ${day}`,
    `${day} ${month} YYYY`,
    `${day} ${month} YY`,
  ]),
);
const CLOCK_PATTERNS = ['H:mm', 'HH:mm', 'HH:mm:00', 'HHmm', 'H', 'HH', 'h:mma', 'hh:mma', 'ha'];
const LONGEST = 40;

/** Text that fits no pattern is left as it is, for the field's own test to refuse. */
function rewrite(text: string, patterns: string[], wanted: string): string | undefined {
  const parsed = moment.utc(text.slice(0, LONGEST), patterns, true);
  return parsed.isValid() ? parsed.format(wanted) : text || undefined;
}

/** An optional date, typed as "7/1/2027", "7 Jan 27" or "2027-01-07", and kept as the last. */
export const dateField = (noun: string) =>
  typedText(noun, (text) =>
    rewrite(text.replace(/[\s/.,-]+/g, ' ').replace(/sept\b/i, 'Sep'), DATE_PATTERNS, 'YYYY-MM-DD'),
  )
    .test(
      'date',
      `Enter the ${noun} as day, month and year, such as 31/1/2027.`,
      (date) => !date || (isLocalDate(date) && date >= '1970' && date < '2100'),
    )
    .meta({ format: 'date' });

/** An optional time of day, typed as "7", "7.30am" or "07:30", and kept as the last. */
export const halfHourField = (noun: string) =>
  typedText(noun, (text) =>
    rewrite(text.replace(/\s/g, '').replace(/[.,]/, ':'), CLOCK_PATTERNS, 'HH:mm'),
  ).matches(
    /^([01]\d|2[0-3]):[03]0$/,
    `Enter the ${noun} on the hour or half hour, such as 00:30.`,
  );

/** An optional instant, which programs send rather than people type. */
export const instantField = (noun: string) =>
  typedText(noun)
    .test(
      'instant',
      `The ${noun} must be an ISO 8601 time with a zone.`,
      (time) =>
        !time ||
        (/^\d{4}-\d\d-\d\dT\d\d:[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(time) &&
          moment(time, moment.ISO_8601).valueOf() === Date.parse(time)),
    )
    .meta({ format: 'date-time' });

/** Places only: an abbreviation such as "EST" means different things to different programs. */
const zoneNamed = (name: string) =>
  /\/|^utc$/i.test(name) ? moment.tz.zone(name.replace(/ /g, '_'))?.name : undefined;

export const timezoneField = () =>
  typedText('timezone', (text) => zoneNamed(text) ?? (text || undefined)).test(
    'timezone',
    'Choose a timezone by its place, such as Europe/London.',
    (name) => !name || zoneNamed(name) === name,
  );
