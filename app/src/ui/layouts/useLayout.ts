import { useWindowDimensions } from 'react-native';

import { maxContentWidth, space, tabletWidth } from '~common/theme';

export function useLayout() {
  const { width } = useWindowDimensions();
  return {
    isTablet: width >= tabletWidth,
    /** The room between the margins of a watching screen. */
    contentWidth: Math.min(width, maxContentWidth.watching) - 2 * space.l,
  };
}
