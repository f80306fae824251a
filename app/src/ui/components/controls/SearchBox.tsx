import { TextInput } from 'react-native-paper';

import { t } from '~common/translations';

interface SearchBoxProps {
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ value, onChange }: SearchBoxProps) {
  return (
    <TextInput
      mode="outlined"
      label={t('common.search')}
      accessibilityLabel={t('common.search')}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
    />
  );
}
