import { formatDuration } from '@pennyfrost/domain/format';
import { MINUTE } from '@pennyfrost/domain/time';

import { t } from '~common/translations';

/** "just now" or "4 min ago". */
export function formatAge(time: string, now: number): string {
  const age = now - Date.parse(time);
  return age < 2 * MINUTE ? t('common.justNow') : t('common.ago', { age: formatDuration(age) });
}
