import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { BackHandler, Platform } from 'react-native';

import { DiscardCard } from '~ui/components';
import { LeaveContext } from '~ui/hooks';

export interface Draft {
  discard: () => void;
}

/** Tells the guard about the unsaved changes on the screen on show. */
export const GuardContext = createContext<(draft: Draft | null) => void>(() => undefined);

/** Asks before Back, a tab or Android's back button would lose what has been typed. */
export function DraftGuard({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const [draft, setDraft] = useState<Draft | null>(null);
  const [held, setHeld] = useState<{ leave: () => void } | null>(null);
  const tryToLeave = useCallback(
    (leave: () => void) => (draft ? setHeld({ leave }) : leave()),
    [draft],
  );

  useEffect(() => {
    if (!draft || Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      tryToLeave(() => (navigation.canGoBack() ? navigation.goBack() : BackHandler.exitApp()));
      return true;
    });
    return () => backButton.remove();
  }, [draft, navigation, tryToLeave]);

  const discardAndLeave = () => {
    draft?.discard();
    held?.leave();
  };

  return (
    <GuardContext value={setDraft}>
      <LeaveContext value={tryToLeave}>{children}</LeaveContext>
      {held && <DiscardCard onDiscard={discardAndLeave} onClose={() => setHeld(null)} />}
    </GuardContext>
  );
}
