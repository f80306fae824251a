import moment from 'moment-timezone';

import { zonedTime } from '~server/common/zonedTime';

import { NotUnderstood } from './finding';

// Each reader gives undefined for what it cannot use, so one odd field never costs the others.

export type Fields = Record<string, unknown>;

const DECIMAL = /^[+-]?\d+(\.\d+)?$/;
const LARGEST = 1e12;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const fieldsOf = (value: unknown): Fields => (isFields(value) ? value : {});

export const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : [value]);

export function parseFields(payload: string): Fields {
  let parsed: unknown;
  try {
    parsed = JSON.parse(payload);
  } catch {
    throw new NotUnderstood('the payload is not JSON');
  }
  if (!isFields(parsed)) throw new NotUnderstood('the payload is not a JSON object');
  return parsed;
}

/** Many devices send numbers as text. `perUnit` is how many of theirs make one of ours. */
export function numberOf(value: unknown, perUnit = 1): number | undefined {
  const number = typeof value === 'string' && DECIMAL.test(value.trim()) ? Number(value) : value;
  return typeof number === 'number' && Math.abs(number) <= LARGEST ? number / perUnit : undefined;
}

export const wordOf = (value: unknown): string =>
  typeof value === 'object' || value === undefined ? '' : String(value).trim().toLowerCase();

export const flagReader = (yes: string[], no: string[]) => (value: unknown) => {
  const word = wordOf(value);
  return yes.includes(word) || (no.includes(word) ? false : undefined);
};

export const isOn = flagReader(['on', 'true', '1'], ['off', 'false', '0', 'overpower']);

export const isOpen = flagReader(
  ['open', 'opened', 'true', '1'],
  ['close', 'closed', 'false', '0'],
);

/** A reed switch conducts while its magnet is near, which is while the door is shut. */
export const isCircuitBroken = flagReader(['false', '0', 'low'], ['true', '1', 'high']);

export const zonedTimeOf = (value: unknown) => zonedTime.safeParse(value).data;

export function unixTimeOf(value: unknown): number | undefined {
  const seconds = numberOf(value);
  return seconds === undefined ? undefined : Math.round(seconds * 1000);
}

/** For senders whose times are in UTC without saying so. */
export function utcTimeOf(value: unknown): number | undefined {
  if (typeof value !== 'string') return undefined;
  const time = moment.utc(value.trim(), [moment.ISO_8601, 'M/D/YYYY h:mm:ss A'], true);
  return time.isValid() ? time.valueOf() : undefined;
}
