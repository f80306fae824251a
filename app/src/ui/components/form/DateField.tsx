import { formatDate } from '@pennyfrost/domain/format';

import { useDisclosure } from '~ui/hooks';

import { CalendarCard, type DateLimits } from '../cards';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFormField } from './useFormField';

/** Holds a site-local date as YYYY-MM-DD, or an empty string. */
export function DateField({ name, label, hint, ...limits }: FieldProps & DateLimits) {
  const { value, error, change } = useFormField<string>(name);
  const card = useDisclosure();

  return (
    <FieldFrame error={error} hint={hint}>
      <FieldButton
        label={label}
        text={value ? formatDate(value) : undefined}
        icon="calendar-month-outline"
        invalid={error !== undefined}
        onPress={card.open}
      />
      {card.isOpen && (
        <CalendarCard
          title={label}
          value={value}
          onPick={change}
          onClose={card.close}
          {...limits}
        />
      )}
    </FieldFrame>
  );
}
