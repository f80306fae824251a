import { DataTypes, type Sequelize } from 'sequelize';

import type { SensorKind } from '@pennyfrost/domain/readings';
import type { Family } from '@pennyfrost/domain/sensors';

import { serialKey, type Row } from './row';

const { BOOLEAN, INTEGER, TEXT, UUID } = DataTypes;

export type SensorRow = Row<
  {
    key: number;
    orgId: string;
    siteId: string;
    sensorId: string;
    foldedId: string;
    kind: SensorKind;
    family: Family | null;
    intervalSeconds: number | null;
    inverted: boolean;
  },
  'key' | 'inverted'
>;

export const defineSensorModels = (sequelize: Sequelize) => ({
  Sensor: sequelize.define<SensorRow>('sensor', {
    key: serialKey(),
    orgId: UUID,
    siteId: UUID,
    sensorId: TEXT,
    foldedId: TEXT,
    kind: TEXT,
    family: TEXT,
    intervalSeconds: INTEGER,
    inverted: BOOLEAN,
  }),
});
