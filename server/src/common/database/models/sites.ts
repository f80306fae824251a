import { DataTypes, type Sequelize } from 'sequelize';

import type { ApplianceType } from '@pennyfrost/domain/appliances';

import { uuidKey, type Row } from './row';

const { DATE, DOUBLE, TEXT, UUID } = DataTypes;

export type SiteRow = Row<
  { id: string; orgId: string; name: string; timezone: string; createdAt: Date },
  'id'
>;

export type FeedKeyRow = Row<
  { id: string; siteId: string; name: string; keyHash: string; createdAt: Date },
  'id'
>;

export type ApplianceRow = Row<
  {
    id: string;
    siteId: string;
    name: string;
    type: ApplianceType;
    minC: number;
    maxC: number;
    createdAt: Date;
    deletedAt: Date | null;
  },
  'id'
>;

export const defineSiteModels = (sequelize: Sequelize) => ({
  Site: sequelize.define<SiteRow>('site', {
    id: uuidKey(),
    orgId: UUID,
    name: TEXT,
    timezone: TEXT,
    createdAt: DATE,
  }),
  FeedKey: sequelize.define<FeedKeyRow>('feedKey', {
    id: uuidKey(),
    siteId: UUID,
    name: TEXT,
    keyHash: TEXT,
    createdAt: DATE,
  }),
  Appliance: sequelize.define<ApplianceRow>('appliance', {
    id: uuidKey(),
    siteId: UUID,
    name: TEXT,
    type: TEXT,
    minC: DOUBLE,
    maxC: DOUBLE,
    createdAt: DATE,
    deletedAt: DATE,
  }),
});
