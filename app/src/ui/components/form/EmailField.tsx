import type { ComponentProps } from 'react';

import { t } from '~common/translations';

import { TextField } from './TextField';

export function EmailField(field: Partial<ComponentProps<typeof TextField>>) {
  return (
    <TextField
      name="email"
      label={t('signIn.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...field}
    />
  );
}
