import type { Me } from '@pennyfrost/domain/api';
import { DEFAULT_TIMEZONE, addDays, dayStart, localDate } from '@pennyfrost/domain/time';

import type { StandIn } from '~test/standIn';

import { signedInAs } from '../client';
import { HISTORY_DAYS, LOGINS } from './business';
import { fillHistory } from './fillHistory';
import { openKitchens, type SiteKitchen } from './openKitchens';
import { setUpBusiness, type Business } from './setUpBusiness';
import { storyFrom } from './story';

/**
 * Founds the sample business if it is missing, and fills its history up to the stand-in's time,
 * by winding the clock back. Gives the kitchens, ready to carry on.
 */
export async function bringUpToDate(
  standIn: StandIn,
  stopped?: AbortSignal,
): Promise<SiteKitchen[]> {
  const { clock } = standIn;
  const now = clock.now();
  const owner = signedInAs(standIn, LOGINS.owner);

  let businesses: Business[] = (await owner.get<Me>('/me')).data.memberships.filter(
    ({ role }) => role !== 'viewer',
  );
  if (businesses.length === 0) {
    const firstDay = addDays(localDate(now, DEFAULT_TIMEZONE), -HISTORY_DAYS);
    clock.jumpTo(dayStart(firstDay, DEFAULT_TIMEZONE));
    businesses = [await setUpBusiness(standIn, owner)];
  }

  for (const business of businesses) {
    const kitchens = await openKitchens(owner, business);
    if (kitchens.length === 0) continue;
    const { watched } = storyFrom(Date.parse(business.organisation.createdAt));
    clock.jumpTo(Math.min(now, ...kitchens.map(({ startAt }) => startAt)));
    await fillHistory(standIn, kitchens, watched, now, stopped);
    return kitchens;
  }
  return [];
}
