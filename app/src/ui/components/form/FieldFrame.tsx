import type { PropsWithChildren } from 'react';

import { Stack } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { ErrorText } from '../feedback';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends PropsWithChildren {
  error: string | undefined;
  hint: string | undefined;
}

export function FieldFrame({ error, hint, children }: FieldFrameProps) {
  return (
    <Stack gap="xs">
      {children}
      <ErrorText message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
