import type { SiteUsage } from '@pennyfrost/domain/api';
import { formatDateRange, formatKwh, formatPounds } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { Pill } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Panel, Row } from '~ui/layouts';
import { BigNumber, Text } from '~ui/presentation';

import { CostCaveat } from '../costs';
import { CostOutlook } from './CostOutlook';
import { DailyBars } from './DailyBars';

export function CostPanel({ usage, days }: { usage: SiteUsage; days?: SiteUsage['days'] }) {
  const { costPence, kwh, standingChargePence } = usage;
  const go = useGo();
  const canSetTariff = useCan('configure');
  const isMonitored = usage.appliances.length > 0;

  const setTariff = canSetTariff ? (
    <Pill
      kind="outlined"
      icon="currency-gbp"
      label={t('common.setTariff')}
      onPress={() => go.to('Tariff')}
    />
  ) : (
    <Text variant="display">{t('common.setTariff')}</Text>
  );

  return (
    <Panel>
      <Text variant="caption" tone="muted" role="heading" aria-level={2}>
        {t('dashboard.cost.title', { dates: formatDateRange(usage) })}
      </Text>
      <Row justify="space-between" align={costPence === null ? 'center' : 'baseline'} wrap>
        {costPence === null ? (
          setTariff
        ) : (
          <BigNumber size="hero" tone="main" value={formatPounds(costPence)} />
        )}
        <Text variant="title">{formatKwh(kwh)}</Text>
      </Row>
      {isMonitored && <CostCaveat usage={usage} />}
      {(days ? days.some((day) => day.kwh > 0) : kwh > 0) && <DailyBars days={days ?? []} />}
      <Text variant="caption" tone="muted">
        {standingChargePence === null
          ? t(canSetTariff ? 'dashboard.cost.needsTariff' : 'dashboard.cost.askForTariff')
          : t('dashboard.cost.includes', { charge: formatPounds(standingChargePence) })}
      </Text>
      {isMonitored && <CostOutlook usage={usage} />}
    </Panel>
  );
}
