import { sumOf } from '../../lists';
import { clip, lengthOf, type Span } from '../../time';
import { freshWatts, type Rule } from '../scene';
import { COMPRESSOR } from '../thresholds';
import { currentFor } from '../unit';
import { FALSE, trueFrom, UNKNOWN } from '../verdict';
import { neverStopsWords } from '../wording/power';

/** Goes back through the runs for as long as the breaks between them fit in the idle allowance. */
function nearlyUnbrokenStretch(running: Span[], until: number) {
  let idleLeft = COMPRESSOR.mostIdle;
  let from = until;
  for (const run of [...running].reverse()) {
    const pause = Math.max(from - run.to, 0);
    if (pause > idleLeft) break;
    idleLeft -= pause;
    from = run.from;
  }
  return { from, idleLeft };
}

export const compressorContinuous: Rule = {
  kind: 'compressor_continuous',
  needs: ['power'],
  judge(scene) {
    const { now, unit, watch } = scene;
    const last = freshWatts(scene);
    if (!last) return UNKNOWN;

    const runs = watch.plug.runs.map((run, at, all) =>
      at === all.length - 1 ? { ...run, to: now } : run,
    );
    const running = runs.filter(({ isRunning }) => isRunning);
    const timeIn = (some: Span[]) =>
      sumOf(some, (run) => lengthOf(clip(run, { from: now - COMPRESSOR.window, to: now })));
    const stretch = nearlyUnbrokenStretch(running, now);

    const deadline = {
      now,
      dueAt: stretch.from - stretch.idleLeft + COMPRESSOR.window,
      knownUntil: runs.at(-1)?.isRunning ? last.ts + currentFor(unit, 'power') : now,
      meanwhile: timeIn(runs) - timeIn(running) > COMPRESSOR.mostIdle ? FALSE : UNKNOWN,
    };
    return trueFrom(deadline, () => ({
      severity: 'warning',
      startedAt: stretch.from,
      ...neverStopsWords(unit, timeIn(running) / COMPRESSOR.window),
    }));
  },
};
