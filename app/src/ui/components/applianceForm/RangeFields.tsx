import {
  APPLIANCE_TYPES,
  STANDARD_RANGES,
  type ApplianceType,
} from '@pennyfrost/domain/appliances';
import { formatRange } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { ChoiceField, FieldRow, NumberField, useFormField } from '~ui/components';
import { Row } from '~ui/layouts';
import { Icon, Text } from '~ui/presentation';

const typeOptions = APPLIANCE_TYPES.map((type) => ({
  value: type,
  label: t(`applianceType.${type}`),
  detail: type === 'custom' ? t('applianceEdit.ownLimits') : formatRange(STANDARD_RANGES[type]),
}));

export function RangeFields() {
  const type = useFormField<ApplianceType>('type').value;

  return (
    <>
      <ChoiceField name="type" label={t('applianceEdit.type')} options={typeOptions} />
      {type === 'custom' ? (
        <FieldRow>
          <NumberField name="minC" label={t('applianceEdit.minimum')} signed />
          <NumberField name="maxC" label={t('applianceEdit.maximum')} signed />
        </FieldRow>
      ) : (
        <Row aria-live="polite">
          <Icon name="thermometer" tone="info" />
          <Text tone="muted" grow>
            {t('applianceEdit.safeRange')}
          </Text>
          <Text variant="heading">{formatRange(STANDARD_RANGES[type])}</Text>
        </Row>
      )}
    </>
  );
}
