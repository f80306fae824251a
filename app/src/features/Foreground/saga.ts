import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Action } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { eventChannel } from 'redux-saga';
import { put, takeEvery } from 'typed-redux-saga';

import { api } from '~common/api';

const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;

const deviceEvents = () =>
  eventChannel<Action>((emit) => {
    // Left on, the reachability test would call a third party. Our own requests are the test.
    configure({ reachabilityShouldRun: () => false });
    const stopWatchingNetwork = addEventListener(({ isConnected }) =>
      emit(isConnected === false ? onOffline() : onOnline()),
    );
    const appState = AppState.addEventListener('change', (state) =>
      emit(state === 'active' ? onFocus() : onFocusLost()),
    );
    return () => {
      stopWatchingNetwork();
      appState.remove();
    };
  });

/** Polling stops in the background; coming back, or regaining a network, refreshes what is shown. */
export function* foregroundSaga() {
  yield* takeEvery(deviceEvents(), function* (action) {
    yield* put(action);
  });
}
