import { accountsScreens } from './accounts';
import { alertsScreens } from './alerts';
import { dashboardScreens } from './dashboard';
import { insightsScreens } from './insights';
import { monitoringScreens } from './monitoring';
import type { ScreenDefinition } from './ScreenDefinition';
import { sensorsScreens } from './sensors';
import { setupScreens } from './setup';

export type { ScreenDefinition };

/** The app opens on the first screen of the stage that the person has reached. */
export const screens: ScreenDefinition[] = [
  ...dashboardScreens,
  ...monitoringScreens,
  ...alertsScreens,
  ...accountsScreens,
  ...setupScreens,
  ...sensorsScreens,
  ...insightsScreens,
];
