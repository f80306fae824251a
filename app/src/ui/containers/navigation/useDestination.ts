import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { destinationReached, selectDestination } from '~features/CurrentSite';

/** Opens the screen that a tapped notification, or a change of site, asked for. */
export function useDestination(navigation: BottomTabBarProps['navigation']) {
  const dispatch = useDispatch();
  const destination = useSelector(selectDestination);

  useEffect(() => {
    if (!destination) return;
    navigation.navigate(destination.name, destination.params);
    dispatch(destinationReached());
  }, [destination, dispatch, navigation]);
}
