import type { Savings } from '@pennyfrost/domain/api';
import { findSavings, savingsDates, type DayConditions } from '@pennyfrost/domain/savings';
import { datesIn, dayStart, localDate } from '@pennyfrost/domain/time';

import type { Services } from '~server/common/services';
import { readSiteEnergy, type SiteInZone } from '~server/features/Usage';

const CONDITIONS = `
  SELECT id, (
    SELECT json_object_agg(date, json_build_object(
      'avgTempC', temp_sum / nullif(temp_ms, 0), 'dutyPct', running_ms * 100::float8 / nullif(watts_ms, 0)))
    FROM daily_usage
    WHERE appliance_id = appliances.id AND date BETWEEN $from AND $to AND NOT EXISTS (
      SELECT FROM appliance_pauses WHERE appliance_id = appliances.id
        AND ends_at > ($midnights::timestamptz[])[date - $from::date + 1]
        AND starts_at < ($midnights::timestamptz[])[date - $from::date + 2])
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
    midnights: datesIn({ from: range.from, to: today }).map(
      (date) => new Date(dayStart(date, site.timezone)),
    ),
  });
  return findSavings(energy, new Map(conditions.map(({ id, days }) => [id, days])), today);
}
