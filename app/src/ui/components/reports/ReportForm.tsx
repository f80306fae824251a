import { Platform } from 'react-native';
import type { ValidateOptions } from 'yup';

import type { Appliance } from '@pennyfrost/domain/api';
import { formatDateRange } from '@pennyfrost/domain/format';
import type { Report } from '@pennyfrost/domain/reports';
import { temperatureRecordForm } from '@pennyfrost/domain/schemas';
import type { DateRange } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { reportPeriods, reportRange, type ReportPeriod } from '~features/Reports';
import { ChoiceField, DateField, Form, FormActions, useSaveForm } from '~ui/components';
import { useToday } from '~ui/hooks';
import { Columns, FieldGroup } from '~ui/layouts';

import { ReportChoice } from './ReportChoice';
import { ReportProgress } from './ReportProgress';
import { useReportSharing } from './useReportSharing';

interface ReportValues extends DateRange {
  report: Report;
  /** Null where the dates are chosen one by one. */
  period: ReportPeriod | null;
  applianceId: string | null;
}

interface ReportFormProps {
  appliances: Appliance[];
  applianceId?: string;
}

const periodOptions = [
  ...reportPeriods.map((period) => ({ value: period, label: t(`reports.periods.${period}`) })),
  { value: null, label: t('reports.periods.chosen') },
];

const action =
  Platform.OS === 'web'
    ? ({ label: t('reports.download'), icon: 'download' } as const)
    : ({ label: t('reports.share'), icon: 'share-variant' } as const);

export function ReportForm({ appliances, applianceId }: ReportFormProps) {
  const today = useToday();
  const { share, bytesSoFar } = useReportSharing();

  const paramsOf = ({ report, period, from, to, applianceId: id }: ReportValues) => ({
    ...(period ? reportRange(period, today) : { from, to }),
    ...(report !== 'costs.csv' && id && { applianceId: id }),
  });
  const initialValues: ReportValues = {
    report: 'temperature.pdf',
    period: '30d',
    from: reportRange('30d', today).from,
    to: today,
    applianceId: appliances.find(({ id }) => id === applianceId)?.id ?? null,
  };
  const form = useSaveForm({
    initialValues,
    schema: {
      validate: (values: ReportValues, options?: ValidateOptions) =>
        temperatureRecordForm.validate(paramsOf(values), options),
    },
    save: (params, { report }) => share(report, params),
  });
  const { report, period } = form.values;

  return (
    <Form form={form} disposable>
      <ReportChoice />
      <FieldGroup title={t('reports.covering')}>
        {report !== 'costs.csv' && (
          <ChoiceField
            name="applianceId"
            label={t('reports.appliances')}
            options={[
              { value: null, label: t('reports.allAppliances') },
              ...appliances.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        )}
        <ChoiceField
          name="period"
          label={t('reports.dates')}
          hint={period ? formatDateRange(reportRange(period, today), 'D MMM YYYY') : undefined}
          options={periodOptions}
        />
        {period === null && (
          <Columns>
            <DateField name="from" label={t('reports.from')} max={today} />
            <DateField name="to" label={t('reports.to')} max={today} />
          </Columns>
        )}
      </FieldGroup>
      <FormActions wide {...action}>
        {form.isSubmitting && <ReportProgress bytes={bytesSoFar} />}
      </FormActions>
    </Form>
  );
}
