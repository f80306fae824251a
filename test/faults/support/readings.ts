import { HOUR, MINUTE } from '@pennyfrost/domain/time';

import { feedTo, signedInAs } from '~dev/client';
import { createKitchen } from '~dev/kitchen';
import { startStandIn } from '~test/standIn';
import { door, every, power, temp } from '~test/support';

import { createSite, OWNER, UNITS } from './site';

const NOW = Date.now();
const FROM = NOW - 18 * HOUR;

export const createHealthyReadings = (time: number) =>
  UNITS.flatMap(({ appliance }) => [
    temp(appliance.tempSensorId, time, 3),
    door(appliance.doorSensorId, time, false),
    power(appliance.plugSensorId, time, 12, { relayOn: true }),
  ]);

export const createRelayOffReading = ({ appliance }, time: number) =>
  power(appliance.plugSensorId, time, 0, { relayOn: false });

const kitchen = createKitchen({ units: UNITS, startAt: FROM });
const BACKLOG = every(15 * MINUTE, FROM, FROM + 12 * HOUR - 1, (time) =>
  kitchen.readingsUntil(time),
);

/** A backlog that spans last midnight, with one relay-off reading per unit at equal intervals. */
export function createBatches(now: number) {
  const postsPerUnit = BACKLOG.length / UNITS.length;
  return BACKLOG.map((readings, index) => {
    const failing = UNITS[(index + 1) / postsPerUnit - 1];
    return failing ? [...readings, createRelayOffReading(failing, now)] : readings;
  });
}

async function runWithoutFaults() {
  const standIn = await startStandIn({ startAt: NOW });
  try {
    const site = await createSite(signedInAs(standIn, OWNER));
    await feedTo(
      standIn.url,
      site.feedKey,
    )([...createHealthyReadings(NOW - MINUTE), ...createBatches(NOW).flat()]);
    await standIn.advance();
    return await site.getUsage();
  } finally {
    await standIn.stop();
  }
}

let baselineRun: ReturnType<typeof runWithoutFaults> | undefined;

/** The usage that the same readings produce without faults. */
export const getBaselineUsage = () => (baselineRun ??= runWithoutFaults());
