import { foldSensorId } from '@pennyfrost/domain/readings';

import type { Feed } from '~server/common/guards';
import type { Services } from '~server/common/services';

import type { Draft } from './draft';

/** Gives a lone battery level or relay state to each channel of its device that the site knows. */
export async function shareAsides(
  { database }: Services,
  { siteId }: Feed,
  asides: Draft[],
): Promise<Draft[]> {
  if (asides.length === 0) return [];
  const devices = await database.query<{ name: string; sensorIds: string[] }>(
    `SELECT kind || ' ' || device AS name, array_agg(DISTINCT sensor_id) AS "sensorIds"
     FROM sensors, unnest(ARRAY[folded_id, substring(folded_id FROM '^(.*):')]) device
     WHERE site_id = $siteId AND device = ANY($devices) GROUP BY kind, device`,
    { siteId, devices: [...new Set(asides.map(({ device }) => foldSensorId(device)))] },
  );
  const known = new Map(devices.map(({ name, sensorIds }) => [name, sensorIds]));
  return asides.flatMap((aside) => {
    const sensorIds = known.get(`${aside.kind} ${foldSensorId(aside.device)}`) ?? [];
    return sensorIds.map((sensorId) => ({ ...aside, sensorId }));
  });
}
