import { STANDARD_RANGES } from '@pennyfrost/domain/appliances';
import { MINUTE } from '@pennyfrost/domain/time';

import { SOUND, type Condition } from './condition';
import { DEFROST_EVERY, type Unit } from './units';

interface FaultModel {
  about: string;
  effect(unit: Unit, elapsed: number): Partial<Condition>;
}

const UNHEARD = { probeHeard: false, contactHeard: false, plugHeard: false };

/** The whole cycle is above the safe range, but by less than 3 °C. */
const justTooWarm = ({ appliance, setpointC }: Unit) => ({
  setpointShiftC: STANDARD_RANGES[appliance.type].maxC + 1.5 - setpointC,
});

export const FAULTS = {
  door_open: { about: 'The door is left wide open', effect: () => ({ doorGap: 1 }) },
  door_ajar: { about: 'The door is not quite shut', effect: () => ({ doorGap: 0.7 }) },
  unplugged: { about: 'The unit is pulled out of its plug', effect: () => ({ powered: false }) },
  relay_off: {
    about: 'The plug switches itself off',
    effect: () => ({ powered: false, relayOn: false }),
  },
  plug_silent: {
    about: 'The socket is switched off, so the plug goes quiet too',
    effect: () => ({ powered: false, plugHeard: false }),
  },
  runs_warm: { about: 'The thermostat drifts just above the safe range', effect: justTooWarm },
  runs_hot: { about: 'The thermostat is turned far up', effect: () => ({ setpointShiftC: 10 }) },
  warm_and_busy: {
    about: 'It runs warm while its door opens every four minutes',
    effect: (unit, elapsed) => ({
      ...justTooWarm(unit),
      doorGap: elapsed % (4 * MINUTE) < MINUTE / 2 ? 1 : 0,
    }),
  },
  too_cold: {
    about: 'The thermostat is set well below the safe range',
    effect: ({ appliance, setpointC }) => ({
      setpointShiftC: STANDARD_RANGES[appliance.type].minC - 3 - setpointC,
    }),
  },
  not_cooling: {
    about: 'The compressor runs but the gas has gone',
    effect: () => ({ cooling: 0 }),
  },
  never_stops: {
    about: 'Iced coils keep the compressor running, still in range',
    effect: () => ({ reachesCutOut: false }),
  },
  hungry: { about: 'It draws 25% more for the same cooling', effect: () => ({ appetite: 1.25 }) },
  endless_defrost: { about: 'Its next defrost never ends', effect: () => ({ defrostEnds: false }) },
  creeping_defrost: {
    about: 'Each defrost peaks 0.2 °C warmer than the last',
    effect: (_unit, elapsed) => ({ defrostExtraC: (0.2 * elapsed) / DEFROST_EVERY }),
  },
  probe_silent: { about: 'The probe stops reporting', effect: () => ({ probeHeard: false }) },
  probe_broken: { about: 'The probe sends its error code', effect: () => ({ probeBroken: true }) },
  contact_stuck: {
    about: 'The door contact reads open while the door is shut',
    effect: () => ({ contactStuck: true }),
  },
  battery_low: { about: "The probe's battery runs down", effect: () => ({ batteryFlat: true }) },
  power_cut: {
    about: 'Nothing runs and nothing is heard',
    effect: () => ({ ...UNHEARD, powered: false }),
  },
  internet_down: { about: 'Everything runs but nothing is heard', effect: () => UNHEARD },
} satisfies Record<string, FaultModel>;

export type FaultKind = keyof typeof FAULTS;

export interface Fault {
  kind: FaultKind;
  /** A unit's ID. Left out, the fault is in every unit of the kitchen. */
  unit?: string;
  from: number;
  to?: number;
}

export const isFaultKind = (text: string): text is FaultKind => Object.hasOwn(FAULTS, text);

export function conditionAt(unit: Unit, faults: Fault[], time: number): Condition {
  let condition = SOUND;
  for (const { kind, from, to = Infinity } of faults) {
    const model: FaultModel = FAULTS[kind];
    if (from <= time && time < to) condition = { ...condition, ...model.effect(unit, time - from) };
  }
  return condition;
}
