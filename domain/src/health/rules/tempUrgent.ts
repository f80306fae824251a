import type { Rule } from '../scene';
import { judgeWarmSpell, urgentAt } from './warmSpell';

export const tempUrgent: Rule = {
  kind: 'temp_urgent',
  needs: ['temp'],
  judge: (scene) => judgeWarmSpell(scene, 'urgent', urgentAt),
};
