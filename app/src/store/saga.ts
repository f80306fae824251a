import { all, call, fork, race, take, takeLatest } from 'typed-redux-saga';

import type { Client } from '~common/api';
import type { Services } from '~common/services';
import { foregroundSaga } from '~features/Foreground';
import { offlineSaga } from '~features/Offline';
import { pushSaga } from '~features/Push';
import { refreshRefused, sessionSaga, sessionStarted, signOutRequested } from '~features/Session';

export function* appSaga(services: Services, client: Client) {
  yield* takeLatest(sessionStarted.match, function* () {
    yield* race([
      all([call(offlineSaga, services.cache), call(pushSaga, services.push, client)]),
      take([signOutRequested.type, refreshRefused.type]),
    ]);
  });
  yield* fork(foregroundSaga);
  yield* fork(sessionSaga, services, client);
}
