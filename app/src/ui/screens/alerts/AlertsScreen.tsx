import { ALERT_STATES, type AlertState } from '@pennyfrost/domain/alerts';
import type { Alert } from '@pennyfrost/domain/api';
import { SECOND } from '@pennyfrost/domain/time';
import { useState } from 'react';

import { t } from '~common/translations';
import { mergeAlertLists, useAlerts } from '~features/Alerts';
import {
  EmptyState,
  InAppOnlyBanner,
  ListScreen,
  SegmentedTabs,
  SnoozeBanner,
  StaleBanner,
} from '~ui/components';
import { AcknowledgeCard, AlertCard, MoreAlerts, NotRestarted } from '~ui/components/alerts';
import { usePolling } from '~ui/hooks';
import { Panel } from '~ui/layouts';

const emptyLooks = {
  open: { icon: 'check-circle-outline', tone: 'cleared' },
  cleared: { icon: 'history', tone: 'info' },
} as const;

export function AlertsScreen() {
  const [tab, setTab] = useState<AlertState>('open');
  const [acknowledging, setAcknowledging] = useState<Alert>();
  const showsOpen = tab === 'open';
  const watching = { ...usePolling(4 * SECOND), skip: !showsOpen };
  const open = useAlerts({ state: 'open' }, watching);
  const review = useAlerts({ state: 'review' }, watching);
  const history = useAlerts({ state: 'cleared' }, { skip: showsOpen });

  const queries = showsOpen ? [open, review] : [history];
  const currentAlerts =
    open.currentData && mergeAlertLists(open.currentData, review.currentData ?? []);
  const unfinished = queries.find((query) => query.hasNextPage);

  return (
    <>
      <ListScreen
        queries={queries}
        items={showsOpen ? currentAlerts : history.currentData}
        keyOf={({ id }) => id}
        columnWidth={360}
        renderItem={(alert) => <AlertCard linked alert={alert} onAcknowledge={setAcknowledging} />}
        onEndReached={() => void unfinished?.fetchNextPage()}
        footer={unfinished ? <MoreAlerts query={unfinished} /> : showsOpen && <InAppOnlyBanner />}
        empty={
          <Panel>
            <EmptyState
              {...emptyLooks[tab]}
              title={t(`alerts.empty.${tab}.title`)}
              message={t(`alerts.empty.${tab}.message`)}
            />
          </Panel>
        }
      >
        <StaleBanner query={showsOpen ? open : history} />
        <SegmentedTabs
          label={t('alerts.tabs.label')}
          options={ALERT_STATES.map((value) => ({ value, label: t(`alerts.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <SnoozeBanner />
        {showsOpen && <NotRestarted />}
      </ListScreen>
      {acknowledging && (
        <AcknowledgeCard alert={acknowledging} onClose={() => setAcknowledging(undefined)} />
      )}
    </>
  );
}
