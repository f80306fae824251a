import type { Alert } from '@pennyfrost/domain/api';
import { CHART_SPANS, type ChartSpan } from '@pennyfrost/domain/time';
import { useState } from 'react';

import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { QueryState, Screen, SegmentedTabs, StaleBanner } from '~ui/components';
import { AcknowledgeCard, AlertCard } from '~ui/components/alerts';
import { ApplianceCharts } from '~ui/components/charts';
import {
  ApplianceCost,
  ApplianceLinks,
  ApplianceNotices,
  ApplianceSummary,
  RoutinePanel,
} from '~ui/components/detail';
import { useGo, useParams } from '~ui/hooks';
import { Columns } from '~ui/layouts';

import { useApplianceDetail } from './useApplianceDetail';

export function ApplianceDetailScreen() {
  const { applianceId } = useParams<'ApplianceDetail'>();
  const [span, setSpan] = useState<ChartSpan>('24h');
  const [acknowledging, setAcknowledging] = useState<Alert>();
  const queries = useApplianceDetail(applianceId, span);
  const { live, alerts, series, usage, routine } = queries;
  const go = useGo();
  const name = queries.appliance.currentData?.name;
  const canEdit = useCan('configure') && name !== undefined;

  return (
    <Screen
      title={name ?? t('detail.title')}
      queries={Object.values(queries)}
      action={
        canEdit && {
          icon: 'pencil',
          label: t('common.edit'),
          onPress: () => go.to('ApplianceEdit', { applianceId }),
        }
      }
    >
      <QueryState query={queries.appliance}>
        {(appliance) => (
          <>
            <StaleBanner query={live} />
            <ApplianceSummary appliance={appliance} live={live.currentData} />
            <ApplianceNotices appliance={appliance} />
            {alerts.currentData?.map((alert) => (
              <AlertCard key={alert.id} alert={alert} onAcknowledge={setAcknowledging} />
            ))}
            <SegmentedTabs
              label={t('chart.span.label')}
              options={CHART_SPANS.map((value) => ({ value, label: t(`chart.span.${value}`) }))}
              value={span}
              onChange={setSpan}
            />
            <QueryState query={series}>
              {(steps) => <ApplianceCharts key={span} appliance={appliance} series={steps} />}
            </QueryState>
            <Columns>
              <>
                {usage.currentData && (
                  <ApplianceCost applianceId={applianceId} site={usage.currentData} />
                )}
                <ApplianceLinks appliance={appliance} />
              </>
              {routine.currentData && (
                <RoutinePanel applianceId={applianceId} routine={routine.currentData} />
              )}
            </Columns>
          </>
        )}
      </QueryState>
      {acknowledging && (
        <AcknowledgeCard alert={acknowledging} onClose={() => setAcknowledging(undefined)} />
      )}
    </Screen>
  );
}
