import type { Tariff } from '@pennyfrost/domain/api';
import { tariffOn } from '@pennyfrost/domain/energy';
import { formatDate } from '@pennyfrost/domain/format';
import type { LocalDate } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { tariffValues } from '~features/Tariffs';
import { Form, FormActions, Pill } from '~ui/components';
import { useGo, useToday } from '~ui/hooks';

import { TariffFields } from './TariffFields';
import { useTariffForm } from './useTariffForm';

function describeStart(tariffs: Tariff[], start: LocalDate): string {
  const next = tariffs.find(({ validFrom }) => validFrom >= start);
  if (!next) return t(tariffs.length === 0 ? 'tariff.start.first' : 'tariff.start.latest');
  const date = formatDate(next.validFrom);
  return t(next.validFrom === start ? 'tariff.start.replaces' : 'tariff.start.until', { date });
}

/** Starts from today's rates, since a new contract seldom changes all of them. */
export function NewTariff({ tariffs, firstRun }: { tariffs: Tariff[]; firstRun: boolean }) {
  const go = useGo();
  const today = useToday();
  const leave = firstRun ? () => go.resetTo('Dashboard') : go.back;
  const form = useTariffForm(tariffValues(tariffOn(tariffs, today), today), leave);

  function skip() {
    form.resetForm();
    leave();
  }

  return (
    <Form form={form}>
      <TariffFields startHint={describeStart(tariffs, form.values.validFrom)} />
      <FormActions>
        {firstRun && <Pill kind="text" label={t('tariff.skip')} onPress={skip} />}
      </FormActions>
    </Form>
  );
}
