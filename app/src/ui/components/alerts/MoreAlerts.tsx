import { t } from '~common/translations';
import type { AlertsQuery } from '~features/Alerts';
import { Pill } from '~ui/components';
import { Row } from '~ui/layouts';

/** Scrolling to the end also reads the next page. This shows it coming, and retries it. */
export function MoreAlerts({ query }: { query: AlertsQuery }) {
  return (
    <Row justify="center">
      <Pill
        kind="outlined"
        label={t('common.showMore')}
        busy={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </Row>
  );
}
