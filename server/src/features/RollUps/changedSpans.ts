import type { Transaction } from 'sequelize';

import { COUNTER_CONTEXT } from '@pennyfrost/domain/energy';
import { widen, type Span } from '@pennyfrost/domain/time';

import { epochOf, timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';
import { neighbourSql } from '~server/features/Readings';

import { COUNTED, DOOR_STATE } from './tallyPieces';

/** A stretch over which one sensor's figures may have changed. */
export interface ChangedSpan extends Span {
  key: number;
}

/**
 * A new counter reading changes the energy back to the one before it and on to the one after, and
 * a door reading decides whether the next is an opening. A plug's first counter changes how all
 * of its watts are read.
 */
const TAKE = `
  WITH taken AS (
    DELETE FROM unrolled_spans
    WHERE sensor_key = ANY(ARRAY(SELECT key FROM sensors WHERE site_id = ANY($siteIds::uuid[])))
    RETURNING *
  ), merged AS (
    SELECT sensor_key AS key, min(from_ts) AS starts, max(to_ts) AS ends FROM taken
    GROUP BY sensor_key, date_bin('1 day', from_ts, 'epoch')
  ), spans AS MATERIALIZED (
    SELECT merged.*, kind, has_counter, kind = 'power' AND EXISTS (
      SELECT FROM readings WHERE sensor_key = key AND ts BETWEEN starts AND ends AND ${COUNTED}
    ) AS counted
    FROM merged JOIN sensors USING (key)
  ), noted AS (
    UPDATE sensors SET has_counter = true
    WHERE key = ANY(ARRAY(SELECT key FROM spans WHERE counted AND NOT has_counter))
  )
  SELECT key,
    ${epochOf(`least(starts, CASE
      WHEN counted AND NOT has_counter THEN ${neighbourSql('>', `'-infinity'`)}
      WHEN has_counter THEN coalesce(
        CASE WHEN counted THEN ${neighbourSql('<', 'starts', COUNTED)} END,
        ${neighbourSql('<', 'starts')}) END)`)} AS "from",
    ${epochOf(`greatest(ends, CASE
      WHEN counted AND NOT has_counter THEN ${neighbourSql('<', `'infinity'`)}
      WHEN counted THEN ${neighbourSql('>', 'ends', COUNTED)}
      WHEN kind = 'door' THEN ${neighbourSql('>', 'ends', DOOR_STATE)} END)`)} AS "to"
  FROM spans`;

/** Takes the work that readings have left at these sites, out to all that it can have changed. */
export const takeChangedSpans = (
  { database }: Services,
  siteIds: string[],
  transaction: Transaction,
) => database.query<ChangedSpan>(TAKE, { siteIds }, transaction);

const furtherCounter = (side: '<' | '>', edge: string) =>
  `coalesce(${epochOf(neighbourSql(side, timeOf(edge), COUNTED, COUNTER_CONTEXT.readings))}, ${edge})`;

/** Widens spans to all that a drop or jump of the counter within them can bear on. */
export const widenAroundCounter = (
  { database }: Services,
  spans: ChangedSpan[],
  transaction: Transaction,
) =>
  database.query<ChangedSpan>(
    `SELECT key, ${furtherCounter('<', '"from"')} AS "from", ${furtherCounter('>', '"to"')} AS "to"
     FROM json_to_recordset($spans) AS span (key int, "from" float8, "to" float8)`,
    {
      spans: JSON.stringify(
        spans.map((span) => ({ ...span, ...widen(span, COUNTER_CONTEXT.time) })),
      ),
    },
    transaction,
  );
