/** Everything about a unit and its sensors that a fault can change, as it is with none. */
export const SOUND = {
  powered: true,
  relayOn: true,
  /** The share of its cooling that the compressor still gives. */
  cooling: 1,
  /** Whether it can get cold enough for the thermostat to cut out. */
  reachesCutOut: true,
  appetite: 1,
  setpointShiftC: 0,
  defrostEnds: true,
  defrostExtraC: 0,
  /** How far the door is being held open, from 0 to 1. */
  doorGap: 0,
  contactStuck: false,
  probeBroken: false,
  batteryFlat: false,
  probeHeard: true,
  contactHeard: true,
  plugHeard: true,
};

export type Condition = typeof SOUND;
