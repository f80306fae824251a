import { buffers, eventChannel } from 'redux-saga';
import { call, put, select, takeEvery, takeLatest } from 'typed-redux-saga';

import { api, type Client } from '~common/api';
import type { Destination } from '~common/navigation';
import type { PushChannel, PushMessage } from '~common/services';
import { selectPlace, siteOpened } from '~features/CurrentSite';
import { getMe } from '~features/Session';

import { permissionLearned, permissionRequested } from './slice';

function* refreshAlerts() {
  yield* put(api.util.invalidateTags(['Alerts', 'Live', 'Status']));
}

function* openSubject({ siteId, applianceId }: PushMessage) {
  if (!siteId) return;
  const destination: Destination = applianceId
    ? { name: 'ApplianceDetail', params: { applianceId } }
    : { name: 'Alerts' };
  yield* put(siteOpened({ siteId, destination }));
}

/** Runs for the length of one session. */
export function* pushSaga(push: PushChannel, client: Client) {
  let registeredToken: string | undefined;
  let hasPrompted = false;

  function* register(asked: boolean) {
    let permission = yield* call(() => push.readPermission());
    // The system prompt comes once, and not before there is a site to be alerted about.
    const hasSite = (yield* select(selectPlace)) !== undefined;
    if (asked || (permission === 'undetermined' && hasSite && !hasPrompted)) {
      hasPrompted = true;
      permission = yield* call(() => push.requestPermission());
    }
    const pushToken = permission === 'granted' ? yield* call(() => push.register()) : undefined;
    yield* put(permissionLearned(permission));
    if (!pushToken || pushToken === registeredToken) return;

    const sent = client.request({ url: '/me/devices', method: 'PUT', data: { pushToken } });
    registeredToken = yield* call(() => sent.then(() => pushToken).catch(() => undefined));
  }

  // The account is re-read on returning to the app and on a timer, so a failure here is retried.
  yield* takeLatest([getMe.matchFulfilled, permissionRequested.match], function* (action) {
    try {
      yield* register(permissionRequested.match(action));
    } catch {
      yield* put(permissionLearned('unavailable'));
    }
  });
  yield* takeEvery(eventChannel<PushMessage>(push.onReceive), refreshAlerts);
  yield* takeEvery(eventChannel<PushMessage>(push.onOpen, buffers.sliding(1)), openSubject);
}
