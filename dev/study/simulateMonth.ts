import type { Appliance } from '@pennyfrost/domain/api';
import { STANDARD_RANGES } from '@pennyfrost/domain/appliances';
import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import { startStandIn } from '~test/standIn';

import { createFeedKey, createOrganisation, feedTo, signedInAs } from '../client';
import { createKitchen, unit, type SentReading, type UnitType } from '../kitchen';
import { playReadings, USUAL_BATCH } from '../replay/playReadings';
import { alertHistory } from '../replay/replay';
import { FAILURE_DAY, FAILURES, INJECTED_FAULTS, MONTH } from './failures';

const HEALTHY_UNITS = Object.keys(STANDARD_RANGES).map((type) =>
  unit(`Healthy ${type}`, type as UnitType),
);

export const SIMULATED_UNITS = [...HEALTHY_UNITS, ...FAILURES.map((failure) => failure.unit)];

/** Plays a month of the simulated kitchen through a stand-in, with every scheduled job running. */
export async function simulateMonth(seed: number, stopped: AbortSignal) {
  const pushes: { applianceId?: string | null; sentAt: number }[] = [];
  const standIn = await startStandIn({
    startAt: MONTH.from,
    replace: ({ clock }) => ({
      push: {
        async send(_token, _title, _body, { applianceId }) {
          pushes.push({ applianceId, sentAt: clock.now() });
        },
      },
    }),
  });
  try {
    const owner = signedInAs(standIn, 'study@example.com');
    const { site } = await createOrganisation(owner, 'Study', 'Study');
    for (const { appliance } of SIMULATED_UNITS)
      await owner.post<Appliance>(`/sites/${site.id}/appliances`, appliance);
    await owner.put('/me/devices', { pushToken: 'phone' });
    const feed = feedTo(standIn.url, await createFeedKey(owner, site.id));

    const kitchen = createKitchen({
      units: SIMULATED_UNITS,
      seed,
      startAt: MONTH.from,
      faults: INJECTED_FAULTS,
    });
    const failureDayReadings: SentReading[] = [];
    for (let hourStart = MONTH.from; hourStart < MONTH.to; hourStart += HOUR) {
      const readings = kitchen.readingsUntil(hourStart + HOUR);
      const isFailureDay = hourStart >= FAILURE_DAY && hourStart < FAILURE_DAY + DAY;
      if (isFailureDay) failureDayReadings.push(...readings);
      await playReadings(standIn, feed, readings, {
        batch: isFailureDay ? MINUTE : USUAL_BATCH,
        stopped,
      });
    }
    return { alerts: await alertHistory(owner, site.id), pushes, failureDayReadings };
  } finally {
    await standIn.stop();
  }
}

export type MonthResult = Awaited<ReturnType<typeof simulateMonth>>;
