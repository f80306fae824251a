import type { DatedFinding } from '../decoders';

/** A finding on its way to being a reading. `index` is its message's place in the post. */
export interface Draft extends DatedFinding {
  index: number;
  sensorId: string;
}

export interface KeyedDraft extends Draft {
  sensorKey: number;
}
