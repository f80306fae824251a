import { formatDuration } from '../format';
import { silentPlugLimit } from '../readings';
import { MINUTE } from '../time';

export const OUTAGE = {
  /** Sensors report at different moments, so the first to be missed waits for the rest. */
  suspectedAfter: 5 * MINUTE,
  certainAfter: 10 * MINUTE,
  longAfter: 90 * MINUTE,
  /** Once a site is back, its units have this long to be heard before each is reported. */
  restartWithin: 6 * MINUTE,
};

export interface HeardSensor {
  applianceId: string;
  intervalSeconds: number | null;
  heardAt: number;
}

export interface SiteSilence {
  since: number;
  isCertain: boolean;
  /** With several appliances, one message stands for all of their alerts. */
  isSeveral: boolean;
}

const countAppliances = (sensors: HeardSensor[]) =>
  new Set(sensors.map((each) => each.applianceId)).size;

/** A site is not silent merely because the sensors that still work are slow by design. */
export function siteSilence(sensors: HeardSensor[], now: number): SiteSilence | undefined {
  const since = sensors.reduce((latest, { heardAt }) => Math.max(latest, heardAt), 0);
  const certainAt = since + OUTAGE.certainAfter;
  const missed = sensors.filter(
    ({ heardAt, intervalSeconds }) =>
      Math.max(now, certainAt) - heardAt >= silentPlugLimit(intervalSeconds),
  );
  const isSeveral = countAppliances(sensors) > 1;
  const isSilent =
    now - since >= OUTAGE.suspectedAfter && countAppliances(missed) >= (isSeveral ? 2 : 1);
  return isSilent ? { since, isCertain: now >= certainAt, isSeveral } : undefined;
}

export const outageIssue = (silentFor: number) =>
  silentFor < OUTAGE.longAfter ? 'outage' : 'long_outage';

export function outageWords(siteName: string, silentFor: number) {
  const silence = `No sensor at ${siteName} has been heard for ${formatDuration(silentFor)}`;
  return outageIssue(silentFor) === 'outage'
    ? {
        title: `Power or internet is down at ${siteName}`,
        body: `${silence}. Check the power first, then the router and the sensor gateway. Keep the doors shut.`,
      }
    : {
        title: `${siteName} is still silent`,
        body: `${silence}, so its power or internet is down. Have someone go and check, and probe the food.`,
      };
}
