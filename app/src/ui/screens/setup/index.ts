import type { ScreenDefinition } from '../ScreenDefinition';
import { ApplianceEditScreen } from './ApplianceEditScreen';
import { AppliancePauseScreen } from './AppliancePauseScreen';
import { FeedKeysScreen } from './FeedKeysScreen';
import { ReportsScreen } from './ReportsScreen';
import { SiteEditScreen } from './SiteEditScreen';
import { SitesScreen } from './SitesScreen';
import { TariffEditScreen } from './TariffEditScreen';
import { TariffScreen } from './TariffScreen';

const ofAppliance = { under: 'Appliances', needs: 'configure' } as const;
const ofSettings = { under: 'Settings', needs: 'configure' } as const;

export const setupScreens: ScreenDefinition[] = [
  {
    name: 'ApplianceEdit',
    component: ApplianceEditScreen,
    path: 'appliances/edit/:applianceId?',
    ...ofAppliance,
  },
  {
    name: 'AppliancePause',
    component: AppliancePauseScreen,
    path: 'appliances/pause/:applianceId',
    ...ofAppliance,
  },
  { name: 'Tariff', component: TariffScreen, path: 'tariff', ...ofSettings },
  { name: 'TariffEdit', component: TariffEditScreen, path: 'tariff/:validFrom', ...ofSettings },
  { name: 'Sites', component: SitesScreen, path: 'sites', ...ofSettings },
  { name: 'SiteEdit', component: SiteEditScreen, path: 'sites/edit/:siteId?', ...ofSettings },
  { name: 'FeedKeys', component: FeedKeysScreen, path: 'feed-keys', ...ofSettings },
  { name: 'Reports', component: ReportsScreen, path: 'reports', under: 'Dashboard' },
];
