import type { Transaction } from 'sequelize';

import {
  COUNTER_CONTEXT,
  TALLIED_FIELDS,
  tally,
  type Slot,
  type Source,
} from '@pennyfrost/domain/energy';
import { groupBy } from '@pennyfrost/domain/lists';
import { offlineLimit } from '@pennyfrost/domain/readings';
import { overlaps, widen, type Span } from '@pennyfrost/domain/time';

import { timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';
import { neighbourSql, readSamples } from '~server/features/Readings';

import type { Link, Wiring } from './readWiring';

/** A stretch of one appliance's history. */
export interface Piece {
  wiring: Wiring;
  span: Span;
}

export interface TalliedPiece extends Piece {
  sources: (Link & Source)[];
  slots: Slot[];
}

interface Options {
  step: number;
  now: number;
  /** Reads far enough around a counter to settle its drops and jumps. */
  withCounterContext?: boolean;
  transaction?: Transaction;
}

export const COUNTED = 'kwh_total IS NOT NULL';
export const DOOR_STATE = 'door_open IS NOT NULL';

const HELD_VALUE = `ts >= starts - hold * interval '1 ms' AND coalesce(temp_c, watts) IS NOT NULL`;

/** Each stretch, out to the readings on either side whose values reach into it. */
const windowsSql = (counterReadings: number) => `
  SELECT place, key,
    least(starts,
      CASE kind WHEN 'door' THEN ${neighbourSql('<', 'starts', DOOR_STATE)}
        ELSE ${neighbourSql('<', 'starts', HELD_VALUE)} END,
      CASE WHEN counted AND ${neighbourSql('>', 'starts', COUNTED)} IS NOT NULL
        THEN ${neighbourSql('<', 'starts', COUNTED, counterReadings)} END) AS first,
    greatest(ends, CASE WHEN counted THEN coalesce(
      ${neighbourSql('>', 'ends', COUNTED, counterReadings)}, ${neighbourSql('>', 'ends')}) END) AS last
  FROM json_to_recordset($wanted) AS wanted (
      place int, key int, kind text, counted bool, hold float8, "from" float8, "to" float8),
    LATERAL (SELECT ${timeOf('"from"')} AS starts, ${timeOf('"to"')} AS ends) times`;

/** Works out each piece's slots from its raw readings. */
export async function tallyPieces(
  services: Services,
  pieces: Piece[],
  { step, now, withCounterContext, transaction }: Options,
): Promise<TalliedPiece[]> {
  const context = withCounterContext ? COUNTER_CONTEXT : { time: 0, readings: 1 };
  const uses = pieces.flatMap((piece) =>
    piece.wiring.links
      .filter(({ owned }) => overlaps(owned, piece.span))
      .map((link) => ({ piece, link })),
  );
  const wanted = uses.map(({ piece, link: { key, kind, hasCounter, intervalSeconds } }, place) => ({
    place,
    key,
    kind,
    counted: hasCounter,
    hold: offlineLimit(intervalSeconds),
    ...widen(piece.span, hasCounter ? context.time : 0),
  }));
  const windows = { sql: windowsSql(context.readings), bind: { wanted: JSON.stringify(wanted) } };
  const samples = await readSamples(services, TALLIED_FIELDS, windows, transaction);

  const read = uses.map(({ piece, link }, at) => ({ piece, ...link, samples: samples[at] ?? [] }));
  const sourcesOf = groupBy(read, ({ piece }) => piece);
  return pieces.map((piece) => {
    const sources = sourcesOf.get(piece) ?? [];
    const slots = tally(sources, { span: piece.span, step, ranges: piece.wiring.ranges, now });
    return { ...piece, sources, slots };
  });
}
