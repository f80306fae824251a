import { useFormik, yupToFormErrors, type FormikValues } from 'formik';
import { useRef } from 'react';

import { toApiError, type ApiError } from '~common/api';

/** Why the last save failed, and what was in the form then. Kept as Formik's `status`. */
export interface Refusal {
  error: ApiError;
  values: FormikValues;
}

interface SaveFormOptions<Values, Parsed, Saved> {
  initialValues: Values;
  /** The yup schema that the server also uses. */
  schema: { validate(values: unknown, options?: { abortEarly: boolean }): Promise<Parsed> };
  save: (parsed: Parsed, typed: Values) => Promise<Saved>;
  onSaved?: (saved: Saved) => void;
}

export function useSaveForm<Values extends FormikValues, Parsed, Saved>(
  options: SaveFormOptions<Values, Parsed, Saved>,
) {
  const { initialValues, schema, save, onSaved } = options;
  const saving = useRef<Promise<void>>(undefined);

  return useFormik<Values>({
    initialValues,
    validate: (values) =>
      schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors),

    onSubmit(values, { resetForm, setStatus }) {
      const attempt = async () => {
        setStatus(undefined);
        const saved = await save(await schema.validate(values), values);
        resetForm({ values });
        onSaved?.(saved);
      };
      // A second tap joins the save that is under way.
      saving.current ??= attempt()
        .catch((error: unknown) =>
          setStatus({ error: toApiError(error), values } satisfies Refusal),
        )
        .finally(() => (saving.current = undefined));
      return saving.current;
    },
  });
}
