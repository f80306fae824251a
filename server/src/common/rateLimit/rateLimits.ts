export interface RateLimit {
  name: string;
  uses: number;
  perSeconds: number;
}

export interface RateLimits {
  /** Counts one use by `key`, and throws a `rate_limited` refusal once the limit is passed. */
  spend(limit: RateLimit, key: string): Promise<void>;
}
