import type { Finding } from '@pennyfrost/domain/api';
import { formatWhole } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { Pill } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Panel, Row } from '~ui/layouts';
import { BigNumber, Divider, IconText, Tag, Text } from '~ui/presentation';

import { formatWholePounds } from '../costs';

export function FindingCard({ finding }: { finding: Finding }) {
  const { applianceId, title, yearlyCostPence, yearlyKwh } = finding;
  const go = useGo();
  const saving =
    yearlyCostPence === null
      ? { value: formatWhole(yearlyKwh), unit: t('savings.kwhAYear') }
      : { value: formatWholePounds(yearlyCostPence), unit: t('savings.aYear') };

  return (
    <Panel stretch>
      <Row justify="space-between" wrap>
        <BigNumber tone="cleared" {...saving} />
        <Row>
          {finding.isEstimate && (
            <Tag fill="stale" icon="approximately-equal" label={t('savings.estimate')} />
          )}
        </Row>
      </Row>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="detail" tone="muted">
        {finding.evidence}
      </Text>
      <Divider />
      <IconText icon="wrench-outline" variant="label" tone="info" text={t('savings.whatToDo')} />
      <Text variant="detail">{finding.advice}</Text>
      <Row>
        <Pill
          kind="outlined"
          label={t('savings.see')}
          spokenLabel={t('savings.seeSpoken', { title })}
          onPress={() => go.to('ApplianceDetail', { applianceId })}
        />
      </Row>
    </Panel>
  );
}
