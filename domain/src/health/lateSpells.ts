import { overlaps, type Span } from '../time';
import { cleared, factsOf, type AlertChange } from './lifecycle';
import { isRoutineDefrost } from './routine/defrosts';
import { tempSustained } from './rules/tempSustained';
import { tempUrgent } from './rules/tempUrgent';
import { urgentAt } from './rules/warmSpell';
import type { Rule, Scene } from './scene';
import { WARM } from './thresholds';
import type { EndedExcursion } from './watch';
import { sustainedWords } from './wording/temperature';

function ruleBroken({ unit, watch }: Scene, excursion: EndedExcursion): Rule | undefined {
  const { spell, from, lastAt } = excursion;
  const isUrgent = spell && spell.lastAt >= urgentAt(spell, unit);
  if (isUrgent && !isRoutineDefrost(watch.defrosts, unit, { ...spell, from })) return tempUrgent;
  const isSustained = lastAt - from >= WARM.sustainedAfter;
  return isSustained && !isRoutineDefrost(watch.defrosts, unit, excursion)
    ? tempSustained
    : undefined;
}

/** The urgent warm spells that newly arrived readings show to be over, as alerts for review. */
export const lateSpells = (scene: Scene, ended: EndedExcursion[], arrived: Span): AlertChange[] =>
  ended.flatMap((excursion) => {
    const { from, to, peakC } = excursion;
    const rule = overlaps(excursion, arrived) && ruleBroken(scene, excursion);
    if (!rule || scene.unit.pauses.some((pause) => overlaps(pause, excursion))) return [];
    const words = sustainedWords(scene.unit, peakC, to - from);
    const facts = factsOf(scene, rule, { severity: 'urgent', startedAt: from, peakC, ...words });
    return cleared(scene, { ...facts, easedAt: to }, 'fixed');
  });
