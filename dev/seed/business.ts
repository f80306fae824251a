import type { Role } from '@pennyfrost/domain/access';
import { HOUR } from '@pennyfrost/domain/time';

import { unit, type Unit } from '../kitchen';

export const BUSINESS_NAME = 'Larkfield Bakery';

export const HISTORY_DAYS = 60;

export const LOGINS = {
  owner: 'owner@example.com',
  admin: 'admin@example.com',
  viewer: 'viewer@example.com',
} satisfies Record<Role, string>;

export interface SitePlan {
  name: string;
  tariff: object;
  units: Unit[];
}

export const SITES: [SitePlan, SitePlan] = [
  {
    name: 'High Street',
    tariff: { unitRatePence: 27.4, standingChargePencePerDay: 62, vatPercent: 20 },
    units: [
      unit('Walk-in freezer', 'freezer', { runWatts: 980 }),
      unit('Cake display', 'display_fridge'),
      unit('Gelato counter', 'ice_cream_display'),
      unit('Dairy fridge', 'chilled_fridge'),
      unit('Dough fridge', 'chilled_fridge', { runWatts: 340, openingsPerHour: 4 }),
      unit('Sandwich counter', 'prep_counter'),
    ],
  },
  {
    name: 'Station Kiosk',
    tariff: {
      unitRatePence: 30.2,
      standingChargePencePerDay: 48,
      vatPercent: 5,
      nightRatePence: 17.5,
      nightStart: '00:30',
      nightEnd: '07:30',
    },
    units: [
      unit('Drinks chiller', 'display_fridge', { runWatts: 390 }),
      unit('Milk fridge', 'chilled_fridge', { runWatts: 150 }),
      unit('Pastry freezer', 'freezer', {
        runWatts: 310,
        defrost: { offset: 4 * HOUR, peakC: -14, heaterWatts: 260 },
      }),
    ],
  },
];
