import type { Tariff } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { tariffValues, useRemoveTariffMutation } from '~features/Tariffs';
import { ConfirmPill, Form, FormActions } from '~ui/components';
import { useGo } from '~ui/hooks';

import { TariffFields } from './TariffFields';
import { useTariffForm } from './useTariffForm';

export function TariffCorrection({ tariff, isOnly }: { tariff: Tariff; isOnly: boolean }) {
  const go = useGo();
  const [removeTariff] = useRemoveTariffMutation();
  const form = useTariffForm(tariffValues(tariff, tariff.validFrom), go.back, tariff.validFrom);

  async function remove() {
    await removeTariff(tariff).unwrap();
    form.resetForm();
    go.back();
  }

  return (
    <Form form={form}>
      <TariffFields startHint={t('tariff.start.reprices')} />
      <FormActions>
        <ConfirmPill
          label={t('common.remove')}
          title={t('tariff.remove.title')}
          message={t(isOnly ? 'tariff.remove.onlyMessage' : 'tariff.remove.message')}
          confirmLabel={t('tariff.remove.confirm')}
          onConfirm={remove}
        />
      </FormActions>
    </Form>
  );
}
