import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectServerTime } from '~features/Clock';

type ClockState = Parameters<typeof selectServerTime>[0];

/** The time by the server's clock, so that a wrongly set phone still shows true ages. */
export function useNow(everyMs = 15_000) {
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const tick = () => setDeviceNow(Date.now());
      const timer = setInterval(tick, everyMs);
      setDeviceNow((shown) => (Date.now() - shown < everyMs ? shown : Date.now()));
      return () => clearInterval(timer);
    }, [everyMs]),
  );

  return useSelector((state: ClockState) => selectServerTime(state, deviceNow));
}
