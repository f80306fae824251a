import { getIn, useField, useFormikContext } from 'formik';

import type { Refusal } from './useSaveForm';

export const useRefusal = () => useFormikContext().status as Refusal | undefined;

/** One field of the enclosing form. The server's objection to a value stands until it changes. */
export function useFormField<Value>(name: string) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<Value>(name);
  const refusal = useRefusal();
  const objection =
    getIn(refusal?.values, name) === value ? refusal?.error.fields[name] : undefined;

  return {
    value,
    error: (touched ? error : undefined) ?? objection,
    change: (next: Value) => void setValue(next),
    leave: () => void setTouched(true),
  };
}
