import type { ValidateOptions } from 'yup';

import type { Tariff } from '@pennyfrost/domain/api';
import { DEFAULT_VAT_PERCENT, tariffForm } from '@pennyfrost/domain/schemas';
import type { LocalDate } from '@pennyfrost/domain/time';

/** What the tariff form starts with: this tariff's rates, or blanks. */
export const tariffValues = (tariff: Tariff | undefined, validFrom: LocalDate) => ({
  unitRatePence: String(tariff?.unitRatePence ?? ''),
  standingChargePencePerDay: String(tariff?.standingChargePencePerDay ?? ''),
  vatPercent: String(tariff?.vatPercent ?? DEFAULT_VAT_PERCENT),
  validFrom,
  hasNightRate: Boolean(tariff?.nightStart),
  nightRatePence: String(tariff?.nightRatePence ?? ''),
  nightStart: tariff?.nightStart ?? '00:00',
  nightEnd: tariff?.nightEnd ?? '07:00',
  hasLevy: Boolean(tariff?.levyPence),
  levyPence: String(tariff?.levyPence ?? ''),
});
export type TariffValues = ReturnType<typeof tariffValues>;

/** The server's own rules, applied to the parts of the form that are switched on. */
export const tariffValuesSchema = {
  validate: (values: TariffValues, options?: ValidateOptions) =>
    tariffForm.validate(
      {
        ...values,
        ...(!values.hasNightRate && { nightRatePence: null, nightStart: null, nightEnd: null }),
        ...(!values.hasLevy && { levyPence: null }),
      },
      options,
    ),
};
