import { Utils, type Transaction } from 'sequelize';

import { emptySlot } from '@pennyfrost/domain/energy';
import { datesIn, getDaySpan, localDate, type Span } from '@pennyfrost/domain/time';

import { timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';

import type { Wiring } from './readWiring';
import type { TalliedPiece } from './tallyPieces';

const { startsAt: _key, ...FIGURES } = emptySlot(0);
const FIELDS = Object.entries(FIGURES).map(([name, empty]) => ({
  name: `"${name}"`,
  column: Utils.underscoredIf(name, true),
  type: typeof empty === 'boolean' ? 'bool' : 'float8',
}));
const listed = (write: (field: (typeof FIELDS)[number]) => string) => FIELDS.map(write).join();

const SAVE_HALF_HOURS = `
  WITH slots AS (
    SELECT *, ${timeOf('"startsAt"')} AS starts_at FROM json_to_recordset($slots)
      AS slot (id uuid, "startsAt" float8, ${listed(({ name, type }) => `${name} ${type}`)})
  ), earlier AS (
    SELECT place, id, stored.*, stored.starts_at > ${timeOf('"from"')} - interval '30 min' AS inside
    FROM json_to_recordset($pieces) AS piece (place int, id uuid, "from" float8, "to" float8),
      LATERAL (SELECT ctid AS address, starts_at, irregular FROM half_hours
               WHERE appliance_id = id AND starts_at >= ${timeOf('"from"')} - interval '30 min'
                 AND starts_at < ${timeOf('"to"')} OFFSET 0) stored
  ), emptied AS (
    DELETE FROM half_hours WHERE ctid = ANY(ARRAY(
      SELECT address FROM earlier
      WHERE inside AND (id, starts_at) NOT IN (SELECT id, starts_at FROM slots)))
  ), saved AS (
    INSERT INTO half_hours (appliance_id, starts_at, ${listed(({ column }) => column)})
    SELECT id, starts_at, ${listed(({ name }) => name)} FROM slots
    ON CONFLICT (appliance_id, starts_at) DO UPDATE
    SET ${listed(({ column }) => `${column} = excluded.${column}`)}
    WHERE half_hours IS DISTINCT FROM excluded
  )
  SELECT DISTINCT place FROM earlier WHERE irregular`;

/** Replaces the pieces' half hours, and gives the pieces where an irregular one stood before. */
export async function saveHalfHours(
  { database }: Services,
  pieces: TalliedPiece[],
  transaction: Transaction,
): Promise<TalliedPiece[]> {
  const slots = pieces.flatMap(({ wiring: { id }, slots }) =>
    slots.map((slot) => ({ id, ...slot })),
  );
  const places = pieces.map(({ wiring: { id }, span }, place) => ({ place, id, ...span }));
  const irregular = await database.query<{ place: number }>(
    SAVE_HALF_HOURS,
    { slots: JSON.stringify(slots), pieces: JSON.stringify(places) },
    transaction,
  );
  return irregular.flatMap(({ place }) => pieces[place] ?? []);
}

const DAY_FIGURES = Object.entries({
  energy: 'sum',
  energy_ms: 'sum',
  watts_ms: 'sum',
  running_ms: 'sum',
  temp_sum: 'sum',
  temp_ms: 'sum',
  above_ms: 'sum',
  below_ms: 'sum',
  door_openings: 'sum',
  min_temp_c: 'min',
  max_temp_c: 'max',
  estimated: 'bool_or',
});

const SAVE_DAYS = `
  WITH days AS (
    SELECT id, date, summed.*
    FROM json_to_recordset($days) AS day (id uuid, date date, "from" float8, "to" float8),
      LATERAL (SELECT ${DAY_FIGURES.map(([column, how]) => `${how}(${column}) AS ${column}`).join()}
               FROM half_hours WHERE appliance_id = id
                 AND starts_at >= ${timeOf('"from"')} AND starts_at < ${timeOf('"to"')}) summed
  ), emptied AS (
    DELETE FROM daily_usage USING days
    WHERE days.energy IS NULL AND appliance_id = id AND daily_usage.date = days.date
  )
  INSERT INTO daily_usage (appliance_id, date, ${DAY_FIGURES.map(([column]) => column).join()})
  SELECT * FROM days WHERE energy IS NOT NULL
  ON CONFLICT (appliance_id, date) DO UPDATE
  SET ${DAY_FIGURES.map(([column]) => `${column} = excluded.${column}`).join()}`;

/** Sums the half hours again for every site-local day that these pieces touch. */
export async function saveDays(
  { database }: Services,
  pieces: { wiring: Pick<Wiring, 'id' | 'timezone'>; span: Span }[],
  transaction: Transaction,
): Promise<void> {
  const days = new Map<string, object>();
  for (const {
    wiring: { id, timezone },
    span,
  } of pieces) {
    const range = { from: localDate(span.from, timezone), to: localDate(span.to - 1, timezone) };
    for (const date of datesIn(range)) {
      days.set(id + date, { id, date, ...getDaySpan(date, timezone) });
    }
  }
  await database.query(SAVE_DAYS, { days: JSON.stringify([...days.values()]) }, transaction);
}
