import type { Sensor } from '@pennyfrost/domain/api';
import { offlineLimit } from '@pennyfrost/domain/readings';

export type Concern = 'offline' | 'faulty' | 'rare';

/** The one thing about a sensor that most needs an installer's eye, if any does. */
export function concernAbout(sensor: Sensor, now: number): Concern | undefined {
  const { latest, intervalSeconds, faulty, hamperedChecks } = sensor;
  if (latest && now - Date.parse(latest.ts) >= offlineLimit(intervalSeconds)) return 'offline';
  if (faulty) return 'faulty';
  return hamperedChecks.length > 0 ? 'rare' : undefined;
}
