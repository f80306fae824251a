import type { InferType } from 'yup';

import { timezoneField } from './calendarFields';
import { form } from './form';
import { nameField } from './textFields';

export const siteForm = form({ name: nameField(), timezone: timezoneField().nullable() });
export type SiteForm = InferType<typeof siteForm>;

export const feedKeyForm = form({ name: nameField() });
export type FeedKeyForm = InferType<typeof feedKeyForm>;
