import { toApiError, type Query } from '~common/api';
import { t } from '~common/translations';

import { ListRow } from '../rows';

/** Stands in for a group's rows until they arrive, leaving the rest of the screen usable. */
export function PendingRow({ query }: { query: Query }) {
  if (query.currentData) return null;
  if (!query.error) return <ListRow label={t('common.loading')} busy />;
  return (
    <ListRow
      icon="refresh"
      label={t('common.retry')}
      detail={toApiError(query.error).message}
      trailing={null}
      busy={query.isFetching}
      onPress={query.refetch}
    />
  );
}
