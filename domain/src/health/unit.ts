import type { SafeRange } from '../appliances';
import { offlineLimit, silentPlugLimit, type SensorKind } from '../readings';
import type { Span } from '../time';

export interface LinkedSensor {
  key: number;
  sensorId: string;
  intervalSeconds: number | null;
  linkedAt: number;
}

/** An appliance as the checks see it. */
export interface Unit extends SafeRange {
  name: string;
  learning: boolean;
  sensors: Partial<Record<SensorKind, LinkedSensor>>;
  pauses: Span[];
}

export const isFrozen = ({ maxC }: SafeRange): boolean => maxC <= 0;

export const pauseAt = ({ pauses }: Unit, time: number): Span | undefined =>
  pauses.find(({ from, to }) => from <= time && time < to);

/** After this long with no reading, nothing is known of what the sensor measures. */
export const staleAfter = ({ sensors }: Unit, kind: SensorKind): number =>
  offlineLimit(sensors[kind]?.intervalSeconds ?? null);

/** For this long a reading is taken to be still true, so a limit can run out between two. */
export const currentFor = ({ sensors }: Unit, kind: SensorKind): number =>
  silentPlugLimit(sensors[kind]?.intervalSeconds ?? null);

/** Free of binary noise: 8.3 is exactly 3 above 5.3. */
export const degreesAbove = (tempC: number, baseC: number): number =>
  Math.round((tempC - baseC) * 1e4) / 1e4;
