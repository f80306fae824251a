import type { SiteUsage } from '@pennyfrost/domain/api';
import { formatKwh, formatPounds } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { Row } from '~ui/layouts';
import { Divider, Figure } from '~ui/presentation';

import { formatWholePounds } from '../costs';

export function CostOutlook({ usage: { today, yearlyCostPence } }: { usage: SiteUsage }) {
  const energy = formatKwh(today.kwh);
  return (
    <>
      <Divider />
      <Row wrap>
        <Figure
          label={t('dashboard.cost.today')}
          value={today.costPence === null ? energy : `${formatPounds(today.costPence)} · ${energy}`}
        />
        {yearlyCostPence !== null && (
          <Figure label={t('dashboard.cost.yearly')} value={formatWholePounds(yearlyCostPence)} />
        )}
      </Row>
    </>
  );
}
