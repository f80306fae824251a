import { DataTypes, type Sequelize } from 'sequelize';

import type { AlertKind, AlertState, Severity } from '@pennyfrost/domain/alerts';

import { uuidKey, type Row } from './row';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export type AlertRow = Row<{
  id: string;
  applianceId: string;
  siteId: string;
  kind: AlertKind;
  severity: Severity;
  state: AlertState;
  needsReview: boolean;
  acknowledgedAt: Date | null;
  acknowledgedBy: string | null;
  acknowledgement: string | null;
}>;

export const defineAlertModels = (sequelize: Sequelize) => ({
  Alert: sequelize.define<AlertRow>('alert', {
    id: uuidKey(),
    applianceId: UUID,
    siteId: UUID,
    kind: TEXT,
    severity: TEXT,
    state: TEXT,
    needsReview: BOOLEAN,
    acknowledgedAt: DATE,
    acknowledgedBy: UUID,
    acknowledgement: TEXT,
  }),
});
