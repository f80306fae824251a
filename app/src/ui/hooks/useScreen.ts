import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';

import type { ScreenName, ScreenParams, TabName } from '~common/navigation';

interface ScreenFrame {
  /** The tab that this screen sits under. Tabs themselves have none. */
  under?: TabName;
  /** Notes unsaved changes, with the way to discard them, until the returned function is called. */
  holdDraft?: (discard: () => void) => () => void;
}

export const ScreenContext = createContext<ScreenFrame>({});

/** Runs `leave` at once or, when the screen on show has unsaved changes, after a question. */
export const LeaveContext = createContext((leave: () => void) => leave());

export const useParams = <Name extends ScreenName>() =>
  useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];

export function useGo() {
  const navigation = useNavigation<NavigationProp<ScreenParams>>();
  const { under = 'Dashboard' } = use(ScreenContext);
  return {
    to: navigation.navigate,
    /** After a deep link there is no earlier screen, so the screen's own tab stands in. */
    back: () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.reset({ routes: [{ name: under }] }),
    /** Opens a tab and forgets the way here, for when the screens behind no longer exist. */
    resetTo: (name: TabName) => navigation.reset({ routes: [{ name }] }),
  };
}

export function useDraft(hasChanges: boolean, discard: () => void) {
  const { holdDraft } = use(ScreenContext);
  useEffect(
    () => (hasChanges ? holdDraft?.(discard) : undefined),
    [hasChanges, holdDraft, discard],
  );
}
