import { CHECKS } from '@pennyfrost/domain/health';

import { isoOf } from '~server/common/database';

const ago = (span: number) => `$now::timestamptz - interval '${span} ms'`;

/** SQL, on the checker's row, for when the server last came back from downtime. */
export const LISTENING_SINCE = `CASE WHEN beat_at < ${ago(3 * CHECKS.doorsEvery)}
  THEN $now::timestamptz ELSE listening_since END`;

export const BEAT = `UPDATE checker SET listening_since = ${LISTENING_SINCE}, beat_at = $now`;

/** A new installation's first check is not due until it has a site. */
export const LAST_CHECK = `
  SELECT ${isoOf('checked_at')} AS "lastCheckedAt",
    coalesce(checked_at, (SELECT min(created_at) FROM sites), $now) < ${ago(CHECKS.overdueAfter)}
      AS "checksOverdue"
  FROM checker`;
