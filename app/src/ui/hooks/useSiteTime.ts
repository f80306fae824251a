import { formatMoment } from '@pennyfrost/domain/format';
import { localDate } from '@pennyfrost/domain/time';

import { useSite } from '~features/CurrentSite';

import { useNow } from './useNow';

/** Today's date at the current site. */
export const useToday = () => localDate(useNow(), useSite().timezone);

/** Formats a time in the current site's zone, adding the date when it is not today. */
export function useFormatMoment() {
  const { timezone } = useSite();
  const now = useNow();
  return (time: number | string) => formatMoment(time, timezone, now);
}
