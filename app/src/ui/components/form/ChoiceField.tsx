import { useDisclosure } from '~ui/hooks';

import { PickerCard, type PickerOption } from '../cards';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFormField } from './useFormField';

export function ChoiceField<Value extends string | number | null>(
  props: FieldProps & { options: readonly PickerOption<Value>[] },
) {
  const { name, label, hint, options } = props;
  const { value, error, change } = useFormField<Value>(name);
  const card = useDisclosure();

  return (
    <FieldFrame error={error} hint={hint}>
      <FieldButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        invalid={error !== undefined}
        onPress={card.open}
      />
      {card.isOpen && (
        <PickerCard
          title={label}
          options={options}
          value={value}
          onPick={change}
          onClose={card.close}
        />
      )}
    </FieldFrame>
  );
}
