import type { ScreenDefinition } from '../ScreenDefinition';
import { DashboardScreen } from './DashboardScreen';

export const dashboardScreens: ScreenDefinition[] = [
  { name: 'Dashboard', component: DashboardScreen, path: 'dashboard' },
];
