import type { LiveAppliance } from '@pennyfrost/domain/api';
import { formatDuration } from '@pennyfrost/domain/format';
import { RECENT_FOR } from '@pennyfrost/domain/readings';

import { formatAge } from '~features/Clock';

/** All that depends on the time. Primitives, so a clock tick re-renders only the tiles it changes. */
export interface Freshness {
  /** Of the newest reading from any sensor. Null if none is recent. */
  age: string | null;
  doorOpenDuration: string | null;
  isTempRecent: boolean;
  isPowerRecent: boolean;
  isDoorRecent: boolean;
}

/** `now` is by the server's clock. */
export function getFreshness(live: LiveAppliance, now: number): Freshness {
  const { tempAt, powerAt, doorAt, doorOpenSince } = live;
  const isRecent = (time: string | null) => time !== null && now - Date.parse(time) <= RECENT_FOR;
  const newestAt = [tempAt, powerAt, doorAt].filter(isRecent).sort().at(-1);

  return {
    age: newestAt ? formatAge(newestAt, now) : null,
    doorOpenDuration: doorOpenSince && formatDuration(now - Date.parse(doorOpenSince)),
    isTempRecent: isRecent(tempAt),
    isPowerRecent: isRecent(powerAt),
    isDoorRecent: isRecent(doorAt),
  };
}
