import { Op } from 'sequelize';

import { MINUTE } from '@pennyfrost/domain/time';

import type { RefreshTokenRow } from '~server/common/database';
import type { Services } from '~server/common/services';
import { hashSecret } from '~server/common/tokens';

import { issueTokens, REFRESH_LIFETIME, type IssuedTokens } from './sessions';

const SIBLING_GRACE = MINUTE;

/**
 * The leader is the newest token to have been used. It stays usable until a successor is, since
 * its reply may have been lost. Its siblings come from parallel requests, and so die soon after.
 */
function isReplayed(token: RefreshTokenRow, leader: RefreshTokenRow, now: number): boolean {
  if (token.generation !== leader.generation) return token.generation < leader.generation;
  return token.tokenHash !== leader.tokenHash && now - Number(leader.ledAt) > SIBLING_GRACE;
}

/** Exchanges a refresh token. A replayed one means that two parties hold the session, so it ends. */
export function renewSession(
  services: Services,
  refreshToken: string,
): Promise<IssuedTokens | null> {
  const { RefreshToken, Session } = services.database.models;
  const now = services.clock.now();

  return services.database.transaction(async (transaction) => {
    const token = await RefreshToken.findByPk(hashSecret(refreshToken), { transaction });
    if (!token || now - Number(token.issuedAt) >= REFRESH_LIFETIME) return null;
    const { sessionId, generation } = token;
    const session = await Session.findByPk(sessionId, { transaction, lock: true });
    if (!session) return null;

    const leader = await RefreshToken.findOne({
      where: { sessionId, ledAt: { [Op.ne]: null } },
      order: [['generation', 'DESC']],
      transaction,
    });
    if (leader && isReplayed(token, leader, now)) {
      services.log.info({ sessionId }, 'A refresh token was replayed, so its session has ended');
      await session.destroy({ transaction });
      return null;
    }

    if (generation !== leader?.generation)
      await token.update({ ledAt: new Date(now) }, { transaction });
    await session.update({ lastUsedAt: new Date(now) }, { transaction });
    return issueTokens(services, { sessionId, generation: generation + 1 }, transaction);
  });
}
