import type { CleanValues, ReadingValues, SensorKind } from './reading';

/** Probes report faults as temperatures such as 85, −127 and 327.67. */
const POSSIBLE_CELSIUS = 60;
/** More than any cold room draws, and less than the 65535 that meters send for "unknown". */
const POSSIBLE_WATTS = 50_000;

const NOTHING: CleanValues = {
  tempC: null,
  doorOpen: null,
  watts: null,
  volts: null,
  kwhTotal: null,
  relayOn: null,
  batteryPct: null,
  impossible: false,
};

/** Keeps what this kind of sensor can truly have measured, so that no reader has to check again. */
export function usableValues(kind: SensorKind, sent: Partial<ReadingValues>): CleanValues {
  const { tempC = null, watts = null, kwhTotal = null, relayOn = null } = sent;
  const values = { ...NOTHING, batteryPct: sent.batteryPct ?? null };
  switch (kind) {
    case 'temp':
      values.impossible = tempC !== null && !(Math.abs(tempC) <= POSSIBLE_CELSIUS);
      values.tempC = values.impossible ? null : tempC;
      return values;
    case 'door':
      values.doorOpen = sent.doorOpen ?? null;
      return values;
    case 'power': {
      // A plug that has just cut out may repeat its old wattage.
      const drawn = relayOn === false ? 0 : watts;
      values.impossible = drawn !== null && (drawn < 0 || drawn > POSSIBLE_WATTS);
      values.watts = values.impossible ? null : drawn;
      values.kwhTotal = kwhTotal !== null && kwhTotal >= 0 ? kwhTotal : null;
      values.volts = sent.volts ?? null;
      values.relayOn = relayOn;
      return values;
    }
  }
}
