import type { Transaction } from 'sequelize';

import { COUNTER_CONTEXT, HALF_HOUR, TRUSTED_WATTS, wholeSteps } from '@pennyfrost/domain/energy';
import { groupBy, inBatches } from '@pennyfrost/domain/lists';
import { offlineLimit } from '@pennyfrost/domain/readings';
import { clip, DAY, lengthOf, mergeSpans, splitSpan } from '@pennyfrost/domain/time';

import type { Services } from '~server/common/services';

import { takeChangedSpans, widenAroundCounter, type ChangedSpan } from './changedSpans';
import { readWiring, type Wiring } from './readWiring';
import { saveDays, saveHalfHours } from './saveRollUps';
import { tallyPieces, type Piece, type TalliedPiece } from './tallyPieces';

/** Bounds the readings in memory, and how long they keep requests waiting. */
const MOST_AT_ONCE = 4 * DAY;

export const rollUpLock = (siteId: string) => `roll-ups of ${siteId}`;

function piecesOf(wirings: Wiring[], changes: ChangedSpan[], now: number): Piece[] {
  const changesOf = groupBy(changes, ({ key }) => key);
  return wirings.flatMap((wiring) => {
    // The hours after an expiry were worked out with readings that have gone since.
    const complete = { from: wiring.keptFrom + COUNTER_CONTEXT.time, to: Infinity };
    const spans = wiring.links.flatMap(({ key, kind, intervalSeconds, owned }) => {
      const hold = kind === 'door' ? 0 : offlineLimit(intervalSeconds);
      return (changesOf.get(key) ?? [])
        .map(({ from, to }) => ({ from, to: Math.max(to, Math.min(to + hold, now)) }))
        .map((span) => clip(clip(span, owned), complete))
        .filter(({ from, to }) => from <= to)
        .map((span) => wholeSteps(span, HALF_HOUR, wiring.timezone));
    });
    return mergeSpans(spans)
      .flatMap((span) => splitSpan(span, MOST_AT_ONCE))
      .map((span) => ({ wiring, span }));
  });
}

/** A draw this high can vouch for a steep rise of the counter hours later. */
const bearsOnNeighbours = ({ slots }: TalliedPiece) =>
  slots.some(({ irregular, maxWatts }) => irregular || 2 * (maxWatts ?? 0) > TRUSTED_WATTS);

const countersOf = ({ sources, span }: TalliedPiece): ChangedSpan[] =>
  sources.filter(({ hasCounter }) => hasCounter).map(({ key }) => ({ key, ...span }));

/** A value that still holds adds to the figures as time passes, with no reading to prompt it. */
function followUpOf({ sources, span, wiring }: TalliedPiece, now: number) {
  const holding = sources.find(
    ({ kind, owned, samples, intervalSeconds }) =>
      kind !== 'door' &&
      owned.to > now &&
      (samples.at(-1)?.ts ?? 0) + offlineLimit(intervalSeconds) > now,
  );
  if (!holding || span.to <= now) return [];
  const dueAt = new Date(wholeSteps({ from: now, to: now }, HALF_HOUR, wiring.timezone).to);
  return sources.filter(({ kind }) => kind !== 'door').map(({ key }) => ({ key, dueAt }));
}

async function rollUp(services: Services, siteIds: string[], transaction: Transaction) {
  await services.database.lock(siteIds.map(rollUpLock), transaction);
  const now = services.clock.now();
  const changes = await takeChangedSpans(services, siteIds, transaction);
  if (changes.length === 0) return;
  const wirings = await readWiring(
    services,
    { sensorKeys: changes.map(({ key }) => key) },
    transaction,
  );
  const followUps: { key: number; dueAt: Date }[] = [];

  /** Gives the counters' spans that need a second, wider look. */
  async function rework(spans: ChangedSpan[], withCounterContext: boolean) {
    const unsettled: ChangedSpan[] = [];
    const options = { step: HALF_HOUR, now, withCounterContext, transaction };
    const pieces = piecesOf(wirings, spans, now);
    for (const batch of inBatches(pieces, MOST_AT_ONCE, ({ span }) => lengthOf(span))) {
      const tallied = await tallyPieces(services, batch, options);
      const wereIrregular = await saveHalfHours(services, tallied, transaction);
      await saveDays(services, batch, transaction);
      unsettled.push(
        ...[...wereIrregular, ...tallied.filter(bearsOnNeighbours)].flatMap(countersOf),
      );
      followUps.push(...tallied.flatMap((piece) => followUpOf(piece, now)));
    }
    return unsettled;
  }

  const unsettled = await rework(changes, false);
  if (unsettled.length > 0)
    await rework(await widenAroundCounter(services, unsettled, transaction), true);

  if (followUps.length === 0) return;
  await services.database.query(
    `INSERT INTO unrolled_spans (from_ts, to_ts, due_at, sensor_key)
     SELECT DISTINCT $now::timestamptz, $now::timestamptz, "dueAt", key
     FROM json_to_recordset($followUps) AS follow_up (key int, "dueAt" timestamptz)`,
    { now: new Date(now), followUps: JSON.stringify(followUps) },
    transaction,
  );
}

/** Brings these sites' half-hourly and daily figures up to date with their readings. */
export const rollUpSites = (services: Services, siteIds: string[]): Promise<void> =>
  services.database.transaction((transaction) => rollUp(services, siteIds, transaction));
