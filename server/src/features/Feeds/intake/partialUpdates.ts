import { offlineLimit, usableValues } from '@pennyfrost/domain/readings';
import { usualIntervalSeconds } from '@pennyfrost/domain/sensors';

import { epochOf } from '~server/common/database';
import type { Services } from '~server/common/services';

import type { Values } from '../decoders';
import { firstOfEach, type KeyedDraft } from './draft';

type PlugState = Pick<KeyedDraft, 'sensorKey' | 'ts' | 'values'>;

const overlay = (under: Values, over: Values): Values => ({
  ...under,
  ...Object.fromEntries(Object.entries(over).filter(([, value]) => value !== undefined)),
});

/** A sensor has one reading an instant, so its messages of one instant become one. In time order. */
export function joinSimultaneous(drafts: KeyedDraft[]): KeyedDraft[] {
  const joined = new Map<string, KeyedDraft>();
  for (const draft of drafts) {
    const instant = `${draft.sensorKey} ${draft.ts}`;
    const first = joined.get(instant);
    joined.set(instant, first ? { ...first, values: overlay(first.values, draft.values) } : draft);
  }
  return [...joined.values()].sort((a, b) => a.ts - b.ts);
}

/** The counter is left behind: an old total at a new time would move energy from hour to hour. */
function carried(last: PlugState | undefined, { ts, family, values }: KeyedDraft): Values {
  if (!last || ts - last.ts > offlineLimit(usualIntervalSeconds(family))) return {};
  const { watts, volts, relayOn } = usableValues('power', last.values);
  // A plug that draws power is on, even if the message that said so was lost.
  return { watts, volts, relayOn: relayOn === false && values.watts ? true : relayOn };
}

function statesBefore({ database }: Services, plugs: KeyedDraft[]) {
  return database.query<PlugState>(
    `SELECT key AS "sensorKey", ${epochOf('ts')} AS ts,
            json_build_object('watts', watts, 'volts', volts, 'relayOn', relay_on) AS "values"
     FROM unnest($keys::int[], $times::timestamptz[]) AS sent (key, time),
       LATERAL (SELECT * FROM readings WHERE sensor_key = key
                  AND ts < time AND ts > time - interval '1 day' ORDER BY ts DESC LIMIT 1) last`,
    firstOfEach(plugs),
  );
}

/** Plugs leave out what has not changed, and a steady load would otherwise seem to go stale. */
export async function fillInUnchanged(
  services: Services,
  inOrder: KeyedDraft[],
): Promise<KeyedDraft[]> {
  const plugs = inOrder.filter(({ kind }) => kind === 'power');
  if (plugs.length === 0) return inOrder;

  const states = new Map(
    (await statesBefore(services, plugs)).map((state) => [state.sensorKey, state]),
  );
  return inOrder.map((draft) => {
    if (draft.kind !== 'power') return draft;
    const whole = {
      ...draft,
      values: overlay(carried(states.get(draft.sensorKey), draft), draft.values),
    };
    states.set(draft.sensorKey, whole);
    return whole;
  });
}
