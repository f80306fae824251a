import type { SiteUsage } from '@pennyfrost/domain/api';
import { formatCelsius, formatDateRange, formatKwh, formatWhole } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { Panel, Row } from '~ui/layouts';
import { Divider, Figure, Text } from '~ui/presentation';

import { CostCaveat, CostFigure, formatWholePounds } from '../costs';

export function ApplianceCost({ applianceId, site }: { applianceId: string; site: SiteUsage }) {
  const usage = site.appliances.find(({ id }) => id === applianceId);
  if (!usage) return null;

  const { kwh, hasPlug, yearlyCostPence, doorOpenings, avgTempC } = usage;
  const figures = [
    yearlyCostPence !== null && {
      label: t('dashboard.cost.yearly'),
      value: formatWholePounds(yearlyCostPence),
    },
    doorOpenings !== null && { label: t('detail.cost.openings'), value: formatWhole(doorOpenings) },
    avgTempC !== null && { label: t('detail.cost.average'), value: formatCelsius(avgTempC) },
  ].filter((figure) => figure !== false);

  return (
    <Panel title={t('detail.cost.title')} aside={formatDateRange(site)}>
      <Row justify="space-between" align="baseline" wrap>
        <CostFigure of={usage} />
        {kwh !== null && <Text variant="title">{formatKwh(kwh)}</Text>}
      </Row>
      {(hasPlug || kwh !== null) && <CostCaveat usage={{ ...usage, period: site.period }} />}
      <Text variant="caption" tone="muted">
        {t(hasPlug ? 'detail.cost.basis' : 'detail.cost.needsPlug')}
      </Text>
      {figures.length > 0 && (
        <>
          <Divider />
          <Row wrap>
            {figures.map((figure) => (
              <Figure key={figure.label} {...figure} />
            ))}
          </Row>
        </>
      )}
    </Panel>
  );
}
