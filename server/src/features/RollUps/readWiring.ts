import type { Transaction } from 'sequelize';

import type { DatedRange, Source } from '@pennyfrost/domain/energy';

import { epochOf, epochOrZero } from '~server/common/database';
import type { Services } from '~server/common/services';

export interface Link extends Omit<Source, 'samples'> {
  key: number;
}

/** Which sensors an appliance has had, and which safe ranges. */
export interface Wiring {
  id: string;
  timezone: string;
  links: Link[];
  ranges: DatedRange[];
  /** Its readings from before this time have expired. */
  keptFrom: number;
}

export const readWiring = (
  { database }: Services,
  { applianceIds = [], sensorKeys = [] }: { applianceIds?: string[]; sensorKeys?: number[] },
  transaction?: Transaction,
) =>
  database.query<Wiring>(
    `SELECT appliances.id, timezone,
       (SELECT ${epochOrZero('max(dropped_before)')} FROM reading_expiries) AS "keptFrom",
       (SELECT coalesce(json_agg(json_build_object(
          'key', key, 'kind', sensors.kind, 'intervalSeconds', interval_seconds,
          'hasCounter', has_counter,
          'owned', json_build_object('from', ${epochOrZero('counts_from')},
                                     'to', coalesce(${epochOf('ended_at')}, $never)))), '[]')
        FROM sensor_links JOIN sensors ON key = sensor_key
        WHERE appliance_id = appliances.id) AS links,
       (SELECT coalesce(json_agg(json_build_object(
          'validFrom', ${epochOrZero('valid_from')}, 'minC', min_c, 'maxC', max_c
        ) ORDER BY valid_from), '[]')
        FROM appliance_ranges WHERE appliance_id = appliances.id) AS ranges
     FROM appliances JOIN sites ON sites.id = site_id
     WHERE appliances.id = ANY($applianceIds::uuid[] || ARRAY(
       SELECT appliance_id FROM sensor_links WHERE sensor_key = ANY($sensorKeys::int[])))`,
    { applianceIds, sensorKeys, never: Number.MAX_SAFE_INTEGER },
    transaction,
  );
