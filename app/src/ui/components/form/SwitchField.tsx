import { SwitchRow, type SwitchRowProps } from '../rows';
import { useFormField } from './useFormField';

type SwitchFieldProps = Omit<SwitchRowProps, 'value' | 'onChange'> & { name: string };

export function SwitchField({ name, ...row }: SwitchFieldProps) {
  const { value, change } = useFormField<boolean>(name);
  return <SwitchRow {...row} value={value} onChange={change} />;
}
