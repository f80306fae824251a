import { Children, type PropsWithChildren } from 'react';

import { Row, Stack } from '~ui/layouts';

/** Sets short fields side by side, in equal widths. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <Row align="flex-start">
      {Children.map(children, (field) => (
        <Stack grow>{field}</Stack>
      ))}
    </Row>
  );
}
