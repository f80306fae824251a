import type { ValidateOptions } from 'yup';

import type { Appliance } from '@pennyfrost/domain/api';
import { LONGEST_PAUSE_DAYS, pauseForm } from '@pennyfrost/domain/schemas';
import { addDays, isoTime } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import {
  pauseEnd,
  pauseHours,
  usePauseApplianceMutation,
  type PauseLength,
} from '~features/Appliances';
import { useSite } from '~features/CurrentSite';
import {
  ChoiceField,
  DateField,
  Form,
  FormActions,
  Pill,
  TextField,
  useSaveForm,
} from '~ui/components';
import { useFormatMoment, useGo, useNow, useToday } from '~ui/hooks';
import { FieldGroup, Row } from '~ui/layouts';
import { Text } from '~ui/presentation';

const usualReasons = (['cleaning', 'repair', 'notInUse'] as const).map((reason) =>
  t(`pause.reasons.${reason}`),
);

const lengthOptions = [
  ...pauseHours.map((count) => ({ value: count, label: t('pause.hours', { count }) })),
  { value: null, label: t('pause.untilDate') },
];

export function PauseForm({ appliance: { id, pause } }: { appliance: Appliance }) {
  const go = useGo();
  const now = useNow();
  const today = useToday();
  const { timezone } = useSite();
  const formatMoment = useFormatMoment();
  const [pauseAppliance] = usePauseApplianceMutation();
  const tomorrow = addDays(today, 1);
  const endOf = (length: PauseLength) => isoTime(pauseEnd(length, now, timezone));
  const length: PauseLength = { hours: 2, date: tomorrow };

  const form = useSaveForm({
    initialValues: { reason: pause?.reason ?? '', ...length },
    schema: {
      validate: (values: PauseLength, options?: ValidateOptions) =>
        pauseForm.validate({ ...values, endsAt: endOf(values) }, options),
    },
    save: (fields) => pauseAppliance({ ...fields, id }).unwrap(),
    onSaved: go.back,
  });

  return (
    <Form form={form}>
      <FieldGroup title={t('pause.why')}>
        <TextField name="reason" label={t('pause.reason')} />
        <Row wrap>
          {usualReasons.map((reason) => (
            <Pill
              key={reason}
              kind="outlined"
              label={reason}
              onPress={() => void form.setFieldValue('reason', reason)}
            />
          ))}
        </Row>
      </FieldGroup>
      <FieldGroup title={t('pause.howLong')} footer={t('pause.effect')}>
        <ChoiceField name="hours" label={t('pause.length')} options={lengthOptions} />
        {form.values.hours === null && (
          <DateField
            name="date"
            label={t('pause.date')}
            min={tomorrow}
            max={addDays(today, LONGEST_PAUSE_DAYS - 1)}
          />
        )}
        <Text variant="detail" aria-live="polite">
          {t('pause.resumesAt', { time: formatMoment(endOf(form.values)) })}
        </Text>
      </FieldGroup>
      <FormActions label={t(pause ? 'pause.change' : 'pause.title')} />
    </Form>
  );
}
