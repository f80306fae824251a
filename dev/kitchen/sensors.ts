import type { Reading } from '@pennyfrost/domain/api';
import { DAY, MINUTE, isoTime } from '@pennyfrost/domain/time';

import type { Chance } from './chance';
import type { Condition } from './condition';
import type { Unit } from './units';

/** A reading as it is posted, with the fields that do not apply left out. */
export type SentReading = Pick<Reading, 'sensorId' | 'kind' | 'ts'> & Partial<Reading>;

const CONTACT_HEARTBEAT = 5 * MINUTE;
const PROBE_ERROR_CODE = 85;
const FLAT_BATTERY_PCT = 9;

const round = (value: number, places: number) => Math.round(value * 10 ** places) / 10 ** places;

/** Loses a point a week, and is changed before it gets low. */
function battery(chance: Chance) {
  const weeksOld = chance(0, 60);
  return (time: number) => 100 - Math.floor((weeksOld + time / (7 * DAY)) % 60);
}

/** One unit's probe, plug and door contact. Each gives a reading, or null if it sends none. */
export function createSensors({ appliance }: Unit, chance: Chance) {
  const probeBattery = battery(chance);
  const contactBattery = battery(chance);
  let lastContact = { doorOpen: false, time: -Infinity };

  return {
    probe(time: number, condition: Condition, airC: number): SentReading | null {
      if (!condition.probeHeard) return null;
      return {
        sensorId: appliance.tempSensorId,
        kind: 'temp',
        ts: isoTime(time),
        tempC: condition.probeBroken ? PROBE_ERROR_CODE : round(airC + chance(-0.05, 0.05), 1),
        batteryPct: condition.batteryFlat ? FLAT_BATTERY_PCT : probeBattery(time),
      };
    },

    plug(time: number, condition: Condition, watts: number, kwh: number): SentReading | null {
      if (!condition.plugHeard) return null;
      return {
        sensorId: appliance.plugSensorId,
        kind: 'power',
        ts: isoTime(time),
        watts: round(watts * chance(0.99, 1.01), 1),
        volts: round(240 + 3 * Math.cos((2 * Math.PI * time) / DAY) + chance(-1, 1), 1),
        kwhTotal: round(kwh, 3),
        relayOn: condition.relayOn,
      };
    },

    contact(
      time: number,
      condition: Condition,
      isOpen: boolean,
      reportEvery: number,
    ): SentReading | null {
      const doorOpen = isOpen || condition.contactStuck;
      const heartbeat = Math.max(CONTACT_HEARTBEAT, reportEvery);
      const isNews = doorOpen !== lastContact.doorOpen || time - lastContact.time >= heartbeat;
      if (!isNews || !condition.contactHeard) return null;
      lastContact = { doorOpen, time };
      return {
        sensorId: appliance.doorSensorId,
        kind: 'door',
        ts: isoTime(time),
        doorOpen,
        batteryPct: contactBattery(time),
      };
    },
  };
}
