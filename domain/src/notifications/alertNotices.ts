import type { AlertKind, Severity } from '../alerts';
import { addDays, HOUR, localDate, localTime, SECOND } from '../time';
import type { SiteSilence } from './outages';

export interface DueAlert {
  kind: AlertKind;
  severity: Severity;
  sensorKeys: number[];
  fromSilence: boolean;
  holds: boolean;
  /** False when it is only the morning reminder that is due. */
  awaitingNotice: boolean;
  isAcknowledged: boolean;
}

export const SNOOZE_DURATION = 2 * HOUR;

const REMIND_AT = 8 * HOUR;
const LOOK_AGAIN_AFTER = 5 * SECOND;

export const nextReminderAt = (now: number, timezone: string): number =>
  localTime(addDays(localDate(now, timezone), 1), REMIND_AT, timezone);

/** Whether to notify now and, if not, when to ask again. Null waits for something to change. */
export function noticeTiming(
  alert: DueAlert,
  site: SiteSilence | undefined,
  now: number,
): 'now' | number | null {
  const { severity, awaitingNotice, isAcknowledged, fromSilence, holds } = alert;
  const isReminded = severity === 'urgent' || (severity === 'warning' && !isAcknowledged);
  if (!awaitingNotice && !isReminded) return null;
  if (!fromSilence) return 'now';
  if (!holds) return null;
  if (!site?.isSeveral) return 'now';
  return site.isCertain ? null : now + LOOK_AGAIN_AFTER;
}

/** Each sensor's own trouble has its own allowance, so that one cannot hide another. */
export const allowanceKeys = ({ kind, sensorKeys }: DueAlert): number[] =>
  kind === 'sensor_offline' || kind === 'battery_low' ? sensorKeys : [0];

export const goesByMail = ({ severity, kind }: DueAlert, canPush: boolean): boolean =>
  severity === 'urgent' || (!canPush && severity === 'warning' && kind !== 'door_open');
