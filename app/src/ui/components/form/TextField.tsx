import { useFormikContext } from 'formik';
import { Platform } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFormField } from './useFormField';

type TextFieldProps = FieldProps & Omit<TextInputProps, 'label' | 'value' | 'error'>;

export function TextField({ name, label, hint, ...input }: TextFieldProps) {
  const { submitForm } = useFormikContext();
  const { value, error, change, leave } = useFormField<string>(name);

  return (
    <FieldFrame error={error} hint={hint}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        value={value}
        error={error !== undefined}
        onChangeText={change}
        // Passing through an empty field is no mistake; saving with it empty is.
        onBlur={value ? leave : undefined}
        onSubmitEditing={input.multiline ? undefined : () => void submitForm()}
        {...input}
      />
    </FieldFrame>
  );
}

// The decimal keypad of an iPhone, in Safari too, has no minus sign.
const signedKeypad = Platform.select<TextInputProps['keyboardType']>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
});

/** Holds the text as typed; the form's schema reads the number from it. */
export function NumberField({ signed, ...field }: TextFieldProps & { signed?: boolean }) {
  const keyboardType = signed ? signedKeypad : 'decimal-pad';
  return <TextField keyboardType={keyboardType} autoCorrect={false} {...field} />;
}
