import { FormikProvider, type FormikContextType } from 'formik';
import type { PropsWithChildren } from 'react';

import { useDraft } from '~ui/hooks';

interface FormProps<Values> extends PropsWithChildren {
  form: FormikContextType<Values>;
  /** Leave without a question, for choices that are quick to make again. */
  disposable?: boolean;
}

/** A form on a screen. Leaving the screen with unsaved changes asks first. */
export function Form<Values>({ form, disposable, children }: FormProps<Values>) {
  useDraft(form.dirty && !disposable, form.resetForm);
  return <FormikProvider value={form}>{children}</FormikProvider>;
}
