import moment from 'moment-timezone';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { SECOND } from '@pennyfrost/domain/time';

import type { Database } from '../database';
import { Refusal } from '../http/refusal';
import { hashSecret } from '../tokens/secrets';
import { RATE_LIMITS, type RateLimits } from './rateLimits';

const tooMany = (wait: number) =>
  new Refusal('rate_limited', `Too many tries. Try again in ${moment.duration(wait).humanize()}.`, {
    retryAfterSeconds: Math.max(1, Math.ceil(wait / SECOND)),
  });

/** Counts in the database, so that every server shares one allowance. */
export function createRateLimits({ sequelize }: Database): RateLimits {
  const limiters = new Map<string, RateLimiterPostgres>();
  return {
    async spend(name, key) {
      const { keyPrefix, uses, windowMs } = RATE_LIMITS[name];
      const limiter =
        limiters.get(name) ??
        new RateLimiterPostgres({
          storeClient: sequelize,
          storeType: 'sequelize',
          tableName: 'rate_limits',
          tableCreated: true,
          keyPrefix,
          points: uses,
          duration: windowMs / SECOND,
        });
      limiters.set(name, limiter);
      try {
        // Hashed, so that any address fits the column and none is kept as it was typed.
        await limiter.consume(hashSecret(key));
      } catch (outcome) {
        throw outcome instanceof RateLimiterRes ? tooMany(outcome.msBeforeNext) : outcome;
      }
    },
  };
}
