import { isRejectedWithValue, type Action } from '@reduxjs/toolkit';
import { call, put, take, throttle } from 'typed-redux-saga';

import { api, toApiError, type Client } from '~common/api';
import type { Services } from '~common/services';

import {
  refreshRefused,
  sessionEnded,
  sessionStarted,
  signOutRequested,
  tokensIssued,
  type Resumption,
} from './slice';

export const resumptionKey = 'resumption';

/** A refusal may mean that this person's role or membership has just changed. */
const hintsAtLostAccess = (action: Action) =>
  isRejectedWithValue(action) &&
  ['forbidden', 'not_found'].includes(toApiError(action.payload).code);

function* rereadAccount() {
  yield* put(api.util.invalidateTags(['Me']));
}

async function endOnServer({ push }: Services, client: Client, proof: object | null) {
  const pushToken = await push.register().catch(() => undefined);
  await client
    .request({ url: '/auth/sign-out', method: 'POST', data: { ...proof, pushToken } })
    // With the server out of reach, giving up the device's token is what stops its pushes.
    .catch(() => push.unregister())
    .catch((error: unknown) => console.warn('Could not stop pushes to this device', error));
}

export function* sessionSaga(services: Services, client: Client) {
  const { refreshTokens, cache } = services;
  yield* throttle(5_000, hintsAtLostAccess, rereadAccount);

  if (yield* call(() => refreshTokens.load().catch(() => null))) {
    yield* put(sessionStarted(yield* call(() => cache.read<Resumption>(resumptionKey))));
    yield* call(awaitSignOut, services, client);
  }

  while (true) {
    yield* call(() => Promise.allSettled([client.forget(), cache.wipe()]));
    yield* put(sessionEnded());
    yield* put(api.util.resetApiState());

    const { payload } = yield* take(tokensIssued.match);
    yield* call(() => Promise.allSettled([client.adopt(payload)]));
    yield* put(sessionStarted(null));
    yield* call(awaitSignOut, services, client);
  }
}

function* awaitSignOut(services: Services, client: Client) {
  const reason = yield* take([signOutRequested.type, refreshRefused.type]);
  if (!signOutRequested.match(reason)) return;
  void endOnServer(services, client, yield* call(() => services.refreshTokens.load()));
}
