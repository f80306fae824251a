import { HOUR, isoTime } from '@pennyfrost/domain/time';

const reading =
  (kind, field) =>
  (sensorId, time, value, more = {}) => ({
    sensorId,
    kind,
    ts: isoTime(time),
    [field]: value,
    ...more,
  });

export const temp = reading('temp', 'tempC');
export const door = reading('door', 'doorOpen');
export const power = reading('power', 'watts');

/** Calls `make(time, index)` at each step from `from` to `to`, both included. */
export const every = (step, from, to, make) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, at) => make(from + at * step, at));

/** Hourly plug readings of a constant draw, with a counter that does not start at zero. */
export const createMeterReadings = (sensorId, from, to, watts) =>
  every(HOUR, from, to, (time, hour) =>
    power(sensorId, time, watts, { kwhTotal: 310.7 + (watts * hour) / 1000 }),
  );
