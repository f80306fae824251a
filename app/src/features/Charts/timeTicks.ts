import { DAY, datesIn, localDate } from '@pennyfrost/domain/time';
import moment from 'moment-timezone';

/** Round times on the site's own clock: every six hours across a day, each midnight across a week. */
export function timeTicks(from: number, to: number, timezone: string) {
  const isDay = to - from < 2 * DAY;
  const hours = isDay ? ['00', '06', '12', '18'] : ['00'];

  return datesIn({ from: localDate(from, timezone), to: localDate(to, timezone) })
    .flatMap((date) => hours.map((hour) => moment.tz(`${date}T${hour}:00`, timezone)))
    .map((tick) => ({ time: tick.valueOf(), label: tick.format(isDay ? 'HH:mm' : 'ddd') }))
    .filter(({ time }) => time >= from && time <= to);
}
