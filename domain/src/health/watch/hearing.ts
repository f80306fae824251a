import type { CleanValues, SensorKind } from '../../readings';

export interface Observation extends CleanValues {
  kind: SensorKind;
  ts: number;
}

/** How a sensor itself is doing, whatever it measures. */
export interface Hearing {
  heardAt: number;
  usableAt: number | null;
  brokenSince: number | null;
  batteryPct: number | null;
}

function isUsable({ kind, impossible, tempC, kwhTotal }: Observation): boolean {
  // A contact's heartbeat may hold only its battery, but a probe is there to send temperatures.
  return kind === 'temp' ? tempC !== null : !impossible || kwhTotal !== null;
}

export function hear(before: Hearing | undefined, reading: Observation): Hearing {
  const { ts, impossible, batteryPct } = reading;
  const usable = isUsable(reading);
  return {
    heardAt: ts,
    usableAt: usable ? ts : (before?.usableAt ?? null),
    brokenSince: usable ? null : (before?.brokenSince ?? (impossible ? ts : null)),
    batteryPct: batteryPct ?? before?.batteryPct ?? null,
  };
}
