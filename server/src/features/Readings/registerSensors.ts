import { LRUCache } from 'lru-cache';
import type { Transaction } from 'sequelize';

import { foldSensorId, type SensorKind } from '@pennyfrost/domain/readings';

import type { Feed } from '~server/common/guards';
import { perServer, type Services } from '~server/common/services';

interface SensorName {
  sensorId: string;
  kind: SensorKind;
}

/** A sensor's key never changes, so no other server can make this stale. */
const knownKeys = perServer(() => new LRUCache<string, number>({ max: 100_000 }));

type KeysByKind = Record<SensorKind, Map<string, number | undefined>>;

async function findOrCreate(
  { database }: Services,
  { orgId, siteId }: Feed,
  sensors: SensorName[],
  transaction?: Transaction,
) {
  const named = `unnest($ids::text[], $foldedIds::text[], $kinds::sensor_kind[])
    AS named (sensor_id, folded_id, kind)`;
  const bind = {
    orgId,
    siteId,
    ids: sensors.map(({ sensorId }) => sensorId),
    foldedIds: sensors.map(({ sensorId }) => foldSensorId(sensorId)),
    kinds: sensors.map(({ kind }) => kind),
  };
  // The first test saves spending a key on each known sensor at every restart.
  await database.query(
    `INSERT INTO sensors (org_id, site_id, sensor_id, folded_id, kind)
     SELECT $orgId, $siteId, named.* FROM ${named}
     WHERE NOT EXISTS (SELECT FROM sensors
       WHERE site_id = $siteId AND folded_id = named.folded_id AND kind = named.kind)
     AND NOT EXISTS (SELECT FROM sensor_links JOIN sensors ON key = sensor_key
       WHERE sensors.org_id = $orgId AND sensors.folded_id = named.folded_id
         AND site_id <> $siteId AND ended_at IS NULL)
     ORDER BY folded_id, kind
     ON CONFLICT DO NOTHING`,
    bind,
    transaction,
  );
  return database.query<SensorName & { key: number }>(
    `SELECT named.sensor_id AS "sensorId", kind, key
     FROM ${named} JOIN sensors USING (folded_id, kind) WHERE site_id = $siteId`,
    bind,
    transaction,
  );
}

/**
 * Makes sure that the site has these sensors, and gives a way to look up their keys. One that is
 * linked at another site gets none. Keys are per site, so no feed can write to another site.
 */
export async function registerSensors(
  services: Services,
  site: Feed,
  sensors: SensorName[],
  transaction?: Transaction,
): Promise<(sensor: SensorName) => number | undefined> {
  const cache = knownKeys(services);
  const getCacheKey = ({ kind, sensorId }: SensorName) => `${site.siteId} ${kind} ${sensorId}`;
  const keys: KeysByKind = { temp: new Map(), door: new Map(), power: new Map() };
  const unknown: SensorName[] = [];
  for (const sensor of sensors) {
    if (keys[sensor.kind].has(sensor.sensorId)) continue;
    const key = cache.get(getCacheKey(sensor));
    keys[sensor.kind].set(sensor.sensorId, key);
    if (key === undefined) unknown.push(sensor);
  }

  const found = unknown.length > 0 ? await findOrCreate(services, site, unknown, transaction) : [];
  for (const sensor of found) {
    keys[sensor.kind].set(sensor.sensorId, sensor.key);
    // A transaction may yet roll back, and take its new sensors with it.
    if (!transaction) cache.set(getCacheKey(sensor), sensor.key);
  }
  return ({ kind, sensorId }) => keys[kind].get(sensorId);
}
