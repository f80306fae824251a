import type { SiteUsage } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { isPartlyCovered } from '~features/Usage';
import { ChangeText, IconText } from '~ui/presentation';

interface CostCaveatProps {
  usage: Pick<SiteUsage, 'changePct' | 'coverage' | 'estimated' | 'period'>;
}

/** How a total compares with the period before or, with data missing, why it cannot. */
export function CostCaveat({ usage }: CostCaveatProps) {
  const { changePct, coverage, estimated, period } = usage;
  const isPartial = isPartlyCovered(usage);
  const percent = Math.max(1, Math.floor(coverage * 100));

  return (
    <>
      {changePct !== null && <ChangeText changePct={changePct} period={period} />}
      {changePct === null && !isPartial && (
        <IconText
          icon="information-outline"
          text={t('dashboard.cost.noComparison', { before: t(`change.before.${period}`) })}
        />
      )}
      {isPartial && (
        <IconText
          icon="alert-outline"
          tone="warning"
          text={
            coverage > 0 ? t('dashboard.cost.partial', { percent }) : t('dashboard.cost.noReadings')
          }
        />
      )}
      {estimated && <IconText icon="approximately-equal" text={t('dashboard.cost.estimated')} />}
    </>
  );
}
