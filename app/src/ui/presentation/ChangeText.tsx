import { formatWhole } from '@pennyfrost/domain/format';
import type { Period } from '@pennyfrost/domain/time';

import { t } from '~common/translations';

import { IconText } from './IconText';

const directions = {
  up: { icon: 'arrow-up', tone: 'warning' },
  down: { icon: 'arrow-down', tone: 'cleared' },
  level: { icon: 'equal', tone: 'muted' },
} as const;

/** "Up 6% on the week before". */
export function ChangeText({ changePct, period }: { changePct: number; period: Period }) {
  const size = Math.round(Math.abs(changePct));
  const direction = size === 0 ? 'level' : changePct > 0 ? 'up' : 'down';
  const values = { percent: formatWhole(size), before: t(`change.before.${period}`) };
  return <IconText {...directions[direction]} text={t(`change.${direction}`, values)} />;
}
