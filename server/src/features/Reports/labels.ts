import moment from 'moment-timezone';

import type { Clearing, Severity } from '@pennyfrost/domain/alerts';
import { MINUTE } from '@pennyfrost/domain/time';

export const SEVERITY_LABELS: Record<Severity, string> = {
  info: 'Info',
  warning: 'Warning',
  urgent: 'Urgent',
};

export const OUTCOME_LABELS: Record<Clearing | 'open', string> = {
  open: 'Still open',
  fixed: 'Cleared',
  replaced: 'Became urgent',
  sensor_removed: 'Sensor removed',
  paused: 'Checks paused',
};

export const formatApplianceName = ({ name, isDeleted }: { name: string; isDeleted: boolean }) =>
  isDeleted ? `${name} (removed)` : name;

export const formatMemberName = (email: string | null) => email ?? 'a former member';

export const formatLocalTime = (time: number, timezone: string, pattern = 'D MMM YYYY, HH:mm') =>
  moment.tz(time, timezone).format(pattern);

/** Rounds up, so that a short spell out of range never shows as none. */
export const roundUpToMinutes = (span: number) => Math.ceil(span / MINUTE);
