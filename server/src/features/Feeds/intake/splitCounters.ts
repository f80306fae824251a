import { groupBy, sumOf } from '@pennyfrost/domain/lists';

import type { Services } from '~server/common/services';

import type { Values } from '../decoders';
import { firstOfEach, type KeyedDraft } from './draft';

interface Socket {
  before: Values;
  now: Values;
}

const drawn = ({ watts }: Values) => Math.max(watts ?? 0, 0);
const counted = ({ before }: Socket) => before.kwhTotal ?? 0;

/** Gives each socket a counter of its own. They always add up to the shared one. */
export function splitTotal(total: number, sockets: Socket[], isLate = false): number[] {
  const change = Math.round((total - sumOf(sockets, counted)) * 1e6) / 1e6;
  const byWatts = [({ before }: Socket) => drawn(before), ({ now }: Socket) => drawn(now)];
  // A reset takes from each in proportion, so that all reach zero together.
  const scales = change < 0 && !isLate ? [counted] : byWatts;
  const weigh = scales.find((scale) => sumOf(sockets, scale) > 0) ?? (() => 1);
  const whole = sumOf(sockets, weigh);
  return sockets.map((socket) => Math.max(counted(socket) + (change * weigh(socket)) / whole, 0));
}

/** The counter stored before each sensor's first draft or, failing that, after it. */
async function nearestCounters({ database }: Services, drafts: KeyedDraft[]) {
  const counters = 'SELECT * FROM readings WHERE sensor_key = key AND kwh_total IS NOT NULL';
  const rows = await database.query<Values & { key: number; at: Date }>(
    `SELECT key, ts AS at, watts, kwh_total AS "kwhTotal"
     FROM unnest($keys::int[], $times::timestamptz[]) AS sent (key, time), LATERAL (
       (${counters} AND ts <= time ORDER BY ts DESC LIMIT 1) UNION ALL
       (${counters} AND ts > time ORDER BY ts LIMIT 1) ORDER BY ts LIMIT 1) nearest`,
    firstOfEach(drafts),
  );
  return new Map(rows.map(({ key, at, ...values }) => [key, { ts: at.getTime(), values }]));
}

/** Divides each rise of a counter that sockets share by the watts that each was drawing. */
export async function splitCounters(
  services: Services,
  inOrder: KeyedDraft[],
): Promise<KeyedDraft[]> {
  const sharing = inOrder.filter(({ sharedTotal = -1 }) => sharedTotal >= 0);
  if (sharing.length === 0) return inOrder;

  const last = await nearestCounters(services, sharing);
  const split = new Map<KeyedDraft, KeyedDraft>();
  for (const drafts of groupBy(sharing, ({ index }) => index).values()) {
    const sockets = drafts.map(({ sensorKey, values }) => ({
      before: last.get(sensorKey)?.values ?? {},
      now: values,
    }));
    const isLate = drafts.some(({ sensorKey, ts }) => ts < (last.get(sensorKey)?.ts ?? ts));
    const totals = splitTotal(drafts[0]?.sharedTotal ?? 0, sockets, isLate);
    drafts.forEach((draft, at) => {
      const own = { ...draft, values: { ...draft.values, kwhTotal: totals[at] } };
      split.set(draft, own);
      last.set(draft.sensorKey, own);
    });
  }
  return inOrder.map((draft) => split.get(draft) ?? draft);
}
