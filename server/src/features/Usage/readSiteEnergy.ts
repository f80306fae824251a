import type { Tariff } from '@pennyfrost/domain/api';
import {
  nightSpans,
  type DescribedAppliance,
  type NightSpan,
  type SiteEnergy,
} from '@pennyfrost/domain/energy';
import { sortByName } from '@pennyfrost/domain/lists';
import { datesIn, localDate, type DateRange } from '@pennyfrost/domain/time';

import { timeOf } from '~server/common/database';
import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';
import { settleRollUps } from '~server/features/RollUps';
import { TARIFFS_OF_SITE } from '~server/features/Tariffs';

export interface SiteInZone {
  siteId: string;
  timezone: string;
}

interface SiteRow {
  createdAt: Date;
  tariffs: Tariff[];
  appliances: (Omit<DescribedAppliance, 'days'> & {
    firstDate: string | null;
    days: [offset: number, energy: number, energyMs: number][] | null;
  })[];
}

const SHOWN = 'FILTER (WHERE date BETWEEN $shownFrom AND $shownTo)';

const weighted = (sum: string, weight: string) =>
  `round((sum(${sum}) ${SHOWN} / nullif(sum(${weight}) ${SHOWN}, 0))::numeric, 1)`;

const SITE = `
  SELECT created_at AS "createdAt", (${TARIFFS_OF_SITE}) AS tariffs, (
    SELECT coalesce(json_agg(appliance), '[]') FROM (
      SELECT id, name, type, min_c AS "minC", max_c AS "maxC", deleted_at IS NOT NULL AS "isDeleted",
        (SELECT count(*) > 0 FROM sensor_links
         WHERE appliance_id = appliances.id AND kind = 'power' AND ended_at IS NULL) AS "hasPlug",
        (SELECT min(date) FROM daily_usage WHERE appliance_id = id) AS "firstDate", used.*
      FROM appliances, LATERAL (
        SELECT array_agg(ARRAY[date - $from::date, energy, energy_ms]) FILTER (WHERE energy_ms > 0) AS days,
          sum(door_openings) ${SHOWN} AS "doorOpenings",
          ${weighted('temp_sum', 'temp_ms')} AS "avgTempC",
          ${weighted('running_ms * 100::float8', 'watts_ms')} AS "compressorDutyPct",
          coalesce(bool_or(estimated) ${SHOWN}, false) AS estimated
        FROM (SELECT * FROM daily_usage WHERE appliance_id = id AND date BETWEEN $from AND $to
              ORDER BY date) days
      ) used
      WHERE site_id = $siteId ORDER BY id
    ) appliance
  ) AS appliances
  FROM sites WHERE id = $siteId`;

async function readNightEnergy({ database }: Services, siteId: string, nights: NightSpan[]) {
  if (nights.length === 0) return new Map<string, Record<string, number>>();
  const rows = await database.query<{ id: string; byDate: Record<string, number> }>(
    `WITH nights AS MATERIALIZED (
       SELECT date, ${timeOf('"from"')} AS starts, ${timeOf('"to"')} AS ends
       FROM json_to_recordset($nights) AS night (date date, "from" float8, "to" float8)
     )
     SELECT id, (
       SELECT json_object_agg(date, energy) FROM (
         SELECT date, sum((SELECT sum(energy) FROM half_hours WHERE appliance_id = id
                           AND starts_at >= starts AND starts_at < ends)) AS energy
         FROM nights GROUP BY date) summed
     ) AS "byDate" FROM appliances WHERE site_id = $siteId`,
    { siteId, nights: JSON.stringify(nights) },
  );
  return new Map(rows.map(({ id, byDate }) => [id, byDate]));
}

/** A site's energy on each of some dates. Its other figures are for the `shown` dates alone. */
export async function readSiteEnergy(
  services: Services,
  { siteId, timezone }: SiteInZone,
  range: DateRange,
  shown = range,
): Promise<SiteEnergy<DescribedAppliance>> {
  await settleRollUps(services, siteId);
  const [site] = await services.database.query<SiteRow>(SITE, {
    siteId,
    from: range.from,
    to: range.to,
    shownFrom: shown.from,
    shownTo: shown.to,
  });
  if (!site) throw notFound();
  const { createdAt, tariffs, appliances } = site;
  const atNight = await readNightEnergy(services, siteId, nightSpans(tariffs, range, timezone));
  const dates = datesIn(range);

  return {
    timezone,
    tariffs,
    chargedFrom: appliances.reduce(
      (earliest, { firstDate }) => (firstDate && firstDate < earliest ? firstDate : earliest),
      localDate(createdAt.getTime(), timezone),
    ),
    appliances: sortByName(appliances).map(({ firstDate, days, ...appliance }) => {
      const nights = atNight.get(appliance.id);
      return {
        ...appliance,
        days: (days ?? []).map(([offset, energy, energyMs]) => {
          const date = dates[offset] ?? range.from;
          return { date, energy, energyMs, nightEnergy: nights?.[date] ?? 0 };
        }),
      };
    }),
  };
}
