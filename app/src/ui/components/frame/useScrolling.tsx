import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';

import type { Query } from '~common/api';
import { colours } from '~common/theme';
import { contentStyles, type Look } from '~ui/layouts';

const refetchAll = (queries: Query[]) =>
  Promise.all(queries.filter((query) => !query.isUninitialized).map((query) => query.refetch()));

/** Tabs stay mounted out of sight, so their answers are read again when they come back. */
function useRefetchOnReturn(queries: Query[]) {
  const renderedQueries = useRef<Query[]>([]);
  useFocusEffect(
    useCallback(() => {
      // Empty on mount, when each query fetches by itself.
      const staleQueries = renderedQueries.current;
      // Waiting a frame lets the tab appear before the refetch renders it again.
      const frameId = requestAnimationFrame(() => void refetchAll(staleQueries));
      return () => cancelAnimationFrame(frameId);
    }, []),
  );
  useEffect(() => {
    renderedQueries.current = queries;
  });
}

/** The props that every screen's scroll view or list shares, pull to refresh among them. */
export function useScrolling(look: Look, queries: Query[] = []) {
  const [pulled, setPulled] = useState(false);
  useRefetchOnReturn(queries);

  const refresh = () => {
    setPulled(true);
    void refetchAll(queries).finally(() => setPulled(false));
  };

  return {
    contentContainerStyle: contentStyles[look],
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    refreshControl: queries.length ? (
      <RefreshControl
        refreshing={pulled}
        onRefresh={refresh}
        tintColor={look === 'watching' ? colours.ice : colours.cobalt}
        colors={[colours.cobalt]}
      />
    ) : undefined,
  } as const;
}
