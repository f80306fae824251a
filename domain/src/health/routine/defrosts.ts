import { lengthOf, type Span } from '../../time';
import { DEFROSTS } from '../thresholds';
import { degreesAbove, isFrozen, type Unit } from '../unit';
import type { Warmth } from '../watch/probe';

interface Defrost extends Span {
  peakC: number;
}

export interface Envelope {
  longest: number;
  warmestC: number;
}

export interface Defrosts {
  /** Emptied once the envelope is settled. */
  seen: Defrost[];
  envelope: Envelope | null;
  /** From then on the envelope stays as it is, so that a slow decline cannot stretch it. */
  settlesAt: number | null;
}

/** A unit that hovers at its limit has hundreds of spells a week. */
const MOST_SEEN = 100;

export const noDefrosts = (relearnedAt?: number): Defrosts => ({
  seen: [],
  envelope: null,
  settlesAt: relearnedAt === undefined ? null : relearnedAt + DEFROSTS.widensFor,
});

/** Drawn from the third most extreme, so that one or two bad spells teach nothing. */
function envelopeOf(seen: Defrost[]): Envelope | null {
  const usualMost = (sizes: number[]) => sizes.sort((a, b) => b - a)[DEFROSTS.needed - 1];
  const length = usualMost(seen.map(lengthOf));
  const peakC = usualMost(seen.map((defrost) => defrost.peakC));
  if (length === undefined || peakC === undefined) return null;
  return {
    longest: length + DEFROSTS.extraTime,
    warmestC: Math.min(peakC + DEFROSTS.extraC, DEFROSTS.warmestC),
  };
}

export function learnDefrost(defrosts: Defrosts, { from, to, peakC }: Defrost): Defrosts {
  const isPastSettling = to > (defrosts.settlesAt ?? Infinity);
  if (isPastSettling && defrosts.envelope) return { ...defrosts, seen: [] };
  if (to - from > DEFROSTS.longest) return defrosts;

  const recent = defrosts.seen.filter((earlier) => to - earlier.to <= DEFROSTS.within);
  const seen = [...recent, { from, to, peakC }].slice(-MOST_SEEN);
  const envelope = envelopeOf(seen) ?? defrosts.envelope;
  const settlesAt = isPastSettling ? null : defrosts.settlesAt;
  return { seen, envelope, settlesAt: settlesAt ?? (envelope && to + DEFROSTS.widensFor) };
}

export const forgetDefrostsFrom = (defrosts: Defrosts, time: number): Defrosts => ({
  ...defrosts,
  seen: defrosts.seen.filter(({ from }) => from < time),
});

export const envelopeInForce = ({ envelope }: Defrosts, unit: Unit): Envelope | null =>
  unit.learning && isFrozen(unit) ? envelope : null;

/** The last instant at which this warmth can still be the unit's usual defrost. */
export function routineUntil(defrosts: Defrosts, unit: Unit, { from, peakC }: Warmth): number {
  const envelope = envelopeInForce(defrosts, unit);
  return envelope && degreesAbove(peakC, envelope.warmestC) <= 0
    ? from + envelope.longest
    : -Infinity;
}

export const isRoutineDefrost = (defrosts: Defrosts, unit: Unit, warmth: Warmth): boolean =>
  warmth.lastAt <= routineUntil(defrosts, unit, warmth);
