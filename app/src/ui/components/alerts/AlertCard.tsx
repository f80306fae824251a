import type { Alert } from '@pennyfrost/domain/api';
import { memo } from 'react';

import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { Pill } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Panel, Row } from '~ui/layouts';
import { Icon, Tag, Text, Touchable } from '~ui/presentation';

import { Acknowledgement } from './Acknowledgement';
import { AlertHeading } from './AlertHeading';

interface AlertCardProps {
  alert: Alert;
  onAcknowledge: (alert: Alert) => void;
  /** Makes the headline lead to the appliance. */
  linked?: boolean;
}

export const AlertCard = memo(function AlertCard({ alert, onAcknowledge, linked }: AlertCardProps) {
  const { applianceId, state, title, acknowledgement } = alert;
  const go = useGo();
  const needsAction = state === 'open' || alert.needsReview;
  const canAcknowledge = useCan('acknowledge') && needsAction && !acknowledgement;
  const action = t(`alerts.acknowledge.${state}`);
  const headline = <Text variant="heading">{title}</Text>;

  return (
    <Panel stretch={linked}>
      {state === 'cleared' && needsAction && (
        <Tag fill="warning" icon="clipboard-alert" label={t('dashboard.review.title')} />
      )}
      <AlertHeading alert={alert} />
      {linked ? (
        <Touchable
          onPress={() => go.to('ApplianceDetail', { applianceId })}
          style={{ justifyContent: 'center', marginVertical: -8 }}
        >
          <Row justify="space-between" style={{ paddingVertical: 8 }}>
            {headline}
            <Icon name="chevron-right" tone="muted" />
          </Row>
        </Touchable>
      ) : (
        headline
      )}
      <Text variant="detail" tone="muted">
        {alert.message}
      </Text>
      {needsAction && <Text variant="detail">{alert.advice}</Text>}
      {acknowledgement && <Acknowledgement {...acknowledgement} />}
      {canAcknowledge && (
        <Row>
          <Pill
            kind="outlined"
            label={action}
            spokenLabel={t('alerts.acknowledge.spoken', { action, title })}
            onPress={() => onAcknowledge(alert)}
          />
        </Row>
      )}
    </Panel>
  );
});
