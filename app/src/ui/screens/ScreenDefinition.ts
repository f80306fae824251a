import type { Action } from '@pennyfrost/domain/access';
import type { ComponentType } from 'react';

import type { ScreenName, TabName } from '~common/navigation';
import type { Stage } from '~features/CurrentSite';

export interface ScreenDefinition {
  name: ScreenName;
  component: ComponentType;
  /** Its link below /app, such as `appliances/:applianceId`. Other params go in the query. */
  path: string;
  /** The tab that stays lit, and that Back leads to after a deep link. Tabs have none. */
  under?: TabName;
  /** Roles that may not do this are refused the screen. */
  needs?: Action;
  /** For the screens that come before membership of an organisation. */
  stage?: Stage;
}
