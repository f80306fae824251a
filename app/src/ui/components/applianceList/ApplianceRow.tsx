import type { AlertSummary, ApplianceUsage } from '@pennyfrost/domain/api';
import { formatCelsius, formatWhole } from '@pennyfrost/domain/format';
import { memo } from 'react';

import { t } from '~common/translations';
import type { Steps } from '~features/Charts';
import { useGo } from '~ui/hooks';
import { Facts, Panel, Row, Stack } from '~ui/layouts';
import { Icon, IconText, SeverityTag, Text } from '~ui/presentation';

import { CostFigure, describeEnergy } from '../costs';
import { Sparkline } from './Sparkline';

interface ApplianceRowProps {
  usage: ApplianceUsage;
  temps: Steps | undefined;
  alert: AlertSummary | undefined;
}

export const ApplianceRow = memo(function ApplianceRow({ usage, temps, alert }: ApplianceRowProps) {
  const { id, name, kwh, doorOpenings, avgTempC } = usage;
  const go = useGo();
  const type = t(`applianceType.${usage.type}`);

  return (
    <Panel stretch onPress={() => go.to('ApplianceDetail', { applianceId: id })}>
      <Text variant="heading">
        {name}
        {type !== name && <Text variant="caption" tone="muted">{`  ${type}`}</Text>}
      </Text>
      <Row gap="m" style={{ minHeight: 36 }}>
        <Stack grow>{temps && <Sparkline temps={temps} range={usage} />}</Stack>
        <Row gap="xs" justify="flex-end" style={{ minWidth: 116 }}>
          <CostFigure of={usage} />
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Row>
      <Facts>
        {kwh !== null && <IconText icon="lightning-bolt" text={describeEnergy(usage)} />}
        {doorOpenings !== null && (
          <IconText
            icon="door-open"
            text={t('applianceList.openings', {
              count: doorOpenings,
              shown: formatWhole(doorOpenings),
            })}
          />
        )}
        {avgTempC !== null && (
          <IconText
            icon="thermometer"
            text={t('applianceList.average', { temp: formatCelsius(avgTempC) })}
          />
        )}
      </Facts>
      {alert && (
        <SeverityTag filled severity={alert.severity} label={t(`alertKind.${alert.kind}`)} />
      )}
    </Panel>
  );
});
