export const ALERT_KINDS = [
  'power_off',
  'temp_warning',
  'temp_urgent',
  'temp_sustained',
  'temp_low',
  'cooling_failure',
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

export const ALERT_STATES = ['open', 'cleared'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

/** Why an alert ended. Only `fixed` says that the problem went away. */
export const CLEARINGS = ['fixed', 'replaced', 'sensor_removed', 'paused'] as const;
export type Clearing = (typeof CLEARINGS)[number];
