import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { selectIsInForeground } from '~features/Foreground';

// A browser may refuse the lock, on low battery or plain HTTP. The screen then dims as usual.
const carryOn = () => undefined;

/** Keeps the display on while this screen is on show. A browser drops the lock when hidden. */
export function useStayAwake() {
  const isInForeground = useSelector(selectIsInForeground);
  useFocusEffect(
    useCallback(() => {
      if (!isInForeground) return;
      activateKeepAwakeAsync().catch(carryOn);
      return () => void deactivateKeepAwake().catch(carryOn);
    }, [isInForeground]),
  );
}
