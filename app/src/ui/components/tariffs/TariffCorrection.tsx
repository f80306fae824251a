import type { Tariff } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { tariffValues, useRemoveTariffMutation } from '~features/Tariffs';
import { ConfirmCard, Form, FormActions, Pill } from '~ui/components';
import { useDisclosure, useGo } from '~ui/hooks';

import { TariffFields } from './TariffFields';
import { useTariffForm } from './useTariffForm';

export function TariffCorrection({ tariff, isOnly }: { tariff: Tariff; isOnly: boolean }) {
  const go = useGo();
  const question = useDisclosure();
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
        <Pill kind="text" danger label={t('common.remove')} onPress={question.open} />
      </FormActions>
      {question.isOpen && (
        <ConfirmCard
          title={t('tariff.remove.title')}
          message={t(isOnly ? 'tariff.remove.onlyMessage' : 'tariff.remove.message')}
          confirmLabel={t('tariff.remove.confirm')}
          danger
          onConfirm={remove}
          onClose={question.close}
        />
      )}
    </Form>
  );
}
