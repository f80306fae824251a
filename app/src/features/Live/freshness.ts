import type { LiveAppliance } from '@pennyfrost/domain/api';
import { RECENT_FOR } from '@pennyfrost/domain/readings';

export const isRecent = (at: string | null, now: number) =>
  at !== null && now - Date.parse(at) <= RECENT_FOR;

/** When any of the appliance's sensors last spoke. */
export const lastHeard = ({ tempAt, powerAt, doorAt }: LiveAppliance) =>
  [tempAt, powerAt, doorAt]
    .filter((at) => at !== null)
    .sort()
    .at(-1) ?? null;
