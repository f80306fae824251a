import type { LiveAppliance } from '@pennyfrost/domain/api';

export interface LiveProps {
  live: LiveAppliance;
  /** By the server's clock. */
  now: number;
}
