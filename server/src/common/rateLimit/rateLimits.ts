import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

/** The per-client limits leave room for a whole kitchen behind one router. */
export const RATE_LIMITS = {
  codesPerClient: { keyPrefix: 'codes-client', uses: 30, windowMs: 15 * MINUTE },
  codesPerAddress: { keyPrefix: 'codes-address', uses: 5, windowMs: 15 * MINUTE },
  dailyCodesPerAddress: { keyPrefix: 'codes-address-daily', uses: 20, windowMs: DAY },
  proofsPerClient: { keyPrefix: 'proofs-client', uses: 60, windowMs: 15 * MINUTE },
  challengesPerClient: { keyPrefix: 'challenges-client', uses: 60, windowMs: 15 * MINUTE },
  // Anyone can create an organisation, so invitations must not become a way to flood an inbox.
  invitationsPerSender: { keyPrefix: 'invitations-sender', uses: 100, windowMs: DAY },
  invitationsPerAddress: { keyPrefix: 'invitations-address', uses: 5, windowMs: HOUR },
  organisationsPerUser: { keyPrefix: 'organisations', uses: 20, windowMs: DAY },
  reportsPerUser: { keyPrefix: 'reports', uses: 60, windowMs: 15 * MINUTE },
  testAlertsPerOrganisation: { keyPrefix: 'test alerts', uses: 10, windowMs: HOUR },
};

export interface RateLimits {
  /** Counts one use by `key`, and throws a `rate_limited` refusal once the limit is passed. */
  spend(limitName: keyof typeof RATE_LIMITS, key: string): Promise<void>;
}
