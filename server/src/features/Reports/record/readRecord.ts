import { sortByName } from '@pennyfrost/domain/lists';
import type { TemperatureRecordForm } from '@pennyfrost/domain/schemas';
import { datesIn, getDaySpan, getRangeSpan } from '@pennyfrost/domain/time';

import type { SiteMember } from '~server/common/guards';
import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';
import { settleRollUps } from '~server/features/RollUps';

import { readHistory } from './readHistory';
import type { ApplianceRecord, TemperatureRecord } from './record';
import { buildApplianceRecord } from './buildApplianceRecord';

const SITE = `
  SELECT organisations.name AS organisation, sites.name AS site, ARRAY(
    SELECT id::text FROM appliances WHERE site_id = $siteId AND id = coalesce($applianceId, id)
    ORDER BY created_at
  ) AS ids
  FROM sites JOIN organisations ON organisations.id = org_id WHERE sites.id = $siteId`;

export async function readRecord(
  services: Services,
  { siteId, timezone }: SiteMember,
  { applianceId, ...dates }: TemperatureRecordForm,
): Promise<TemperatureRecord> {
  const [siteRow] = await services.database.query<{
    organisation: string;
    site: string;
    ids: string[];
  }>(SITE, { siteId, applianceId: applianceId ?? null });
  if (!siteRow || (applianceId && siteRow.ids.length === 0)) throw notFound();
  const { ids, ...names } = siteRow;
  await settleRollUps(services, siteId);

  const generatedAt = services.clock.now();
  const calendar = datesIn(dates).map((date) => ({ date, ...getDaySpan(date, timezone) }));
  const appliances: ApplianceRecord[] = [];
  // One at a time, so that a large site holds neither a connection nor the event loop for long.
  for (const id of ids) {
    const [history] = await readHistory(services, id, dates, getRangeSpan(dates, timezone));
    const record = history && buildApplianceRecord(history, calendar, generatedAt);
    if (record) appliances.push(record);
  }
  return { ...names, ...dates, timezone, generatedAt, appliances: sortByName(appliances) };
}
