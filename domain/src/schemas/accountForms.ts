import type { InferType } from 'yup';

import { ROLES } from '../access';
import { timezoneField } from './calendarFields';
import { form } from './form';
import { choiceField, nameField, typedText } from './textFields';

const MAX_EMAIL_LENGTH = 254;
const NOT_AN_ADDRESS = 'Enter an e-mail address such as sam@example.com.';

export const emailField = () =>
  typedText('e-mail address', (text) => text.toLowerCase())
    .required('Enter an e-mail address.')
    .max(MAX_EMAIL_LENGTH, NOT_AN_ADDRESS)
    .email(NOT_AN_ADDRESS)
    // yup alone accepts "sam@example", which is nearly always a slip.
    .matches(/\.[^.@]{2,}$/, { message: NOT_AN_ADDRESS, excludeEmptyString: true });

export const emailForm = form({ email: emailField() });
export type EmailForm = InferType<typeof emailForm>;

export const codeField = () =>
  typedText('code', (text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .required('Enter the code from the e-mail.')
    .matches(/^\d{6}$/, { message: 'The code has six digits.', excludeEmptyString: true });

export const codeForm = form({ email: emailField(), code: codeField() });
export type CodeForm = InferType<typeof codeForm>;

export const organisationForm = form({
  name: nameField('organisation name'),
  siteName: nameField('site name'),
  timezone: timezoneField().nullable(),
});
export type OrganisationForm = InferType<typeof organisationForm>;

/** Ownership is handed over, never given by invitation. */
export const INVITED_ROLES = ['viewer', 'admin'] as const;

export const invitationForm = form({
  email: emailField(),
  role: choiceField('role', INVITED_ROLES),
});
export type InvitationForm = InferType<typeof invitationForm>;

export const roleForm = form({ role: choiceField('role', ROLES) });
