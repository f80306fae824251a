import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import { createKitchen, unit } from '~dev/kitchen';
import { createMeterReadings, START } from '~test/support';

const MIDNIGHT = Date.parse('2027-01-07T00:00:00Z');

export const LONG_NAME = 'Upstairs function room double-door bottle cooler';

/** Adds an appliance whose plug counted `kwh` yesterday. */
export async function addMeteredAppliance(business, name, kwh) {
  const appliance = await business.addAppliance({ name, plugSensorId: name });
  await business.feed(createMeterReadings(name, MIDNIGHT - DAY, MIDNIGHT, (kwh * 1000) / 24));
  return appliance;
}

/** Adds a healthy freezer, a fridge that has stopped cooling and a cooler that was warm overnight. */
export async function addSimulatedKitchen(business) {
  const units = [
    unit('Back freezer', 'freezer'),
    unit('Dairy fridge', 'chilled_fridge'),
    unit('Cooler', 'display_fridge'),
  ];
  const faults = [
    { kind: 'not_cooling', unit: 'dairy-fridge', from: START - 3 * HOUR },
    { kind: 'runs_hot', unit: 'cooler', from: MIDNIGHT + HOUR, to: MIDNIGHT + 4 * HOUR },
  ];
  await business.setTariff();
  const freezer = await business.addAppliance(units[0].appliance);
  const fridge = await business.addAppliance(units[1].appliance);
  const cooler = await business.addAppliance({ ...units[2].appliance, name: LONG_NAME });
  await business.feed(
    createKitchen({ units, faults, startAt: START - 3 * DAY }).readingsUntil(START, 2 * MINUTE),
  );
  return { freezer, fridge, cooler };
}
