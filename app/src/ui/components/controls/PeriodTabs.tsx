import { PERIODS } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { usePeriod } from '~features/Usage';

import { SegmentedTabs } from './SegmentedTabs';

/** One choice of period, shared by every screen that shows costs. */
export function PeriodTabs() {
  const [period, choosePeriod] = usePeriod();
  return (
    <SegmentedTabs
      label={t('period.label')}
      options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
      value={period}
      onChange={choosePeriod}
    />
  );
}
