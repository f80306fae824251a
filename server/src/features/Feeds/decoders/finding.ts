import type { ReadingValues, SensorKind } from '@pennyfrost/domain/readings';
import type { Family } from '@pennyfrost/domain/sensors';

/** A value that is left out has not changed, while a null one is no longer known. */
export type Values = Partial<ReadingValues>;

/** What a message says about one sensor of one device, in our units. */
export interface Finding {
  device: string;
  /** Set where the device could have several sensors of this kind. */
  channel?: string;
  kind: SensorKind;
  /** Null for an aside, which only adds to sensors that the device is known to have. */
  family: Family | null;
  /** When the device says that it was measured. */
  statedAt?: number;
  values: Values;
  /** One kWh counter for all of the message's sockets, where they have none of their own. */
  sharedTotal?: number;
}

export interface DatedFinding extends Finding {
  ts: number;
}

/** Its message is shown to the installer, and costs only the message that caused it. */
export class NotUnderstood extends Error {}

/** Stands for a fault that a probe reports in words. Like any error code, it is never judged. */
export const PROBE_FAULT = 999;

/** Drops the sensors that a message turned out not to mention. */
export const mentioned = (findings: Finding[]) =>
  findings.filter(({ values }) => Object.values(values).some((value) => value != null));

/** Lamps and bare relays report this too, and they are not plugs. */
export const relayAside = (device: string, relayOn: boolean | undefined): Finding[] =>
  mentioned([{ device, kind: 'power', family: null, values: { relayOn } }]);

/** Gives a device's battery level to what it measured, or else to the sensors it is known to have. */
export function withBattery(
  device: string,
  batteryPct: number | undefined,
  findings: Finding[] = [],
): Finding[] {
  const measured = mentioned(findings);
  if (batteryPct === undefined) return measured;
  return measured.length > 0
    ? measured.map((finding) => ({ ...finding, values: { ...finding.values, batteryPct } }))
    : (['temp', 'door'] as const).map((kind) => ({
        device,
        kind,
        family: null,
        values: { batteryPct },
      }));
}

export const statedAt = (time: number | undefined, findings: Finding[]): Finding[] =>
  findings.map((finding) => ({ ...finding, statedAt: time }));
