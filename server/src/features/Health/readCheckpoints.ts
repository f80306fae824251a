import type { Transaction } from 'sequelize';

import type { ApplianceType } from '@pennyfrost/domain/appliances';
import {
  CHECKS,
  type LinkedSensor,
  type OpenAlert,
  type Unit,
  type Watch,
} from '@pennyfrost/domain/health';
import type { SensorKind } from '@pennyfrost/domain/readings';

import { epochOf, epochOrZero } from '~server/common/database';
import type { Services } from '~server/common/services';

import { LISTENING_SINCE } from './checker';

/** An appliance, its open alerts, and its watch as it was last saved. */
export interface Checkpoint extends Unit {
  id: string;
  siteId: string;
  type: ApplianceType;
  sensors: Partial<Record<SensorKind, LinkedSensor & { countsFrom: number }>>;
  alerts: OpenAlert[];
  watch: Watch | null;
  through: number;
  dueAt: number | null;
  listeningSince: number;
}

export type Selection = { siteId: string } | { applianceIds: string[] };

const selectSql = (filter: string) => `
  SELECT appliances.id, site_id AS "siteId", name, type, min_c AS "minC", max_c AS "maxC", learning,
    watch, ${epochOrZero('through')} AS through, ${epochOf('due_at')} AS "dueAt",
    (SELECT ${epochOrZero(LISTENING_SINCE)} FROM checker) AS "listeningSince",
    (SELECT coalesce(json_object_agg(kind, sensor), '{}') FROM (
       SELECT sensors.kind, key, sensor_id AS "sensorId", interval_seconds AS "intervalSeconds",
         ${epochOf('linked_at')} AS "linkedAt", ${epochOrZero('counts_from')} AS "countsFrom"
       FROM sensor_links JOIN sensors ON key = sensor_key
       WHERE appliance_id = appliances.id AND ended_at IS NULL) sensor) AS sensors,
    (SELECT coalesce(json_agg(pause), '[]') FROM (
       SELECT ${epochOf('starts_at')} AS "from", ${epochOf('ends_at')} AS "to" FROM appliance_pauses
       WHERE appliance_id = appliances.id AND ends_at > $judgedFrom) pause) AS pauses,
    (SELECT coalesce(json_agg(alert), '[]') FROM (
       SELECT id, kind, severity, title, message, advice, door_stage AS "doorStage", holds,
         sensor_keys AS "sensorKeys", peak_c AS "peakC", from_silence AS "fromSilence",
         ${epochOf('started_at')} AS "startedAt", ${epochOf('eased_at')} AS "easedAt",
         ${epochOf('first_false_check_at')} AS "firstFalseCheckAt",
         ${epochOf('last_reading_at')} AS "lastReadingAt",
         awaiting_notice AS "awaitingNotice", ${epochOf('notified_at')} AS "notifiedAt"
       FROM alerts WHERE appliance_id = appliances.id AND state = 'open') alert) AS alerts
  FROM appliances LEFT JOIN watches ON appliance_id = appliances.id
  WHERE ${filter} AND deleted_at IS NULL
  ORDER BY name, appliances.id`;

export const readCheckpoints = (
  { database }: Services,
  selection: Selection,
  now: number,
  transaction?: Transaction,
) =>
  database.query<Checkpoint>(
    selectSql(
      'siteId' in selection ? 'site_id = $siteId' : 'appliances.id = ANY($applianceIds::uuid[])',
    ),
    { ...selection, now: new Date(now), judgedFrom: new Date(now - CHECKS.reachBack) },
    transaction,
  );
