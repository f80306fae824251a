import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';

import { space } from '~common/theme';
import { t } from '~common/translations';
import type { TariffValues } from '~features/Tariffs';
import { DateField, FieldRow, SwitchField, TextField } from '~ui/components';
import { FieldGroup, Group, Stack } from '~ui/layouts';

import { RateField } from './RateField';

/** `startHint` says what will become of the days before the start date. */
export function TariffFields({ startHint }: { startHint: string }) {
  const { hasNightRate, hasLevy } = useFormikContext<TariffValues>().values;

  return (
    <>
      <FieldGroup title={t('tariff.rates')}>
        <RateField name="unitRatePence" hint={t('tariff.hints.unitRate')} />
        <RateField name="standingChargePencePerDay" hint={t('tariff.hints.standingCharge')} />
        <RateField name="vatPercent" hint={t('tariff.hints.vat')} />
        <DateField name="validFrom" label={t('tariff.fields.validFrom')} hint={startHint} />
      </FieldGroup>
      <Group title={t('tariff.extras')}>
        <SwitchField
          name="hasNightRate"
          icon="weather-night"
          label={t('tariff.fields.hasNightRate')}
          detail={t('tariff.hints.night')}
        />
        {hasNightRate && (
          <Stack style={styles.revealed}>
            <RateField name="nightRatePence" />
            <FieldRow>
              {(['nightStart', 'nightEnd'] as const).map((name) => (
                <TextField
                  key={name}
                  name={name}
                  label={t(`tariff.fields.${name}`)}
                  keyboardType="numbers-and-punctuation"
                />
              ))}
            </FieldRow>
          </Stack>
        )}
        <SwitchField
          name="hasLevy"
          icon="leaf"
          label={t('tariff.fields.hasLevy')}
          detail={t('tariff.hints.levy')}
        />
        {hasLevy && (
          <Stack style={styles.revealed}>
            <RateField name="levyPence" />
          </Stack>
        )}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ revealed: { padding: space.l, paddingTop: 0 } });
