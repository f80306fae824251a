import type { Alert } from '@pennyfrost/domain/api';
import { formatMoment } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useFormatMoment } from '~ui/hooks';
import { Row } from '~ui/layouts';
import { IconText, SeverityTag, Text } from '~ui/presentation';

const unfixedIcons = {
  replaced: 'arrow-up-circle',
  sensor_removed: 'link-off',
  paused: 'pause-circle',
} as const;

/** How serious an alert is or how it ended, and when. Only a real fix earns the mint tick. */
export function AlertHeading({
  alert: { severity, startedAt, clearedAt, clearedAs },
}: {
  alert: Alert;
}) {
  const { timezone } = useSite();
  const from = useFormatMoment()(startedAt);
  // The end repeats the date only when it falls on a later day than the start.
  const to = clearedAt && formatMoment(clearedAt, timezone, Date.parse(startedAt));

  return (
    <Row justify="space-between" wrap>
      {clearedAs && clearedAs !== 'fixed' ? (
        <IconText
          variant="label"
          icon={unfixedIcons[clearedAs]}
          text={t(`alerts.clearedAs.${clearedAs}`)}
        />
      ) : (
        <SeverityTag severity={clearedAt ? 'cleared' : severity} />
      )}
      <Text variant="caption" tone="muted">
        {to ? t('alerts.between', { from, to }) : t('alerts.since', { time: from })}
      </Text>
    </Row>
  );
}
