import type { ScreenDefinition } from '../ScreenDefinition';
import { AlertsScreen } from './AlertsScreen';

export const alertsScreens: ScreenDefinition[] = [
  { name: 'Alerts', component: AlertsScreen, path: 'alerts' },
];
