import type { Tariff } from '@pennyfrost/domain/api';
import type { LocalDate } from '@pennyfrost/domain/time';

import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';

/** A scalar subquery: the tariffs of `$siteId` as a JSON array, oldest first. */
export const TARIFFS_OF_SITE = `(
  SELECT coalesce(json_agg(tariff ORDER BY "validFrom"), '[]')
  FROM (
    SELECT site_id AS "siteId", unit_rate_pence AS "unitRatePence",
           standing_charge_pence_per_day AS "standingChargePencePerDay",
           vat_percent AS "vatPercent", valid_from AS "validFrom",
           night_rate_pence AS "nightRatePence", night_start AS "nightStart",
           night_end AS "nightEnd", levy_pence AS "levyPence"
    FROM tariffs WHERE tariffs.site_id = $siteId
  ) tariff
)`;

export async function tariffsOf({ database }: Services, siteId: string): Promise<Tariff[]> {
  const [row] = await database.query<{ tariffs: Tariff[] }>(
    `SELECT ${TARIFFS_OF_SITE} AS tariffs`,
    { siteId },
  );
  return row?.tariffs ?? [];
}

/** Replaces any tariff with the same start date, and the one that starts on `replaces`. */
export async function saveTariff(
  { database }: Services,
  tariff: Tariff,
  replaces: LocalDate | null = null,
): Promise<Tariff> {
  await database.query(
    `WITH moved AS (
       DELETE FROM tariffs
       WHERE site_id = $siteId AND valid_from = $replaces AND valid_from <> $validFrom
     )
     INSERT INTO tariffs (site_id, valid_from, unit_rate_pence, standing_charge_pence_per_day,
                          vat_percent, night_rate_pence, night_start, night_end, levy_pence)
     VALUES ($siteId, $validFrom, $unitRatePence, $standingChargePencePerDay,
             $vatPercent, $nightRatePence, $nightStart, $nightEnd, $levyPence)
     ON CONFLICT (site_id, valid_from) DO UPDATE
     SET unit_rate_pence = $unitRatePence, standing_charge_pence_per_day = $standingChargePencePerDay,
         vat_percent = $vatPercent, night_rate_pence = $nightRatePence,
         night_start = $nightStart, night_end = $nightEnd, levy_pence = $levyPence`,
    { ...tariff, replaces },
  );
  return tariff;
}

export async function removeTariff(
  { database }: Services,
  siteId: string,
  validFrom: LocalDate,
): Promise<void> {
  const removed = await database.query(
    'DELETE FROM tariffs WHERE site_id = $siteId AND valid_from = $validFrom RETURNING site_id',
    { siteId, validFrom },
  );
  if (removed.length === 0) throw notFound();
}
