import type { Appliance } from '@pennyfrost/domain/api';
import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';
import { isoTime, MINUTE } from '@pennyfrost/domain/time';

import { startStandIn } from '~test/standIn';

import { createFeedKey, createOrganisation, feedTo, signedInAs } from '../client';
import { oldestFirst, type SentReading } from '../kitchen';
import { playReadings } from '../replay/playReadings';
import { alertHistory } from '../replay/replay';
import { getTimestamp } from './findRuns';
import { SPLICE_DURATION_MS, type Splice } from './splices';

/** Off the 30-second and 5-minute grids, so that no scheduled check coincides with a deadline. */
const COMMON_SPLICE_TIME = Date.parse('2027-02-01T12:01:07Z');

/**
 * Plays each splice as its own appliance, time-shifted so that all faults start together.
 * Returns when each urgent alert opened, in the recording's time, or Infinity if none did.
 */
export async function runSplices(
  recording: SentReading[],
  { type, minC, maxC }: Appliance,
  splices: Splice[],
) {
  const standIn = await startStandIn({ startAt: COMMON_SPLICE_TIME - 1 });
  try {
    const owner = signedInAs(standIn, 'study@example.com');
    const { site } = await createOrganisation(owner, 'Study', 'Study');
    const feed = feedTo(standIn.url, await createFeedKey(owner, site.id));
    const faultReadings: SentReading[] = [];

    for (const [index, splice] of splices.entries()) {
      const shiftReading = (reading: SentReading): SentReading => ({
        ...reading,
        sensorId: `${reading.kind}-${index}`,
        ts: isoTime(getTimestamp(reading) - splice.spliceAt + COMMON_SPLICE_TIME),
      });
      const history = recording
        .filter((reading) => getTimestamp(reading) < splice.spliceAt)
        .map(shiftReading);
      const sensorFields = Object.fromEntries(
        history.map(({ kind, sensorId }) => [SENSOR_FIELDS[kind], sensorId]),
      );
      await owner.post(`/sites/${site.id}/appliances`, {
        name: `Unit ${index}`,
        type,
        minC,
        maxC,
        ...sensorFields,
      });
      await feed(history);
      faultReadings.push(...splice.faultReadings.map(shiftReading));
    }

    await playReadings(standIn, feed, faultReadings.sort(oldestFirst), { batch: MINUTE });
    await standIn.advanceTo(COMMON_SPLICE_TIME + SPLICE_DURATION_MS);

    const urgentAlerts = (await alertHistory(owner, site.id)).filter(
      ({ state, severity }) => state === 'open' && severity === 'urgent',
    );
    return splices.map((splice, index) => {
      const alert = urgentAlerts.find(({ applianceName }) => applianceName === `Unit ${index}`);
      const delayMs = alert ? Date.parse(alert.openedAt) - COMMON_SPLICE_TIME : Infinity;
      return { ...splice, openedAt: splice.spliceAt + delayMs };
    });
  } finally {
    await standIn.stop();
  }
}
