import type { Appliance, Series } from '@pennyfrost/domain/api';
import { formatTenths, formatWhole } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { extentOf } from '~features/Charts';
import { Columns } from '~ui/layouts';

import { ChartPanel } from './ChartPanel';

/** A chart is left out only when there is neither a sensor for it nor history from an earlier one. */
export function ApplianceCharts({ appliance, series }: { appliance: Appliance; series: Series }) {
  const { tempC, watts, compressorDutyPct: duty } = series;
  return (
    <Columns>
      {(appliance.tempSensorId ?? extentOf(tempC.mean)) && (
        <ChartPanel
          title={t('chart.temperature')}
          series={series}
          trace={tempC}
          unit="°C"
          format={formatTenths}
          range={appliance}
        />
      )}
      {(appliance.plugSensorId ?? extentOf(watts.mean)) && (
        <ChartPanel
          title={t('chart.power')}
          series={series}
          trace={watts}
          unit="W"
          format={formatWhole}
          summary={duty === null ? undefined : t('chart.running', { percent: formatWhole(duty) })}
        />
      )}
    </Columns>
  );
}
