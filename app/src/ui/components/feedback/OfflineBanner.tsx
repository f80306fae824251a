import { useSelector } from 'react-redux';

import type { Query } from '~common/api';
import { t } from '~common/translations';
import { selectClockOffset } from '~features/Clock';
import { useFormatMoment } from '~ui/hooks';

import { Banner } from './Banner';

/** `since` is by the server's clock. */
export function OfflineBanner({ since }: { since: number }) {
  const formatMoment = useFormatMoment();
  return (
    <Banner
      icon="cloud-off-outline"
      fill="paper"
      title={t('dashboard.offline.title', { time: formatMoment(since) })}
      message={t('dashboard.offline.message')}
    />
  );
}

/** Shows itself when an earlier answer is still on show because the latest request failed. */
export function StaleBanner({ query }: { query: Query }) {
  const offset = useSelector(selectClockOffset);
  if (!query.error || !query.currentData || !query.fulfilledTimeStamp) return null;
  return <OfflineBanner since={query.fulfilledTimeStamp + offset} />;
}
