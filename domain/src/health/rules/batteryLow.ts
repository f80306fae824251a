import { SENSOR_KINDS } from '../../readings';
import type { Rule } from '../scene';
import { BATTERY } from '../thresholds';
import { FALSE, found, UNKNOWN } from '../verdict';
import { lowBatteryWords } from '../wording/sensors';

export const batteryLow: Rule = {
  kind: 'battery_low',
  needs: [],
  judge({ now, unit, watch }, alert) {
    const batteries = SENSOR_KINDS.flatMap((kind) => {
      const key = unit.sensors[kind]?.key;
      return key === undefined
        ? []
        : { kind, key, batteryPct: watch.heard[kind]?.batteryPct ?? null };
    });
    const low = batteries.flatMap(({ kind, batteryPct }) =>
      batteryPct !== null && batteryPct < BATTERY.belowPct ? { kind, batteryPct } : [],
    );
    if (low.length === 0) {
      const isUnheard = batteries.some(
        ({ key, batteryPct }) => batteryPct === null && alert?.sensorKeys.includes(key),
      );
      return isUnheard ? UNKNOWN : FALSE;
    }
    return found({
      severity: 'info',
      startedAt: now,
      sensors: low.map(({ kind }) => kind),
      ...lowBatteryWords(unit, low),
    });
  },
};
