import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { tabNames } from '~common/navigation';

const preloadIntervalMs = 500;

/** Mounts the other tabs one at a time after launch, so that each has its content when first opened. */
export function usePreloadTabs(navigation: BottomTabBarProps['navigation']) {
  useEffect(() => {
    const timers = tabNames.map((name, index) =>
      setTimeout(() => navigation.preload(name), (index + 1) * preloadIntervalMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
