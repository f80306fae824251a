import type { Rule } from '../scene';
import { WARM } from '../thresholds';
import { judgeWarmSpell } from './warmSpell';

export const tempWarning: Rule = {
  kind: 'temp_warning',
  needs: ['temp'],
  judge: (scene) => judgeWarmSpell(scene, 'warning', ({ from }) => from + WARM.warnAfter),
};
