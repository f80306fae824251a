import moment from 'moment-timezone';

import { typedNumbers } from '@pennyfrost/domain/schemas';

import { zonedTime } from '~server/common/zonedTime';

/** What a cell holds, or why it cannot be read. */
export type Cell<Value> = { value: Value } | { fault: string };

const FLAGS = new Map([
  ...['true', '1', 'yes', 'on', 'open'].map((word) => [word, true] as const),
  ...['false', '0', 'no', 'off', 'closed'].map((word) => [word, false] as const),
]);

export function flagCell(text: string): Cell<boolean> {
  const value = FLAGS.get(text.toLowerCase());
  return value === undefined ? { fault: 'is neither true nor false' } : { value };
}

export function numberCell(text: string): Cell<number> {
  const [value, other] = /^-?\d+(\.\d+)?e[+-]?\d+$/i.test(text)
    ? [Number(text)]
    : typedNumbers(text);
  if (value === undefined) return { fault: 'is not a number' };
  return other === undefined
    ? { value }
    : { fault: `could be ${value} or ${other}: write one of those` };
}

export function timeCell(text: string, timezone?: string): Cell<number> {
  const { data: value } = zonedTime.safeParse(text);
  if (value !== undefined) return { value };
  if (!zonedTime.safeParse(`${text}Z`).success) {
    return { fault: 'is not an ISO 8601 time, such as 2027-01-07T09:00:00Z' };
  }
  return timezone
    ? { value: moment.tz(text, moment.ISO_8601, timezone).valueOf() }
    : { fault: 'has no zone: give one, as in --timezone Europe/London' };
}
