import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import { api, createClient, type Client } from '~common/api';
import type { Services } from '~common/services';
import { refreshRefused } from '~features/Session';

import { reducer } from './reducer';
import { appSaga } from './saga';

export function createStore(services: Services) {
  const client: Client = createClient(services, () => void store.dispatch(refreshRefused()));
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // Both checks walk every cached answer on every action, which a large site makes too slow.
      defaults({
        thunk: { extraArgument: client },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, sagas),
  });
  sagas.run(appSaga, services, client);
  return store;
}
