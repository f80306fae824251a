import type { Transaction } from 'sequelize';

import type { Appliance } from '@pennyfrost/domain/api';
import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';
import { sortByName } from '@pennyfrost/domain/lists';
import { isoOf } from '~server/common/database';
import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';

const SENSOR_ID_COLUMNS = Object.entries(SENSOR_FIELDS).map(
  ([kind, field]) => `max(sensor_id) FILTER (WHERE sensors.kind = '${kind}') AS "${field}"`,
);

const buildAppliancesSql = (condition: string) => `
  SELECT id, site_id AS "siteId", name, type, min_c AS "minC", max_c AS "maxC",
         linked.*, to_json(pause) AS pause, ${isoOf('created_at')} AS "createdAt"
  FROM appliances
  CROSS JOIN LATERAL (
    SELECT ${SENSOR_ID_COLUMNS.join()} FROM sensor_links JOIN sensors ON key = sensor_key
    WHERE appliance_id = appliances.id AND ended_at IS NULL
  ) linked
  LEFT JOIN LATERAL (
    SELECT reason, ${isoOf('starts_at')} AS "startsAt", ${isoOf('ends_at')} AS "endsAt"
    FROM appliance_pauses
    WHERE appliance_id = appliances.id AND ends_at > $now ORDER BY ends_at DESC LIMIT 1
  ) pause ON true
  WHERE ${condition} AND deleted_at IS NULL
  ORDER BY id`;

export async function listAppliances(
  { database, clock }: Services,
  siteId: string,
): Promise<Appliance[]> {
  const bind = { siteId, now: new Date(clock.now()) };
  return sortByName(await database.query<Appliance>(buildAppliancesSql('site_id = $siteId'), bind));
}

export async function readAppliance(
  { database, clock }: Services,
  id: string,
  transaction?: Transaction,
): Promise<Appliance> {
  const bind = { id, now: new Date(clock.now()) };
  const [appliance] = await database.query<Appliance>(
    buildAppliancesSql('id = $id'),
    bind,
    transaction,
  );
  if (!appliance) throw notFound();
  return appliance;
}
