import type { RateLimit } from '~server/common/rateLimit';

const QUARTER_HOUR = 15 * 60;
const DAY = 24 * 60 * 60;

/** A client's allowances leave room for a whole kitchen behind one router. */
export const LIMITS = {
  codesPerClient: { name: 'codes-client', uses: 30, perSeconds: QUARTER_HOUR },
  codesPerAddress: { name: 'codes-address', uses: 5, perSeconds: QUARTER_HOUR },
  dailyCodesPerAddress: { name: 'codes-address-daily', uses: 20, perSeconds: DAY },
  proofsPerClient: { name: 'proofs-client', uses: 60, perSeconds: QUARTER_HOUR },
} satisfies Record<string, RateLimit>;
