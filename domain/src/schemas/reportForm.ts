import { string, type InferType } from 'yup';

import { dayCount } from '../time';
import { dateField } from './calendarFields';
import { form } from './form';

const LONGEST_REPORT_DAYS = 731;

const dateFields = {
  from: dateField('first date').required('Enter the first date.'),
  to: dateField('last date')
    .required('Enter the last date.')
    .test((to, { parent: { from }, createError }) => {
      const days = typeof from === 'string' ? dayCount({ from, to }) : NaN;
      if (days < 1) return createError({ message: 'The last date cannot be before the first.' });
      return days > LONGEST_REPORT_DAYS
        ? createError({ message: 'One report covers up to two years. Choose closer dates.' })
        : true;
    }),
};

export const reportForm = form(dateFields);

export const temperatureRecordForm = form({
  ...dateFields,
  applianceId: string().typeError('Name one appliance.').uuid('That is not an appliance ID.'),
});
export type TemperatureRecordForm = InferType<typeof temperatureRecordForm>;
