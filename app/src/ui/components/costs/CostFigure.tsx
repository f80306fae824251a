import { formatPounds } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { BigNumber, Text } from '~ui/presentation';

import { describeEnergy, type Energy } from './wording';

/** A row's cost or, where there is none, the reason. */
export function CostFigure({ of }: { of: Energy & { costPence: number | null } }) {
  if (of.kwh !== null && of.costPence !== null)
    return <BigNumber size="row" value={formatPounds(of.costPence)} />;
  return (
    <Text variant="label" tone="muted">
      {of.kwh === null ? describeEnergy(of) : t('common.setTariff')}
    </Text>
  );
}
