import type { ApplianceUsage } from '@pennyfrost/domain/api';

export type Ranking = 'cost' | 'energy';

/** Largest first. The server's order is by cost, which a night rate can set apart from energy. */
export const rankedBy = (ranking: Ranking, appliances: readonly ApplianceUsage[]) =>
  ranking === 'cost' ? appliances : [...appliances].sort((a, b) => (b.kwh ?? -1) - (a.kwh ?? -1));
