import type { LiveAppliance } from '@pennyfrost/domain/api';

import type { Freshness } from '~features/Live';

export interface LiveProps extends Freshness {
  live: LiveAppliance;
}
