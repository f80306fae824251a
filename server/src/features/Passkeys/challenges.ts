import { MINUTE } from '@pennyfrost/domain/time';

import type { Services } from '~server/common/services';
import { hashSecret } from '~server/common/tokens';

export const CHALLENGE_LIFETIME = 5 * MINUTE;

/** Single-use challenges: one person's, for adding a passkey, or nobody's, for signing in. */
export const challengesOf = ({ database, clock }: Services, userId: string | null) => ({
  async keep(challenge: string): Promise<void> {
    await database.query('INSERT INTO passkey_challenges VALUES ($hash, $userId, $expiresAt)', {
      hash: hashSecret(challenge),
      userId,
      expiresAt: new Date(clock.now() + CHALLENGE_LIFETIME),
    });
  },
  async spend(challenge: string): Promise<boolean> {
    const spent = await database.query(
      `DELETE FROM passkey_challenges
       WHERE challenge_hash = $hash AND user_id IS NOT DISTINCT FROM $userId AND expires_at > $now
       RETURNING true`,
      { hash: hashSecret(challenge), userId, now: new Date(clock.now()) },
    );
    return spent.length > 0;
  },
});
