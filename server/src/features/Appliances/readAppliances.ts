import type { Transaction } from 'sequelize';

import type { Appliance } from '@pennyfrost/domain/api';
import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';
import { isoTime } from '@pennyfrost/domain/time';

import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';

type Row = Omit<Appliance, 'createdAt' | 'pause'> & {
  createdAt: Date;
  /** Null, like its times, unless the appliance is paused. */
  reason: string | null;
  startsAt: Date;
  endsAt: Date;
};

const SENSOR_ID_COLUMNS = Object.entries(SENSOR_FIELDS).map(
  ([kind, field]) => `max(sensor_id) FILTER (WHERE sensors.kind = '${kind}') AS "${field}"`,
);

const appliancesWhere = (condition: string) => `
  SELECT id, site_id AS "siteId", name, type, min_c AS "minC", max_c AS "maxC",
         linked.*, pause.*, created_at AS "createdAt"
  FROM appliances
  CROSS JOIN LATERAL (
    SELECT ${SENSOR_ID_COLUMNS.join()} FROM sensor_links JOIN sensors ON key = sensor_key
    WHERE appliance_id = appliances.id AND ended_at IS NULL
  ) linked
  LEFT JOIN LATERAL (
    SELECT reason, starts_at AS "startsAt", ends_at AS "endsAt" FROM appliance_pauses
    WHERE appliance_id = appliances.id AND ends_at > $now ORDER BY ends_at DESC LIMIT 1
  ) pause ON true
  WHERE ${condition} AND deleted_at IS NULL
  ORDER BY lower(name), id`;

const presentAppliance = ({ reason, startsAt, endsAt, ...appliance }: Row): Appliance => ({
  ...appliance,
  createdAt: isoTime(appliance.createdAt),
  pause: reason === null ? null : { reason, startsAt: isoTime(startsAt), endsAt: isoTime(endsAt) },
});

export async function listAppliances(
  { database, clock }: Services,
  siteId: string,
): Promise<Appliance[]> {
  const now = new Date(clock.now());
  const rows = await database.query<Row>(appliancesWhere('site_id = $siteId'), { siteId, now });
  return rows.map(presentAppliance);
}

export async function readAppliance(
  { database, clock }: Services,
  id: string,
  transaction?: Transaction,
): Promise<Appliance> {
  const now = new Date(clock.now());
  const [row] = await database.query<Row>(appliancesWhere('id = $id'), { id, now }, transaction);
  if (!row) throw notFound();
  return presentAppliance(row);
}
