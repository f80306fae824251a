import type { InferType } from 'yup';

import { dayCount } from '../time';
import { dateField } from './calendarFields';
import { form } from './form';

export const reportForm = form({
  from: dateField('first date').required('Enter the first date.'),
  to: dateField('last date')
    .required('Enter the last date.')
    .test(
      'order',
      'The last date cannot be before the first.',
      (to, { parent }) => typeof parent.from !== 'string' || !(dayCount({ ...parent, to }) < 1),
    ),
});
export type ReportForm = InferType<typeof reportForm>;
