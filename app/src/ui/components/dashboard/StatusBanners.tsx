import type { SiteStatus } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { Banner, SnoozeBanner } from '~ui/components';
import { useFormatMoment, useGo, useSnooze } from '~ui/hooks';
import { severityIcons } from '~ui/presentation';

/** What needs attention, with what is easiest to miss first. */
export function StatusBanners({ status }: { status: SiteStatus }) {
  const { silentSince, firstToReview, needsReview, checksOverdue, openAlerts, worstAlert } = status;
  const formatMoment = useFormatMoment();
  const { isSnoozed, start } = useSnooze();
  const go = useGo();
  const showAlerts = () => go.to('Alerts');

  return (
    <>
      {silentSince !== null && (
        <Banner
          icon="power-plug-off"
          fill="urgent"
          title={t('dashboard.outage.title')}
          message={t('dashboard.outage.message', { time: formatMoment(silentSince) })}
          onPress={showAlerts}
        />
      )}
      {firstToReview && (
        <Banner
          icon="clipboard-alert"
          fill="warning"
          title={t('dashboard.review.title')}
          message={
            needsReview > 1
              ? t('dashboard.review.andMore', {
                  title: firstToReview.title,
                  count: needsReview - 1,
                })
              : firstToReview.title
          }
          onPress={showAlerts}
        />
      )}
      {checksOverdue && (
        <Banner
          icon="clock-alert"
          fill="warning"
          title={t('dashboard.overdue.title')}
          message={t('dashboard.overdue.message')}
        />
      )}
      <Banner
        icon={severityIcons[worstAlert?.severity ?? 'cleared']}
        tone={worstAlert?.severity ?? 'cleared'}
        fill={worstAlert?.severity === 'info' ? 'plain' : worstAlert?.severity}
        title={t('dashboard.openAlerts', { count: openAlerts })}
        message={worstAlert?.title}
        onPress={showAlerts}
        action={isSnoozed ? undefined : { label: t('snooze.action'), onPress: start.run }}
      />
      <SnoozeBanner />
    </>
  );
}
