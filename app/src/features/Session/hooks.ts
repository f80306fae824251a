import { useDispatch, useSelector } from 'react-redux';

import type { Tokens } from '@pennyfrost/domain/api';

import { selectMe, signOutRequested, tokensIssued } from './slice';

/** The signed-in person, with their organisations and sites. Also there when offline. */
export function useMe() {
  const me = useSelector(selectMe);
  if (!me) throw new Error('useMe is for screens that follow sign-in');
  return me;
}

export function useSession() {
  const dispatch = useDispatch();
  return {
    signIn: (tokens: Tokens) => void dispatch(tokensIssued(tokens)),
    signOut: () => void dispatch(signOutRequested()),
  };
}
