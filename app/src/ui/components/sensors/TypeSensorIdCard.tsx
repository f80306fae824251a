import { t } from '~common/translations';
import { typedSensorForm } from '~features/Sensors';
import { FormActions, FormCard, TextField, useSaveForm } from '~ui/components';

interface TypeSensorIdCardProps {
  title: string;
  sensorId: string;
  onTyped: (sensorId: string) => void;
  onClose: () => void;
}

export function TypeSensorIdCard({ title, sensorId, onTyped, onClose }: TypeSensorIdCardProps) {
  const form = useSaveForm({
    initialValues: { sensorId },
    schema: typedSensorForm,
    save: async (typed) => onTyped(typed.sensorId),
    onSaved: onClose,
  });

  return (
    <FormCard form={form} title={title} onClose={onClose}>
      <TextField
        name="sensorId"
        label={t('sensorLinks.id')}
        hint={t('sensorLinks.idHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <FormActions label={t('sensorLinks.use')} />
    </FormCard>
  );
}
