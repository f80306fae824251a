import { maxOrNull } from '../../lists';
import { lengthOf, type Span } from '../../time';
import { POWER_OFF, RESTS } from '../thresholds';
import type { Unit } from '../unit';

export interface Rests {
  /** Oldest first: the latest few, and each earlier one that no later one outlasts. */
  seen: Span[];
  learnedAt: number | null;
}

export const noRests = (): Rests => ({ seen: [], learnedAt: null });

const remembered = ({ seen }: Rests, now: number) =>
  seen.filter(({ to }) => now - to <= RESTS.rememberedFor);

export function learnRest(rests: Rests, rest: Span): Rests {
  if (lengthOf(rest) < RESTS.shortest || lengthOf(rest) > RESTS.longest) return rests;
  const seen = [...remembered(rests, rest.to), rest];
  const isHabit = rest.to - (seen.at(-RESTS.needed)?.to ?? -Infinity) <= RESTS.within;
  return {
    seen: seen.filter(
      (each, at) =>
        at >= seen.length - RESTS.needed ||
        seen.slice(at + 1).every((later) => lengthOf(later) < lengthOf(each)),
    ),
    learnedAt: (seen.length > 1 ? rests.learnedAt : null) ?? (isHabit ? rest.to : null),
  };
}

export const forgetRestsFrom = ({ seen, learnedAt }: Rests, time: number): Rests => ({
  seen: seen.filter(({ from }) => from < time),
  learnedAt: learnedAt !== null && learnedAt < time ? learnedAt : null,
});

/** Null while the unit has no habit of resting. */
export function longestRest(rests: Rests, { learning }: Unit, now: number): number | null {
  const lengths = remembered(rests, now).map(lengthOf);
  return learning && rests.learnedAt !== null ? maxOrNull(lengths) : null;
}

/** How long the unit may draw nothing before it counts as switched off. */
export const restLimit = (longest: number | null): number =>
  Math.min(Math.round(RESTS.stretch * (longest ?? 0)) + POWER_OFF.after, RESTS.longestLimit);
