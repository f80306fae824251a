import { DataTypes, type Sequelize } from 'sequelize';

import type { Role } from '@pennyfrost/domain/access';

import { uuidKey, type Row } from './row';

const { DATE, TEXT, UUID } = DataTypes;

export type UserRow = Row<{ id: string; email: string; createdAt: Date }, 'id'>;

export type SessionRow = Row<{ id: string; userId: string; createdAt: Date }, 'id'>;

export type OrganisationRow = Row<
  { id: string; name: string; createdAt: Date; snoozeUntil: Date | null; snoozedBy: string | null },
  'id'
>;

export type MembershipRow = Row<
  {
    id: string;
    orgId: string;
    userId: string | null;
    email: string;
    role: Role;
    status: 'invited' | 'active';
    pushToken: string | null;
    createdAt: Date;
  },
  'id'
>;

export const defineAccountModels = (sequelize: Sequelize) => ({
  User: sequelize.define<UserRow>('user', { id: uuidKey(), email: TEXT, createdAt: DATE }),
  Session: sequelize.define<SessionRow>('session', {
    id: uuidKey(),
    userId: UUID,
    createdAt: DATE,
  }),
  Organisation: sequelize.define<OrganisationRow>('organisation', {
    id: uuidKey(),
    name: TEXT,
    createdAt: DATE,
    snoozeUntil: DATE,
    snoozedBy: UUID,
  }),
  Membership: sequelize.define<MembershipRow>('membership', {
    id: uuidKey(),
    orgId: UUID,
    userId: UUID,
    email: TEXT,
    role: TEXT,
    status: TEXT,
    pushToken: TEXT,
    createdAt: DATE,
  }),
});
