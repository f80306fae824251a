import type { Alert } from '@pennyfrost/domain/api';
import { acknowledgementForm } from '@pennyfrost/domain/schemas';

import { t } from '~common/translations';
import { useAcknowledgeMutation } from '~features/Alerts';
import { FormActions, FormCard, TextField, useSaveForm } from '~ui/components';
import { useNotice } from '~ui/hooks';
import { Text } from '~ui/presentation';

/** The screen holds this, not the alert's card, so a note survives the alert clearing meanwhile. */
export function AcknowledgeCard({ alert, onClose }: { alert: Alert; onClose: () => void }) {
  const [acknowledge] = useAcknowledgeMutation();
  const notice = useNotice();
  const form = useSaveForm({
    initialValues: { note: '' },
    schema: acknowledgementForm,
    save: ({ note }) => acknowledge({ alertId: alert.id, note }).unwrap(),
    onSaved() {
      onClose();
      notice(t('alerts.acknowledge.saved'));
    },
  });

  return (
    <FormCard form={form} title={t(`alerts.acknowledge.${alert.state}`)} onClose={onClose}>
      <Text tone="muted">{alert.title}</Text>
      <TextField
        name="note"
        label={t('alerts.acknowledge.note')}
        hint={t('alerts.acknowledge.hint')}
        multiline
        numberOfLines={3}
        autoFocus
      />
      <FormActions />
    </FormCard>
  );
}
