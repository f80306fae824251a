import { formatKwh, formatWhole } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { isPartlyCovered } from '~features/Usage';

export interface Energy {
  kwh: number | null;
  coverage?: number;
  hasPlug?: boolean;
}

/** Missing data never reads as a low figure: it is marked as partial, or its cause is named. */
export function describeEnergy({ kwh, coverage = 1, hasPlug = true }: Energy) {
  if (kwh === null) return t(hasPlug ? 'common.noData' : 'common.noPlug');
  const energy = formatKwh(kwh);
  return isPartlyCovered({ coverage }) ? t('dashboard.ranking.partial', { kwh: energy }) : energy;
}

/** For forecasts, where pence would claim more than is known. */
export const formatWholePounds = (pence: number) => `£${formatWhole(pence / 100)}`;
