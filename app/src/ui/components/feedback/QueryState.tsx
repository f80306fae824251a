import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toApiError, type Query } from '~common/api';
import { t } from '~common/translations';
import { Spinner } from '~ui/presentation';

import { EmptyState } from './EmptyState';

/** Stands where a query's answer will be: a spinner, or what went wrong and a way to retry. */
export function QueryPending({ query }: { query: Query | undefined }) {
  if (!query?.error) {
    return (
      <View style={styles.waiting}>
        <Spinner size="large" />
      </View>
    );
  }

  const { code, message } = toApiError(query.error);
  return (
    <EmptyState
      icon={code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('errors.couldNotLoad')}
      message={message}
      action={{ label: t('common.retry'), busy: query.isFetching, onPress: query.refetch }}
    />
  );
}

interface QueryStateProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `currentData`, so that one site's answer never shows under another's name. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const { currentData } = query;
  return currentData === undefined ? <QueryPending query={query} /> : children(currentData);
}

const styles = StyleSheet.create({ waiting: { paddingVertical: 64 } });
