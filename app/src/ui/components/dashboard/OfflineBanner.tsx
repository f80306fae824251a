import { t } from '~common/translations';
import { Banner } from '~ui/components';
import { useFormatMoment } from '~ui/hooks';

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
