import { useIsFocused, useRoute } from '@react-navigation/native';
import { use, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ScreenContext } from '~ui/hooks';
import type { ScreenDefinition } from '~ui/screens';

import { CrashBoundary } from '../CrashBoundary';
import { GuardContext, type Draft } from './DraftGuard';
import { RoleGate } from './RoleGate';

/**
 * A tab navigator keeps every visited screen mounted, which would carry one appliance's form over
 * to the next. So a screen under a tab exists only while it is on show or holds unsaved changes,
 * and starts afresh when its params change.
 */
export function ScreenHost({ component: Content, under, needs }: ScreenDefinition) {
  const isFocused = useIsFocused();
  const paramsKey = JSON.stringify(useRoute().params ?? {});
  const guard = use(GuardContext);
  const [draft, setDraft] = useState<Draft | null>(null);

  useEffect(() => {
    if (!isFocused || !draft) return;
    guard(draft);
    return () => guard(null);
  }, [isFocused, draft, guard]);

  const screen = useMemo(() => {
    const holdDraft = (discard: () => void) => {
      setDraft({ discard });
      return () => setDraft(null);
    };
    return (
      <ScreenContext key={paramsKey} value={{ under, holdDraft }}>
        <CrashBoundary>
          {needs ? (
            <RoleGate needs={needs}>
              <Content />
            </RoleGate>
          ) : (
            <Content />
          )}
        </CrashBoundary>
      </ScreenContext>
    );
  }, [Content, needs, paramsKey, under]);

  if (under && !isFocused && !draft) return null;
  return <View style={[styles.screen, !isFocused && styles.inactive]}>{screen}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // On phones the navigator detaches inactive screens. Unlike `display: none`, this keeps their layout.
  inactive: Platform.select<object>({ web: { contentVisibility: 'hidden' }, default: {} }),
});
