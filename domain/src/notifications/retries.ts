import { DAY, HOUR, MINUTE, SECOND } from '../time';

const GIVE_UP_AFTER = 7 * DAY;

/** Soon at first, at least each minute for an hour, then hourly. Null once a week has gone by. */
export function nextAttemptAt(queuedAt: number, now: number): number | null {
  const age = now - queuedAt;
  if (age >= GIVE_UP_AFTER) return null;
  return (
    now + (age < HOUR ? Math.min(Math.max(age, 5 * SECOND), MINUTE) : Math.min(age / 10, HOUR))
  );
}
