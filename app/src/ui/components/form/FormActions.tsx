import { useFormikContext, type FormikValues } from 'formik';
import type { PropsWithChildren } from 'react';

import { t } from '~common/translations';
import { Row, Stack } from '~ui/layouts';

import { Pill, type PillProps } from '../controls';
import { ErrorText } from '../feedback';
import { useRefusal } from './useFormField';

interface FormActionsProps
  extends PropsWithChildren, Partial<Pick<PillProps, 'label' | 'icon' | 'danger'>> {
  /** Stretches the button across the form, with any other actions below it. */
  wide?: boolean;
}

/** Why the form was not saved, the button that saves it and, as children, any other actions. */
export function FormActions({
  label = t('common.save'),
  wide,
  children,
  ...pill
}: FormActionsProps) {
  const { submitForm, isSubmitting, isValid, submitCount, values } =
    useFormikContext<FormikValues>();
  const error = useRefusal()?.error;
  const fieldIsMarked =
    (submitCount > 0 && !isValid) ||
    Object.keys(error?.fields ?? {}).some((name) => name in values);
  // `wide` is used on short forms, where the invalid field is already visible.
  const fieldErrorHint = wide ? undefined : t('form.checkFields');
  const submit = (
    <Pill {...pill} label={label} busy={isSubmitting} onPress={() => void submitForm()} />
  );

  return (
    <Stack>
      <ErrorText message={fieldIsMarked ? fieldErrorHint : error?.message} />
      {wide ? (
        <>
          {submit}
          {children}
        </>
      ) : (
        <Row justify="space-between" wrap>
          <Row>{children}</Row>
          {submit}
        </Row>
      )}
    </Stack>
  );
}
