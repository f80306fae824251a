export const SENSOR_KINDS = ['temp', 'door', 'power'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

/** Any of these may be missing: a plug can send only its counter, and any sensor its battery. */
export interface ReadingValues {
  tempC: number | null;
  doorOpen: boolean | null;
  watts: number | null;
  volts: number | null;
  kwhTotal: number | null;
  relayOn: boolean | null;
  batteryPct: number | null;
}

/** Some fields of one sensor's stored reading. Lists of these are always oldest first. */
export type Sample<Field extends keyof CleanValues> = { ts: number } & Pick<CleanValues, Field>;

/** Above this, a compressor is running. Fans and lights alone draw less. */
export const IDLE_WATTS = 20;

/** A reading as it is stored. `impossible` marks one whose value was thrown out. */
export interface CleanValues extends ReadingValues {
  impossible: boolean;
}
