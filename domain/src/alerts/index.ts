export const ALERT_KINDS = [
  'power_off',
  'cooling_failure',
  'temp_warning',
  'temp_urgent',
  'temp_sustained',
  'temp_low',
  'compressor_continuous',
  'sensor_offline',
  'door_stuck',
  'battery_low',
  'door_open',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** Mildest first. */
export const SEVERITIES = ['info', 'warning', 'urgent'] as const;
export type Severity = (typeof SEVERITIES)[number];

interface Graded {
  severity: Severity;
  kind: AlertKind;
}

/** Sorts the most severe first and, among equals, the likely cause before its effects. */
export const worstFirst = (a: Graded, b: Graded): number =>
  SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) ||
  ALERT_KINDS.indexOf(a.kind) - ALERT_KINDS.indexOf(b.kind);

export const ALERT_STATES = ['open', 'cleared'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

/** Why an alert ended. Only `fixed` says that the problem went away. */
export const CLEARINGS = ['fixed', 'replaced', 'sensor_removed', 'paused'] as const;
export type Clearing = (typeof CLEARINGS)[number];
