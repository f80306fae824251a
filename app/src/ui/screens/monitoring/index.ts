import type { ScreenDefinition } from '../ScreenDefinition';
import { ApplianceDetailScreen } from './ApplianceDetailScreen';
import { AppliancesScreen } from './AppliancesScreen';
import { LiveScreen } from './LiveScreen';

export const monitoringScreens: ScreenDefinition[] = [
  { name: 'Appliances', component: AppliancesScreen, path: 'appliances' },
  { name: 'Live', component: LiveScreen, path: 'live' },
  {
    name: 'ApplianceDetail',
    component: ApplianceDetailScreen,
    path: 'appliances/:applianceId',
    under: 'Appliances',
  },
];
