import type { LocalDate } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { tariffValuesSchema, useSaveTariffMutation, type TariffValues } from '~features/Tariffs';
import { useSaveForm } from '~ui/components';
import { useNotice } from '~ui/hooks';

export function useTariffForm(
  initialValues: TariffValues,
  leave: () => void,
  replaces?: LocalDate,
) {
  const siteId = useSite().id;
  const notice = useNotice();
  const [saveTariff] = useSaveTariffMutation();

  return useSaveForm({
    initialValues,
    schema: tariffValuesSchema,
    save: (tariff) => saveTariff({ ...tariff, siteId, replaces }).unwrap(),
    onSaved() {
      notice(t('tariff.saved'));
      leave();
    },
  });
}
