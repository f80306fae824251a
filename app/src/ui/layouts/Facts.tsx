import type { PropsWithChildren } from 'react';

import { space } from '~common/theme';

import { Row } from './Row';

/** Short facts along a line, running on to the next when there is no room. */
export function Facts({ children }: PropsWithChildren) {
  return (
    <Row wrap style={{ columnGap: space.m, rowGap: space.xs }}>
      {children}
    </Row>
  );
}
