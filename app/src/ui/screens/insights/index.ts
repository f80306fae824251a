import type { ScreenDefinition } from '../ScreenDefinition';
import { AllSitesScreen } from './AllSitesScreen';
import { SavingsScreen } from './SavingsScreen';

export const insightsScreens: ScreenDefinition[] = [
  { name: 'Savings', component: SavingsScreen, path: 'savings', under: 'Dashboard' },
  { name: 'AllSites', component: AllSitesScreen, path: 'overview', under: 'Dashboard' },
];
