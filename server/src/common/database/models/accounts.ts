import { DataTypes, type Sequelize } from 'sequelize';

import type { Role } from '@pennyfrost/domain/access';

import { uuidKey, type Row } from './row';

const { BIGINT, BLOB, DATE, INTEGER, TEXT, UUID } = DataTypes;

export type UserRow = Row<{ id: string; email: string; createdAt: Date }, 'id'>;

export type SessionRow = Row<
  { id: string; userId: string; deviceName: string; createdAt: Date; lastUsedAt: Date },
  'id'
>;

export type RefreshTokenRow = Row<
  { tokenHash: string; sessionId: string; generation: number; issuedAt: Date; ledAt: Date | null },
  'ledAt'
>;

export type PasskeyRow = Row<
  {
    id: string;
    userId: string;
    credentialId: string;
    publicKey: Buffer;
    /** A bigint, which the driver gives as text. */
    counter: string;
    name: string;
    createdAt: Date;
    lastUsedAt: Date | null;
  },
  'id'
>;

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
    expiresAt: Date | null;
  },
  'id'
>;

export const defineAccountModels = (sequelize: Sequelize) => ({
  User: sequelize.define<UserRow>('user', { id: uuidKey(), email: TEXT, createdAt: DATE }),
  Session: sequelize.define<SessionRow>('session', {
    id: uuidKey(),
    userId: UUID,
    deviceName: TEXT,
    createdAt: DATE,
    lastUsedAt: DATE,
  }),
  RefreshToken: sequelize.define<RefreshTokenRow>('refreshToken', {
    tokenHash: { type: TEXT, primaryKey: true },
    sessionId: UUID,
    generation: INTEGER,
    issuedAt: DATE,
    ledAt: DATE,
  }),
  Passkey: sequelize.define<PasskeyRow>('passkey', {
    id: uuidKey(),
    userId: UUID,
    credentialId: TEXT,
    publicKey: BLOB,
    counter: BIGINT,
    name: TEXT,
    createdAt: DATE,
    lastUsedAt: DATE,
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
    expiresAt: DATE,
  }),
});
