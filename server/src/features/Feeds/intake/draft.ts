import type { DatedFinding } from '../decoders';

/** A finding on its way to being a reading. `index` is its message's place in the post. */
export interface Draft extends DatedFinding {
  index: number;
  sensorId: string;
}

export interface KeyedDraft extends Draft {
  sensorKey: number;
}

/** Each sensor's key and earliest time, as parameters for a query. */
export function firstOfEach(inOrder: KeyedDraft[]) {
  const times = new Map(inOrder.toReversed().map(({ sensorKey, ts }) => [sensorKey, new Date(ts)]));
  return { keys: [...times.keys()], times: [...times.values()] };
}
