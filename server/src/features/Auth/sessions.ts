import type { Transaction } from 'sequelize';

import { DAY } from '@pennyfrost/domain/time';

import type { Services } from '~server/common/services';
import { hashSecret, randomSecret, signAccessToken } from '~server/common/tokens';
import { takeUpInvitations } from '~server/features/Team';

/** How long a refresh token lasts, and so how long a device may go unused. */
export const REFRESH_LIFETIME = 90 * DAY;

export interface IssuedTokens {
  accessToken: string;
  refreshToken: string;
}

export async function issueTokens(
  services: Services,
  place: { sessionId: string; generation: number },
  transaction: Transaction,
): Promise<IssuedTokens> {
  const refreshToken = randomSecret();
  await services.database.models.RefreshToken.create(
    { ...place, tokenHash: hashSecret(refreshToken), issuedAt: new Date(services.clock.now()) },
    { transaction },
  );
  return { accessToken: await signAccessToken(services, place.sessionId), refreshToken };
}

/** Signs in someone who has proved their address, making their account if it is their first time. */
export function startSession(services: Services, email: string, deviceName: string) {
  const { User, Session } = services.database.models;
  const now = new Date(services.clock.now());
  return services.database.transaction(async (transaction) => {
    const [{ id: userId }] = await User.findOrCreate({
      where: { email },
      defaults: { email, createdAt: now },
      transaction,
    });
    await takeUpInvitations(services, { userId, email }, transaction);
    const session = await Session.create(
      { userId, deviceName, createdAt: now, lastUsedAt: now },
      { transaction },
    );
    return issueTokens(services, { sessionId: session.id, generation: 1 }, transaction);
  });
}

/** The session's devices go with it. `pushToken` covers one left by the person's earlier session. */
export async function endSession(
  { database }: Services,
  refreshToken: string,
  pushToken?: string | null,
) {
  await database.query(
    `WITH ended AS (
       DELETE FROM sessions USING refresh_tokens
       WHERE token_hash = $tokenHash AND sessions.id = session_id
       RETURNING user_id
     )
     DELETE FROM devices USING ended
     WHERE push_token = $pushToken AND devices.user_id = ended.user_id`,
    { tokenHash: hashSecret(refreshToken), pushToken: pushToken ?? null },
  );
}
