import type { SafeRange } from '@pennyfrost/domain/appliances';
import type { DatedRange } from '@pennyfrost/domain/energy';
import type { DateRange, LocalDate, Span } from '@pennyfrost/domain/time';

import { epochOf, epochOrZero } from '~server/common/database';
import type { Services } from '~server/common/services';

import type { Measured, RecordedAlert, RecordedPause } from './record';

/** What is stored about one appliance over some dates. Each list is oldest first. */
export interface History extends SafeRange {
  name: string;
  createdAt: number;
  deletedAt: number | null;
  /** Earlier than its creation, where it adopted a sensor's readings. */
  firstDate: LocalDate | null;
  days: (Measured & { date: LocalDate })[];
  ranges: DatedRange[];
  pauses: RecordedPause[];
  alerts: RecordedAlert[];
}

const toJsonArraySql = (rows: string) =>
  `(SELECT coalesce(json_agg(item), '[]') FROM (${rows}) item)`;

const DAYS = `
  SELECT date, min_temp_c AS "minTempC", max_temp_c AS "maxTempC", temp_sum AS "tempSum",
         temp_ms AS "tempMs", above_ms AS "aboveMs", below_ms AS "belowMs"
  FROM daily_usage WHERE appliance_id = $id AND date BETWEEN $from AND $to ORDER BY date`;

const RANGES = `
  SELECT ${epochOrZero('valid_from')} AS "validFrom", min_c AS "minC", max_c AS "maxC"
  FROM appliance_ranges WHERE appliance_id = $id AND valid_from < $ends ORDER BY valid_from`;

const PAUSES = `
  SELECT ${epochOf('starts_at')} AS "from", ${epochOf('ends_at')} AS "to", reason, email AS "by"
  FROM appliance_pauses LEFT JOIN users ON users.id = paused_by
  WHERE appliance_id = $id AND starts_at < $ends AND ends_at > greatest($starts, starts_at)
  ORDER BY starts_at`;

const ALERTS = `
  SELECT ${epochOf('started_at')} AS "from", ${epochOf('cleared_at')} AS "to", severity, title,
         message, cleared_as AS "clearedAs", ${epochOf('acknowledged_at')} AS "acknowledgedAt",
         email AS "by", acknowledgement AS note
  FROM alerts LEFT JOIN users ON users.id = acknowledged_by
  WHERE appliance_id = $id AND started_at < $ends AND coalesce(cleared_at, 'infinity') >= $starts
  ORDER BY started_at, opened_at, kind`;

const HISTORY = `
  SELECT name, min_c AS "minC", max_c AS "maxC",
         ${epochOf('created_at')} AS "createdAt", ${epochOf('deleted_at')} AS "deletedAt",
         (SELECT min(date)::text FROM daily_usage WHERE appliance_id = $id) AS "firstDate",
         ${toJsonArraySql(DAYS)} AS days, ${toJsonArraySql(RANGES)} AS ranges,
         ${toJsonArraySql(PAUSES)} AS pauses, ${toJsonArraySql(ALERTS)} AS alerts
  FROM appliances WHERE id = $id`;

/** `span` is the time that the dates cover at the appliance's site. */
export const readHistory = (
  { database }: Services,
  id: string,
  { from, to }: DateRange,
  span: Span,
) =>
  database.query<History>(HISTORY, {
    id,
    from,
    to,
    starts: new Date(span.from),
    ends: new Date(span.to),
  });
