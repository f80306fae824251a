import { Children, type PropsWithChildren } from 'react';

import { Stack } from './Stack';
import { useLayout } from './useLayout';

/** Sets its children side by side on a tablet, and one under another on a phone. */
export function Columns({ children }: PropsWithChildren) {
  const { isTablet } = useLayout();
  return (
    <Stack style={isTablet && { flexDirection: 'row' }}>
      {Children.map(children, (child) => child && <Stack grow={isTablet}>{child}</Stack>)}
    </Stack>
  );
}
