import { MINUTE } from '@pennyfrost/domain/time';

const MOST_AHEAD = 5 * MINUTE;

/** A device that has lost its clock starts again from 1970 or 2000. */
const EARLIEST = Date.UTC(2010, 0);

/** Why a reading with this time cannot be stored, if it cannot. */
export function timeFault(ts: number, now: number, keptFrom = EARLIEST): string | undefined {
  if (ts > now + MOST_AHEAD) return 'ts is more than 5 minutes in the future';
  if (ts < EARLIEST) return "ts is before 2010, so the sensor's clock is not set";
  if (ts < keptFrom) return 'ts is older than this server keeps readings';
  return undefined;
}
