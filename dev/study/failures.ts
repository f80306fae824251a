import type { AlertKind } from '@pennyfrost/domain/alerts';
import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import { unit, type Fault, type FaultKind, type UnitType } from '../kitchen';

/** Thirty days that include the spring clock change. */
export const MONTH = {
  from: Date.parse('2027-03-01T00:00:00Z'),
  to: Date.parse('2027-03-31T00:00:00Z'),
};

/** Local midnight on a Monday, which is a delivery day. */
export const FAILURE_DAY = Date.parse('2027-03-29T00:00:00+01:00');

const NIGHT = FAILURE_DAY + 2 * HOUR;
const LUNCHTIME = FAILURE_DAY + 12 * HOUR;
const CLOSING_TIME = FAILURE_DAY + 18 * HOUR;
const WARM_ALERTS: AlertKind[] = [
  'temp_warning',
  'temp_urgent',
  'temp_sustained',
  'cooling_failure',
];

function defineFailure(
  name: string,
  type: UnitType,
  kind: FaultKind,
  from: number,
  expectedKinds: AlertKind[],
) {
  const failingUnit = unit(name, type);
  return { unit: failingUnit, fault: { kind, unit: failingUnit.id, from }, expectedKinds };
}

export type Failure = ReturnType<typeof defineFailure>;

const DOOR_AJAR = defineFailure(
  'Door ajar at closing',
  'chilled_fridge',
  'door_ajar',
  CLOSING_TIME,
  WARM_ALERTS,
);

export const FAILURES = [
  defineFailure('Fridge unplugged at night', 'chilled_fridge', 'unplugged', NIGHT, ['power_off']),
  defineFailure('Fridge unplugged at lunch', 'chilled_fridge', 'unplugged', LUNCHTIME, [
    'power_off',
  ]),
  defineFailure('Freezer unplugged', 'freezer', 'unplugged', NIGHT, ['power_off']),
  defineFailure('Relay off', 'prep_counter', 'relay_off', LUNCHTIME, ['power_off']),
  defineFailure('Silent plug', 'prep_counter', 'plug_silent', NIGHT, ['power_off']),
  defineFailure('Thermostat drift', 'prep_counter', 'runs_warm', NIGHT, WARM_ALERTS),
  defineFailure(
    'Warm behind a busy door',
    'display_fridge',
    'warm_and_busy',
    LUNCHTIME,
    WARM_ALERTS,
  ),
  defineFailure('Fridge loses its gas', 'chilled_fridge', 'not_cooling', NIGHT, WARM_ALERTS),
  defineFailure('Freezer loses its gas', 'freezer', 'not_cooling', NIGHT + 2 * HOUR, WARM_ALERTS),
  defineFailure('Fridge freezes', 'chilled_fridge', 'too_cold', NIGHT, ['temp_low']),
  defineFailure('Iced coils', 'display_fridge', 'never_stops', NIGHT, ['compressor_continuous']),
  defineFailure('Endless defrost', 'freezer', 'endless_defrost', NIGHT - 10 * MINUTE, WARM_ALERTS),
  defineFailure(
    'Defrosts creep from day 1',
    'freezer',
    'creeping_defrost',
    MONTH.from + DAY,
    WARM_ALERTS,
  ),
  defineFailure(
    'Defrosts creep from day 14',
    'freezer',
    'creeping_defrost',
    MONTH.from + 14 * DAY,
    WARM_ALERTS,
  ),
  defineFailure('Silent probe', 'prep_counter', 'probe_silent', NIGHT, ['sensor_offline']),
  defineFailure('Broken probe', 'prep_counter', 'probe_broken', NIGHT, ['sensor_offline']),
  defineFailure('Stuck contact', 'prep_counter', 'contact_stuck', CLOSING_TIME, ['door_stuck']),
  defineFailure('Low battery', 'prep_counter', 'battery_low', NIGHT, ['battery_low']),
  DOOR_AJAR,
];

/** Uses up all four door stages on the morning of the day when the door is left ajar. */
const LONG_DELIVERY: Fault = {
  kind: 'door_open',
  unit: DOOR_AJAR.unit.id,
  from: FAILURE_DAY + 6 * HOUR,
  to: FAILURE_DAY + 6 * HOUR + 20 * MINUTE,
};

export const INJECTED_FAULTS: Fault[] = [LONG_DELIVERY, ...FAILURES.map(({ fault }) => fault)];
