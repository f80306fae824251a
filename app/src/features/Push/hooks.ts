import { useDispatch, useSelector } from 'react-redux';

import { useMe } from '~features/Session';

import { permissionRequested, pushSlice } from './slice';

export function usePush() {
  const dispatch = useDispatch();
  const permission = useSelector(pushSlice.selectors.selectPermission);
  const onDevice = permission === 'granted' ? null : permission;

  return {
    permission,
    /** Why no push can reach this device, or null when one can. */
    obstacle: useMe().pushAvailable ? onDevice : ('noSender' as const),
    /** Shows the system prompt or, where that is no longer allowed, the system settings. */
    requestPermission: () => void dispatch(permissionRequested()),
  };
}
