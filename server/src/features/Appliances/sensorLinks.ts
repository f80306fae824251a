import type { Transaction } from 'sequelize';

import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';
import { foldSensorId, SENSOR_KINDS, type SensorKind } from '@pennyfrost/domain/readings';
import type { ApplianceForm } from '@pennyfrost/domain/schemas';

import { Refusal } from '~server/common/http';
import type { Services } from '~server/common/services';
import { markReadingsChanged, registerSensors } from '~server/features/Readings';

export interface ApplianceAddress {
  orgId: string;
  siteId: string;
  applianceId: string;
}

interface WantedSensor {
  kind: SensorKind;
  sensorId: string;
  foldedId: string;
}

interface OpenLink {
  kind: SensorKind;
  foldedId: string;
  applianceId: string;
  /** The appliance's name, with its site's if that is another. */
  holder: string;
}

function refuseTaken(wanted: WantedSensor[], othersLinks: OpenLink[]): void {
  const faults = wanted.flatMap(({ kind, sensorId, foldedId }) => {
    const link = othersLinks.find((each) => each.foldedId === foldedId);
    const message = `${sensorId} is already linked to ${link?.holder}.`;
    return link ? [[SENSOR_FIELDS[kind], message] as const] : [];
  });
  const [first] = faults;
  if (first) throw new Refusal('conflict', first[1], { fields: Object.fromEntries(faults) });
}

export async function endLinks(
  { database, clock }: Services,
  applianceId: string,
  kinds: readonly SensorKind[],
  transaction: Transaction,
): Promise<void> {
  await database.query(
    `UPDATE sensor_links SET ended_at = greatest($now, counts_from)
     WHERE appliance_id = $applianceId AND kind = ANY($kinds) AND ended_at IS NULL`,
    { applianceId, kinds, now: new Date(clock.now()) },
    transaction,
  );
}

/**
 * A sensor's first link adopts its earlier readings, back to where the appliance's previous sensor
 * left off, so that nothing counts twice. A later link counts from now.
 */
async function startLinks(
  services: Services,
  address: ApplianceAddress,
  sensors: WantedSensor[],
  transaction: Transaction,
): Promise<void> {
  const keyOf = await registerSensors(services, address, sensors, transaction);
  const links = await services.database.query<{ key: number; adopts: boolean }>(
    `INSERT INTO sensor_links (appliance_id, sensor_key, kind, org_id, folded_id, linked_at, counts_from)
     SELECT $applianceId::uuid, key, kind, org_id, folded_id, $now::timestamptz,
       CASE WHEN EXISTS (SELECT FROM sensor_links WHERE sensor_key = key) THEN $now::timestamptz
       ELSE (
         SELECT coalesce(max(last.ts), '-infinity')
         FROM sensor_links earlier, LATERAL (
           SELECT max(ts) AS ts FROM readings
           WHERE readings.sensor_key = earlier.sensor_key
             AND ts BETWEEN earlier.counts_from AND earlier.ended_at
         ) last
         WHERE earlier.appliance_id = $applianceId::uuid AND earlier.kind = sensors.kind
       ) END
     FROM sensors WHERE key = ANY($keys)
     RETURNING sensor_key AS key, counts_from < linked_at AS adopts`,
    { ...address, keys: sensors.map(keyOf), now: new Date(services.clock.now()) },
    transaction,
  );
  const adopted = links.filter(({ adopts }) => adopts).map(({ key }) => key);
  await markReadingsChanged(services, adopted, transaction);
}

/** Brings an appliance's links into line with the form. A field that is left out changes nothing. */
export async function relinkSensors(
  services: Services,
  address: ApplianceAddress,
  form: ApplianceForm,
  transaction: Transaction,
): Promise<void> {
  const kinds = SENSOR_KINDS.filter((kind) => form[SENSOR_FIELDS[kind]] !== undefined);
  const wanted = kinds.flatMap((kind) => {
    const sensorId = form[SENSOR_FIELDS[kind]];
    return sensorId ? [{ kind, sensorId, foldedId: foldSensorId(sensorId) }] : [];
  });

  // A constraint would stop the loser of a race too, but could not tell them who won.
  await services.database.lock(`sensor links of ${address.orgId}`, transaction);
  const open = await services.database.query<OpenLink>(
    `SELECT kind, folded_id AS "foldedId", appliance_id AS "applianceId",
            appliances.name || CASE WHEN site_id = $siteId THEN '' ELSE ' at ' || sites.name END AS holder
     FROM sensor_links
     JOIN appliances ON appliances.id = appliance_id
     JOIN sites ON sites.id = site_id
     WHERE sensor_links.org_id = $orgId AND folded_id = ANY($foldedIds) AND ended_at IS NULL`,
    { ...address, foldedIds: wanted.map(({ foldedId }) => foldedId) },
    transaction,
  );
  refuseTaken(
    wanted,
    open.filter(({ applianceId }) => applianceId !== address.applianceId),
  );

  const isLinked = ({ kind, foldedId }: WantedSensor) =>
    open.some((link) => link.kind === kind && link.foldedId === foldedId);
  const keptKinds = wanted.filter(isLinked).map(({ kind }) => kind);
  const changedKinds = kinds.filter((kind) => !keptKinds.includes(kind));
  const added = wanted.filter((sensor) => !isLinked(sensor));

  await endLinks(services, address.applianceId, changedKinds, transaction);
  if (added.length > 0) await startLinks(services, address, added, transaction);
}
