import type { Sensor } from '@pennyfrost/domain/api';
import { formatDuration } from '@pennyfrost/domain/format';
import { usualIntervalSeconds } from '@pennyfrost/domain/sensors';
import { SECOND } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { intervalForm, useChangeSensorMutation } from '~features/Sensors';
import { FormActions, FormCard, NumberField, useSaveForm } from '~ui/components';

export function IntervalCard({ sensor, onClose }: { sensor: Sensor; onClose: () => void }) {
  const { key, family, intervalSeconds } = sensor;
  const [change] = useChangeSensorMutation();
  const usual = usualIntervalSeconds(family);

  const form = useSaveForm({
    initialValues: {
      minutes: intervalSeconds ? String(Number((intervalSeconds / 60).toFixed(2))) : '',
    },
    schema: intervalForm,
    save: ({ minutes }) =>
      change({ key, intervalSeconds: minutes ? Math.round(minutes * 60) : null }).unwrap(),
    onSaved: onClose,
  });

  return (
    <FormCard form={form} title={t('sensorEdit.interval')} onClose={onClose}>
      <NumberField
        name="minutes"
        label={t('sensorEdit.minutes')}
        hint={
          usual
            ? t('sensorEdit.usualHint', { span: formatDuration(usual * SECOND) })
            : t('sensorEdit.minutesHint')
        }
        autoFocus
      />
      <FormActions />
    </FormCard>
  );
}
