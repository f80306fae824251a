import { TextInput } from 'react-native-paper';

import { t } from '~common/translations';
import { NumberField } from '~ui/components';

const units = {
  unitRatePence: 'perKwh',
  standingChargePencePerDay: 'perDay',
  vatPercent: 'percent',
  nightRatePence: 'perKwh',
  levyPence: 'perKwh',
} as const;

export function RateField({ name, hint }: { name: keyof typeof units; hint?: string }) {
  const label = t(`tariff.fields.${name}`);
  const unit = t(`tariff.units.${units[name]}`);

  return (
    <NumberField
      name={name}
      label={label}
      hint={hint}
      accessibilityLabel={`${label}, ${unit}`}
      right={<TextInput.Affix text={unit} />}
    />
  );
}
