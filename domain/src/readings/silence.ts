import { MINUTE, SECOND } from '../time';

/** Older than this, a reading is shown greyed, whatever its sensor's rhythm. */
export const RECENT_FOR = 10 * MINUTE;

const INTERVALS_OF_GRACE = 2.5;

const silenceLimit = (least: number) => (intervalSeconds: number | null) =>
  Math.max(least, INTERVALS_OF_GRACE * (intervalSeconds ?? 0) * SECOND);

/** How long any sensor may be silent before it is offline and its last value stops holding. */
export const offlineLimit = silenceLimit(30 * MINUTE);

/** How long a plug may be silent before its appliance counts as having no power. */
export const silentPlugLimit = silenceLimit(10 * MINUTE);
