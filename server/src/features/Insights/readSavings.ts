import type { Savings } from '@pennyfrost/domain/api';
import { findSavings, savingsDates, type DayConditions } from '@pennyfrost/domain/savings';
import { dayStart, localDate } from '@pennyfrost/domain/time';

import type { Services } from '~server/common/services';
import { readSiteEnergy, type SiteInZone } from '~server/features/Usage';

const CONDITIONS = `
  SELECT id, (
    SELECT json_object_agg(date, json_build_object(
      'avgTempC', temp_sum / nullif(temp_ms, 0), 'dutyPct', running_ms * 100::float8 / nullif(watts_ms, 0)))
    FROM daily_usage, LATERAL (SELECT $starts::timestamptz + (date - $from::date) * interval '24 h') day (starts)
    WHERE appliance_id = appliances.id AND date BETWEEN $from AND $to AND NOT EXISTS (
      SELECT FROM appliance_pauses WHERE appliance_id = appliances.id
        AND ends_at > day.starts AND starts_at < day.starts + interval '24 h')
  ) AS days
  FROM appliances WHERE site_id = $siteId AND deleted_at IS NULL`;

export async function readSavings(services: Services, site: SiteInZone): Promise<Savings> {
  const today = localDate(services.clock.now(), site.timezone);
  const range = savingsDates(today);
  const energy = await readSiteEnergy(services, site, range);
  const conditions = await services.database.query<{
    id: string;
    days: Record<string, DayConditions>;
  }>(CONDITIONS, {
    siteId: site.siteId,
    ...range,
    starts: new Date(dayStart(range.from, site.timezone)),
  });
  return findSavings(energy, new Map(conditions.map(({ id, days }) => [id, days])), today);
}
