import type { ApplianceType } from '@pennyfrost/domain/appliances';
import { HOUR, MINUTE } from '@pennyfrost/domain/time';

export interface Defrost {
  /** A defrost starts this long after each whole multiple of six hours since the epoch. */
  offset: number;
  peakC: number;
  heaterWatts: number;
}

export interface UnitModel {
  setpointC: number;
  /** From where the thermostat cuts out to where it cuts in. */
  swingC: number;
  /** This and `duty` are with the door shut, in a room at its usual temperature. */
  restMinutes: number;
  duty: number;
  runWatts: number;
  /** Fans and lights. */
  restWatts: number;
  /** At the busiest time of day. */
  openingsPerHour: number;
  defrost?: Defrost;
  /** Where its plug's counter starts, to carry on from an earlier run. */
  counterKwh?: number;
}

export type UnitType = Exclude<ApplianceType, 'custom'>;

export interface Unit extends UnitModel {
  id: string;
  /** The body that adds this unit through the API. */
  appliance: {
    name: string;
    type: UnitType;
    tempSensorId: string;
    doorSensorId: string;
    plugSensorId: string;
  };
}

const FRIDGE = { setpointC: 2.6, swingC: 2.2, duty: 0.35 };
const FROZEN = { swingC: 2, restMinutes: 14, duty: 0.48 };

const MODELS: Record<UnitType, UnitModel> = {
  chilled_fridge: { ...FRIDGE, restMinutes: 24, runWatts: 290, restWatts: 0, openingsPerHour: 14 },
  prep_counter: { ...FRIDGE, restMinutes: 20, runWatts: 240, restWatts: 12, openingsPerHour: 9 },
  display_fridge: {
    ...FRIDGE,
    setpointC: 4.2,
    restMinutes: 16,
    runWatts: 470,
    restWatts: 16,
    openingsPerHour: 20,
  },
  freezer: {
    ...FROZEN,
    setpointC: -21.5,
    runWatts: 560,
    restWatts: 9,
    openingsPerHour: 3,
    defrost: { offset: 50 * MINUTE, peakC: -13, heaterWatts: 450 },
  },
  ice_cream_display: {
    ...FROZEN,
    setpointC: -18.5,
    runWatts: 410,
    restWatts: 15,
    openingsPerHour: 6,
    defrost: { offset: 3 * HOUR, peakC: -11, heaterWatts: 320 },
  },
};

/** A typical unit of its type. "Dairy fridge" gets the ID `dairy-fridge`. */
export function unit(name: string, type: UnitType, differences: Partial<UnitModel> = {}): Unit {
  const id = unitId(name);
  return {
    ...MODELS[type],
    ...differences,
    id,
    appliance: {
      name,
      type,
      tempSensorId: `${id}-probe`,
      doorSensorId: `${id}-door`,
      plugSensorId: `${id}-plug`,
    },
  };
}

export const unitId = (name: string): string => name.trim().toLowerCase().replace(/\s+/g, '-');

export const DEFROST_EVERY = 6 * HOUR;

export function nextDefrostAfter({ defrost }: UnitModel, time: number): number {
  if (!defrost) return Infinity;
  return (Math.floor((time - defrost.offset) / DEFROST_EVERY) + 1) * DEFROST_EVERY + defrost.offset;
}
