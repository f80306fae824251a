import type { SensorKind } from '../../readings';
import { forgetDefrostsFrom, noDefrosts, type Defrosts } from '../routine/defrosts';
import { forgetRestsFrom, noRests, type Rests } from '../routine/rests';
import type { DoorWatch } from './door';
import type { Hearing } from './hearing';
import { unseenPlug, type PlugWatch } from './plug';
import { unseenProbe, type ProbeWatch } from './probe';

/** All that the rules need from an appliance's readings so far. It is stored as JSON. */
export interface Watch {
  heard: Partial<Record<SensorKind, Hearing>>;
  door: DoorWatch | null;
  plug: PlugWatch;
  probe: ProbeWatch;
  rests: Rests;
  defrosts: Defrosts;
}

export const emptyWatch = (): Watch => ({
  heard: {},
  door: null,
  plug: unseenPlug(),
  probe: unseenProbe(),
  rests: noRests(),
  defrosts: noDefrosts(),
});

/** Ready to be shown the readings from a time again. What was learned before then is kept. */
export const rewoundWatch = ({ rests, defrosts }: Watch, time: number): Watch => ({
  ...emptyWatch(),
  rests: forgetRestsFrom(rests, time),
  defrosts: forgetDefrostsFrom(defrosts, time),
});

export const relearningWatch = (now: number): Watch => ({
  ...emptyWatch(),
  defrosts: noDefrosts(now),
});
